import { lightColors } from './colors';

/** The PDF is for white paper in both themes. */
export const reportColors = {
  paper: lightColors.card,
  text: lightColors.text,
  secondaryText: lightColors.secondaryText,
  accent: lightColors.accent,
  border: lightColors.border,
  headerFill: lightColors.inset,
  summary: lightColors.summary,
  summaryBorder: lightColors.summaryBorder,
};

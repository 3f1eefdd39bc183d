import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { card: 20, control: 14, tile: 12, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
/** Keeps content at a readable width on a tablet or an unfolded phone. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;

export const FONT_FAMILY = 'Inter';

export const typography = {
  display: { fontSize: 46, lineHeight: 54, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  metric: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  strongCaption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

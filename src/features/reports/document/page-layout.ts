/** US Letter in landscape. */
export const PAPER_POINTS = { width: 792, height: 612 } as const;

/** CSS pixels, 96 to the inch. The style sheet and the pagination both use these values. */
export const LAYOUT = {
  pageWidth: 1056,
  /** Less than the paper's 816. The rest is the bottom margin, and absorbs a web view's print scaling. */
  pageHeight: 760,
  sideMargin: 48,
  topMargin: 36,
  headerHeight: 28,
  footerHeight: 24,
  overviewHeight: 132,
  tableTitleHeight: 36,
  fontSize: 11,
  lineHeight: 14,
  cellPaddingX: 6,
  cellPaddingY: 3,
  borderWidth: 1,
} as const;

export const CONTENT_WIDTH = LAYOUT.pageWidth - 2 * LAYOUT.sideMargin;
export const CONTENT_HEIGHT =
  LAYOUT.pageHeight - LAYOUT.topMargin - LAYOUT.headerHeight - LAYOUT.footerHeight;

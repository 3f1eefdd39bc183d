import { reportColors as colors } from '@/theme/report-colors';
import { CONTENT_HEIGHT, CONTENT_WIDTH, LAYOUT, PAPER_POINTS } from './page-layout';

/** Every height is explicit and no text wraps, so the font cannot move a page break. */
export const REPORT_STYLES = `
@page { size: ${PAPER_POINTS.width}pt ${PAPER_POINTS.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html {
  -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
body {
  width: ${LAYOUT.pageWidth}px; color: ${colors.text}; background: ${colors.paper}; white-space: nowrap;
  font: ${LAYOUT.fontSize}px/${LAYOUT.lineHeight}px Roboto, 'Helvetica Neue', Helvetica, Arial, sans-serif;
  font-variant-ligatures: none;
}
section { height: ${LAYOUT.pageHeight}px; padding: ${LAYOUT.topMargin}px ${LAYOUT.sideMargin}px 0; }
section + section { page-break-before: always; }
header, footer { display: flex; justify-content: space-between; color: ${colors.secondaryText}; }
header { height: ${LAYOUT.headerHeight}px; border-bottom: 2px solid ${colors.accent}; line-height: 20px; }
header b { color: ${colors.accent}; font-size: 13px; }
footer { height: ${LAYOUT.footerHeight}px; align-items: flex-end; }
.content { height: ${CONTENT_HEIGHT}px; }
.overview { height: ${LAYOUT.overviewHeight}px; display: flex; align-items: center; padding-top: 16px; }
.subject { flex: 1; min-width: 0; font-size: 14px; line-height: 22px; }
.subject p, h2 { overflow: hidden; text-overflow: ellipsis; }
h1 { font-size: 28px; line-height: 40px; }
dl {
  display: flex; margin-left: 24px; padding: 18px 8px; border-radius: 12px;
  background: ${colors.summary}; border: 1px solid ${colors.summaryBorder};
}
dl div { padding: 0 18px; }
dt { color: ${colors.secondaryText}; font-size: 12px; line-height: 18px; }
dd { font-size: 24px; line-height: 32px; font-weight: bold; }
h2 { height: ${LAYOUT.tableTitleHeight}px; padding-top: 12px; font-size: 13px; line-height: 20px; }
table { width: ${CONTENT_WIDTH}px; table-layout: fixed; border-spacing: 0; }
th, td {
  padding: ${LAYOUT.cellPaddingY}px ${LAYOUT.cellPaddingX}px; text-align: left; vertical-align: top;
  white-space: pre; border-bottom: ${LAYOUT.borderWidth}px solid ${colors.border};
}
th { background: ${colors.headerFill}; vertical-align: bottom; }
.numeric { text-align: right; }
.total { font-weight: bold; }
.muted, .note { color: ${colors.secondaryText}; }
.note td { padding-left: 0; border-color: transparent; }
`;

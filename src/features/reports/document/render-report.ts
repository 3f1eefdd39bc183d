import { computeDeduction } from '@/features/deduction/compute-deduction';
import type { Formatter } from '@/i18n/formatter';
import { formatDateRange, formatMiles } from '../format-report';
import type { Report } from '../load-report';
import { createLogTable } from './log-table';
import { LAYOUT } from './page-layout';
import { paginateTables, type TableFragment, type WrappedRow } from './paginate-tables';
import { REPORT_STYLES } from './report-styles';
import { createSummaryTables } from './summary-tables';

const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Returns an element that holds `text` as text. All text in the report passes through here. */
function renderText(tag: string, text: string, attributes = ''): string {
  return `<${tag}${attributes}>${text.replace(/[&<>]/g, (character) => HTML_ENTITIES[character]!)}</${tag}>`;
}

function renderTable({ title, columns, header, rows }: TableFragment): string {
  function renderRow({ cellLines, variant }: WrappedRow): string {
    const tag = variant === 'header' ? 'th' : 'td';
    const cells = cellLines.map((lines, index) =>
      renderText(tag, lines.join('\n'), columns[index]!.isNumeric ? ' class="numeric"' : ''),
    );
    return `<tr${variant ? ` class="${variant}"` : ''}>${cells.join('')}</tr>`;
  }
  return `${renderText('h2', title)}<table>
<colgroup>${columns.map(({ width }) => `<col style="width:${width}px">`).join('')}</colgroup>
<thead>${header ? renderRow(header) : ''}</thead>
<tbody>${rows.map(renderRow).join('')}</tbody></table>`;
}

function renderOverview(report: Report, formatter: Formatter): string {
  const { t, formatMoney, formatNumber } = formatter;
  const { workMiles, totalCents } = computeDeduction(report.dailyMiles, report.customRates);
  const figures = [
    [t('tabs.drives'), formatNumber(report.driveCount, [0, 0])],
    [t('reports.businessMiles'), formatMiles(workMiles, formatter)],
    [t('reports.deduction'), formatMoney(totalCents)],
  ] as const;
  return `<div class="overview"><div class="subject">
${renderText('h1', t('reports.title'))}
${renderText('p', formatDateRange(report.filter, formatter))}
${renderText('p', report.logs.map(({ vehicle }) => vehicle.name).join(', '))}
</div><dl>
${figures.map(([label, value]) => `<div>${renderText('dt', label)}${renderText('dd', value)}</div>`).join('')}
</dl></div>`;
}

export interface ReportDocument {
  html: string;
  pageCount: number;
}

export function renderReport(report: Report, formatter: Formatter): ReportDocument {
  const { t, language, formatDate } = formatter;
  const tables = [
    ...createSummaryTables(report, formatter),
    ...report.logs.map((log) => createLogTable(log, formatter)),
  ];
  const pages = paginateTables(tables, LAYOUT.overviewHeight);
  const title = `${t('reports.title')} · ${formatDateRange(report.filter, formatter)}`;
  const createdText = t('reports.pdf.created', { date: formatDate(report.createdDate) });
  const header = renderText('b', t('common.appName')) + renderText('span', `${title} · ${createdText}`);
  const legend = renderText('span', t('reports.pdf.legend'));

  const sections = pages.map(
    (page, index) => `<section><header>${header}</header>
<div class="content">${index === 0 ? renderOverview(report, formatter) : ''}${page.map(renderTable).join('')}</div>
<footer>${legend}${renderText('span', t('reports.pdf.pageNumber', { page: index + 1, pageCount: pages.length }))}</footer>
</section>`,
  );
  const html = `<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=${LAYOUT.pageWidth}">
<meta name="format-detection" content="telephone=no, date=no, address=no">
${renderText('title', title)}<style>${REPORT_STYLES}</style></head>
<body>${sections.join('')}</body></html>`;
  return { html, pageCount: pages.length };
}

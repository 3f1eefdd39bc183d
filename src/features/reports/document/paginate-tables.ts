import { CONTENT_HEIGHT, CONTENT_WIDTH, LAYOUT } from './page-layout';
import { wrapText } from './wrap-text';

const BOLD_WIDTH_RATIO = 1.15;
const ROW_SPACING = 2 * LAYOUT.cellPaddingY + LAYOUT.borderWidth;

export interface TableColumn {
  /** In CSS pixels. Columns without one share the remaining width. */
  width?: number;
  isNumeric?: boolean;
}

export interface TableRow {
  cells: string[];
  variant?: 'header' | 'total' | 'muted' | 'note';
}

export interface Table {
  title: string;
  columns: TableColumn[];
  /** Repeated on every page of the table. */
  header?: string[];
  rows: TableRow[];
  startsPage?: boolean;
}

export interface WrappedRow extends Pick<TableRow, 'variant'> {
  cellLines: string[][];
}

/** The part of a table that is on one page. */
export interface TableFragment {
  title: string;
  columns: Required<TableColumn>[];
  header: WrappedRow | null;
  rows: WrappedRow[];
}

export type Page = TableFragment[];

function resolveColumns(columns: TableColumn[]): Required<TableColumn>[] {
  const fixedWidth = columns.reduce((total, { width = 0 }) => total + width, 0);
  const sharedWidth = (CONTENT_WIDTH - fixedWidth) / columns.filter(({ width }) => !width).length;
  return columns.map(({ width = sharedWidth, isNumeric = false }) => ({ width, isNumeric }));
}

function wrapRow({ cells, variant }: TableRow, columns: Required<TableColumn>[]): WrappedRow {
  const emWidth = LAYOUT.fontSize * (variant === 'header' || variant === 'total' ? BOLD_WIDTH_RATIO : 1);
  const cellLines = columns.map(({ width }, index) =>
    wrapText(cells[index] ?? '', (width - 2 * LAYOUT.cellPaddingX) / emWidth),
  );
  return { cellLines, variant };
}

function countLines({ cellLines }: WrappedRow): number {
  return Math.max(...cellLines.map((lines) => lines.length));
}

function getRowHeight(row: WrappedRow): number {
  return countLines(row) * LAYOUT.lineHeight + ROW_SPACING;
}

/** Only a row that is taller than a whole page is split, between two of its lines. */
function splitRow(row: WrappedRow, maxHeight: number): WrappedRow[] {
  if (getRowHeight(row) <= maxHeight) return [row];
  const maxLineCount = Math.floor((maxHeight - ROW_SPACING) / LAYOUT.lineHeight);
  return Array.from({ length: Math.ceil(countLines(row) / maxLineCount) }, (_, index) => ({
    ...row,
    cellLines: row.cellLines.map((lines) => lines.slice(index * maxLineCount, (index + 1) * maxLineCount)),
  }));
}

/**
 * Breaks lines and pages here rather than in the web view, because WebKit does not repeat table headers and
 * Android's print web view runs no scripts. A row's height then depends on its line count and not on the font.
 */
export function paginateTables(tables: Table[], firstPageOffset: number): Page[] {
  const pages: Page[] = [[]];
  let remainingHeight = CONTENT_HEIGHT - firstPageOffset;

  for (const table of tables) {
    const columns = resolveColumns(table.columns);
    const header = table.header ? wrapRow({ cells: table.header, variant: 'header' }, columns) : null;
    const headingHeight = LAYOUT.tableTitleHeight + (header ? getRowHeight(header) : 0);
    const rows = table.rows.flatMap((row) => splitRow(wrapRow(row, columns), CONTENT_HEIGHT - headingHeight));
    let fragment: TableFragment | null = null;
    if (table.startsPage) remainingHeight = 0;

    for (const row of rows) {
      const rowHeight = getRowHeight(row);
      if (rowHeight + (fragment ? 0 : headingHeight) > remainingHeight) {
        pages.push([]);
        remainingHeight = CONTENT_HEIGHT;
        fragment = null;
      }
      if (!fragment) {
        fragment = { title: table.title, columns, header, rows: [] };
        pages.at(-1)!.push(fragment);
        remainingHeight -= headingHeight;
      }
      fragment.rows.push(row);
      remainingHeight -= rowHeight;
    }
  }
  return pages;
}

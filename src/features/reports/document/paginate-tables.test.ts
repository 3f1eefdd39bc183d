import { paginateTables, type Table } from './paginate-tables';

/** A page holds 29 one-line rows under this title and header. */
function buildTable(lineCounts: number[], overrides: Partial<Table> = {}): Table {
  const rows = lineCounts.map((lineCount) => ({ cells: [Array(lineCount).fill('x').join('\n')] }));
  return { title: 'Title', columns: [{}], header: ['Header'], rows, ...overrides };
}

/** The line count of each row on each page. */
function paginateLineCounts(tables: Table[]): number[][] {
  return paginateTables(tables, 0).map((page) =>
    page.flatMap(({ rows }) => rows.map(({ cellLines }) => cellLines[0].length)),
  );
}

test('moves a row that does not fit to the next page whole', () => {
  expect(paginateLineCounts([buildTable([30, 20])])).toEqual([[30], [20]]);
});

test('splits only a row that is taller than a page', () => {
  expect(paginateLineCounts([buildTable([1, 50, 1])])).toEqual([[1], [43], [7, 1]]);
});

test('repeats the header on each page', () => {
  const pages = paginateTables([buildTable(Array(30).fill(1))], 0);

  expect(pages.map(([fragment]) => fragment.header?.cellLines)).toEqual([[['Header']], [['Header']]]);
});

test('never leaves a title and header without a row', () => {
  const pages = paginateTables([buildTable(Array(26).fill(1)), buildTable([1])], 0);

  expect(pages.map((page) => page.length)).toEqual([1, 1]);
});

test('starts a page for a table with startsPage', () => {
  const tables = [buildTable([1]), buildTable([2]), buildTable([3], { startsPage: true })];

  expect(paginateLineCounts(tables)).toEqual([[1, 2], [3]]);
});

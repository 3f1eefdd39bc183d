import { exportBackupText, startRuntimeWithHistory } from '@tests/support/backup-steps';
import { parseBackup } from './parse-backup';

let text: string;

beforeEach(async () => {
  text = await exportBackupText(await startRuntimeWithHistory());
});

function parseEdited(editJson) {
  const json = JSON.parse(text);
  editJson(json);
  return parseBackup(JSON.stringify(json));
}

function setFirstCell({ columns, rows }, column, value) {
  rows[0][columns.indexOf(column)] = value;
}

test('reads a file that an editor saved with indentation, CRLF and a byte order mark', () => {
  const editedText = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(parseBackup(editedText)).toEqual({ ...parseBackup(text), exportedAtMs: Date.now() });
});

test.each(['', 'date,miles', '[]', 'null', '{"version":1}'])('reports %j as foreign', (foreignText) => {
  expect(parseBackup(foreignText)).toEqual({ cause: 'foreign' });
});

test('reports a truncated file', () => {
  expect(parseBackup(text.slice(0, -20))).toEqual({ cause: 'truncated' });
});

test('reports a newer version', () => {
  expect(parseEdited((json) => (json.version = 2))).toEqual({ cause: 'newerVersion' });
});

test.each([
  ['drives.0.distanceMiles', ({ tables }) => setFirstCell(tables.drives, 'distanceMiles', -1)],
  ['expenses.0.amountCents', ({ tables }) => setFirstCell(tables.expenses, 'amountCents', '12,50')],
  ['drives.0.vehicleId', ({ tables }) => setFirstCell(tables.drives, 'vehicleId', 'unknown')],
  ['vehicles.isDefault', ({ tables }) => setFirstCell(tables.vehicles, 'isDefault', false)],
  ['vehicles.isDefault', ({ tables }) => setFirstCell(tables.vehicles, 'isArchived', true)],
  ['drives.0.distanceMiles', ({ tables }) => setFirstCell(tables.drives, 'distanceMiles', 1e308)],
  ['offers.0.receivedAtMs', ({ tables }) => setFirstCell(tables.offers, 'receivedAtMs', 9e15)],
  ['exportedAtMs', (json) => (json.exportedAtMs = 9e15)],
  ['exportedAtMs', (json) => (json.exportedAtMs = -1e14)],
  [
    'settings.offerSettings.criteria.minPerMileCents',
    ({ settings }) => (settings.offerSettings.criteria.minPerMileCents = 1e308),
  ],
  ['offers.id', ({ tables }) => tables.offers.rows.push(tables.offers.rows[0])],
  ['earnings', ({ tables }) => delete tables.earnings],
  ['settings.preferences.language', ({ settings }) => (settings.preferences.language = 'xx')],
])('names the invalid value %s', (path, editJson) => {
  expect(parseEdited(editJson)).toEqual({ cause: 'damaged', path });
});

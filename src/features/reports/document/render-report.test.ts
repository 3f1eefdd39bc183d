import {
  listRowTexts,
  renderTestReport,
  storeDrives,
  storeMidnightReading,
  storeVehicleFields,
} from '@tests/support/report-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import type { ReportFilter } from '../report-filter';

let app: TestRuntime;

beforeEach(async () => {
  app = await startRuntime();
});

function renderRows(filter: Partial<ReportFilter> = {}): string[] {
  return listRowTexts(renderTestReport(app, filter).html);
}

test('has a subtotal for each rate, and their sum', () => {
  storeDrives(app, [
    { localDate: '2026-06-30', distanceMiles: 100 },
    { localDate: '2026-07-01', distanceMiles: 100 },
  ]);

  expect(renderRows()).toEqual(
    expect.arrayContaining([
      'Jun 30, 2026 | 100.00 | $0.725 | $72.50',
      'Jul 1, 2026 | 100.00 | $0.76 | $76.00',
      'Total | 200.00 |  | $148.50',
    ]),
  );
});

test('lists both periods of a rate that returns', () => {
  storeDrives(
    app,
    ['2026-02-01', '2026-03-01', '2026-08-01', '2027-01-05'].map((localDate) => ({ localDate })),
  );

  expect(renderRows()).toContain('Feb 1, 2026 – Mar 1, 2026 Jan 5, 2027 | 30.00 | $0.725 | $21.75');
});

test('sums miles by category, with personal miles outside the business total', () => {
  storeDrives(app, [
    { category: 'pickup', distanceMiles: 1 },
    { category: 'trip', distanceMiles: 2 },
    { category: 'otherBusiness', distanceMiles: 4 },
    { category: 'personal', distanceMiles: 8 },
  ]);

  expect(renderRows({ includesPersonal: true })).toContain('My car | 1.00 | 2.00 | 4.00 | 7.00 | 8.00');
});

test('deducts nothing for a report of personal drives', () => {
  storeDrives(app, [{ category: 'personal' }]);

  expect(renderRows({ includesPersonal: true })).toContain('Total | 0.00 |  | $0.00');
});

test('gives each vehicle its own odometer summary', () => {
  storeVehicleFields(app, { id: 'van', name: 'Van' });
  storeMidnightReading(app, '2027-01-01', 1000);
  storeMidnightReading(app, '2027-01-02', 90_000, 'van');
  storeDrives(app, [{}, { vehicleId: 'van', distanceMiles: 25 }]);

  expect(renderRows()).toEqual(
    expect.arrayContaining([
      'My car | Jan 1, 2027 | 1,000.0 | Jan 5, 2027 | *1,010.0 | 10.0',
      'Van | Jan 2, 2027 | 90,000.0 | Jan 5, 2027 | *90,025.0 | 25.0',
    ]),
  );
});

test('marks only the calculated odometer value of a drive', () => {
  storeDrives(app, [{ odoStart: 500, isOdoStartTyped: true }]);

  expect(renderRows()).toContainEqual(expect.stringContaining('| 500.0 | *510.0 | 10.00'));
});

test('shows coordinates or a dash for what is missing', () => {
  storeDrives(app, [{ startAddress: null, endAddress: null, startLat: 30.2672, startLon: -97.7431 }]);

  expect(renderRows()).toContain(
    'Jan 5, 2027 | 30.2672, -97.7431 | — | Business: ride or delivery | — | — | 10.00',
  );
});

test.each([
  ['2027-01-05', true],
  ['2026-01-05', false],
])('for a drive on %s, the presence of the unconfirmed rate note is %s', (localDate, expected) => {
  storeDrives(app, [{ localDate }]);

  expect(renderTestReport(app).html.includes('has not confirmed')).toBe(expected);
});

test('escapes markup in every typed field', () => {
  const text = '<img src=x>';
  storeVehicleFields(app, { id: 'van', name: text, make: text, model: text, plate: text });
  storeDrives(app, [{ vehicleId: 'van', startAddress: text, endAddress: text, note: text }]);

  const { html } = renderTestReport(app);

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test('prints a vehicle name that looks like a translation placeholder as typed', () => {
  storeVehicleFields(app, { id: 'van', name: '$t(tabs.profit) {{year}} $&' });
  storeDrives(app, [{ vehicleId: 'van' }]);

  expect(renderTestReport(app).html).toContain('Drives: $t(tabs.profit) {{year}} $&amp;<');
});

test.each([
  ['2027-01-06', true],
  ['2027-01-05', false],
])('with a first reading on %s, a note on drives before it is present: %s', (readingDate, hasNote) => {
  storeMidnightReading(app, readingDate, 1000);
  storeDrives(app, [{ localDate: '2027-01-05' }]);

  expect(renderRows().some((row) => row.startsWith('Drives before a vehicle’s first reading'))).toBe(hasNote);
});

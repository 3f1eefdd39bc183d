import { createFormatter } from '@/i18n/formatter';
import { loadTestReport, storeDrives, storeVehicleFields } from '@tests/support/report-records';
import { startRuntime } from '@tests/support/start-runtime';
import { createReportFileName } from './format-report';

test.each([
  [['Prius'], 'Mileage-report_Prius_2026-01-01_2027-12-31.pdf'],
  [['Şahin’im'], 'Mileage-report_Şahin-im_2026-01-01_2027-12-31.pdf'],
  [['../Van #2: 100%'], 'Mileage-report_Van-2-100_2026-01-01_2027-12-31.pdf'],
  [['🚗'], 'Mileage-report_2026-01-01_2027-12-31.pdf'],
  [['x'.repeat(300)], `Mileage-report_${'x'.repeat(40)}_2026-01-01_2027-12-31.pdf`],
  [['Prius', 'Van'], 'Mileage-report_2026-01-01_2027-12-31.pdf'],
])('names the file for vehicles %j', async (names, expectedFileName) => {
  const app = await startRuntime();
  names.forEach((name) => storeVehicleFields(app, { id: name, name }));
  storeDrives(
    app,
    names.map((vehicleId) => ({ vehicleId })),
  );

  expect(createReportFileName(loadTestReport(app), createFormatter('en', 'mi'))).toBe(expectedFileName);
});

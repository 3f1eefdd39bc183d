import { screen } from '@testing-library/react-native';
import { pressButton } from '@tests/support/render-app';
import { listRowTexts, storeDrives, storeMidnightReading } from '@tests/support/report-records';
import { getSharedPdf, openReports } from '@tests/support/report-steps';
import { setPremiumStatus, startRuntime } from '@tests/support/start-runtime';

test('check 8: a report of two work drives lists their details and opens the share sheet', async () => {
  const app = await startRuntime();
  setPremiumStatus(app, 'active');
  storeMidnightReading(app, '2027-01-01', 42_000);
  storeDrives(app, [
    { localDate: '2027-01-05', distanceMiles: 3.2, startAddress: '1 Elm St', endAddress: '2 Oak St' },
    { localDate: '2027-01-06', distanceMiles: 8, startAddress: '2 Oak St', endAddress: '3 Ash St' },
  ]);
  await openReports(app);

  await pressButton('Generate PDF');

  expect(app.services.sharing.sharedFiles).toEqual([
    {
      uri: 'file:///cache/Mileage-report_My-car_2027-01-01_2027-01-10.pdf',
      mimeType: 'application/pdf',
      dialogTitle: 'Mileage report',
    },
  ]);
  expect(listRowTexts(getSharedPdf(app).html)).toEqual(
    expect.arrayContaining([
      'Jan 5, 2027 | 1 Elm St | 2 Oak St | Business: ride or delivery | *42,000.0 | *42,003.2 | 3.20',
      'Jan 6, 2027 | 2 Oak St | 3 Ash St | Business: ride or delivery | *42,003.2 | *42,011.2 | 8.00',
    ]),
  );
});

test('check 9: Reports shows the paywall when premium has expired', async () => {
  const app = await startRuntime();
  setPremiumStatus(app, 'expired');

  await openReports(app);

  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Generate PDF' })).toBeNull();
});

import { screen } from '@testing-library/react-native';
import type { Drive } from '@/features/drives/drive';
import { createFakePdf } from '@dev/fakes/fake-pdf';
import { failNextDatabaseCall } from '@tests/support/database-faults';
import {
  advanceTime,
  doubleTapButton,
  invalidateRecords,
  pickDateTime,
  pickOption,
  pressButton,
  selectRadio,
  setPreferences,
  setSwitch,
} from '@tests/support/render-app';
import { storeDrives, storeMidnightReading, storeVehicleFields } from '@tests/support/report-records';
import { getSharedPdf, openReports } from '@tests/support/report-steps';
import { setPremiumStatus, startRuntime } from '@tests/support/start-runtime';

async function openReportsWithDrives(drives: Partial<Drive>[], renderDurationMs = 0) {
  const app = await startRuntime({ pdf: createFakePdf(renderDurationMs) });
  setPremiumStatus(app, 'active');
  storeVehicleFields(app, { id: 'van', name: 'Van', isArchived: true });
  storeMidnightReading(app, '2026-01-01', 1000);
  storeDrives(app, drives);
  await openReports(app);
  return app;
}

function getGenerateButton() {
  return screen.getByRole('button', { name: 'Generate PDF' });
}

describe('the preview', () => {
  test('disables generating when no drive matches', async () => {
    await openReportsWithDrives([]);

    expect(screen.getByText('No drives to report')).toBeOnTheScreen();
    expect(getGenerateButton()).toBeDisabled();
  });

  test('follows the preset', async () => {
    await openReportsWithDrives([{}, { localDate: '2026-12-05', distanceMiles: 100 }]);

    await selectRadio('Last month');

    expect(screen.getByText('$76.00')).toBeOnTheScreen();
  });

  test('follows the vehicle, which can be archived', async () => {
    await openReportsWithDrives([{}, { vehicleId: 'van', distanceMiles: 4 }]);

    await pickOption('Vehicle', 'Van');

    expect(screen.getByText('4.00 work miles · 1 drive')).toBeOnTheScreen();
  });

  test('adds personal miles without deducting them', async () => {
    await openReportsWithDrives([{}, { category: 'personal', distanceMiles: 4 }]);

    await setSwitch('Include personal miles', true);

    expect(screen.getByLabelText('Personal: 4.00')).toBeOnTheScreen();
    expect(screen.getByText('$7.25')).toBeOnTheScreen();
  });

  test('says that a recording drive is not counted yet', async () => {
    await openReportsWithDrives([{}, { status: 'recording', endAtMs: null }]);

    expect(screen.getByText('10.00 work miles · 1 drive')).toBeOnTheScreen();
    expect(screen.getByText('The drive being recorded is added when it ends.')).toBeOnTheScreen();
  });

  test('asks to confirm a default rate that the range uses', async () => {
    await openReportsWithDrives([{}, { localDate: '2026-12-05' }]);

    expect(screen.getByRole('button', { name: /2027 rate/ })).toBeOnTheScreen();
  });

  test('does not ask to confirm a default rate outside the range', async () => {
    await openReportsWithDrives([{}, { localDate: '2026-12-05' }]);

    await selectRadio('Last year');

    expect(screen.queryByRole('button', { name: /2027 rate/ })).toBeNull();
  });

  test('offers a retry when the totals fail to load', async () => {
    const app = await openReportsWithDrives([{ localDate: '2026-12-05' }]);
    failNextDatabaseCall(app, 'getAllSync');
    await selectRadio('Last year');

    await pressButton('Try again');

    expect(screen.getByText('$7.60')).toBeOnTheScreen();
  });
});

describe('custom dates', () => {
  test('select the drives between them', async () => {
    await openReportsWithDrives([{ localDate: '2027-01-04' }, {}, { localDate: '2027-01-06' }]);
    await selectRadio('Pick dates');

    await pickDateTime('From: date', '2027-01-05');
    await pickDateTime('To: date', '2027-01-05');

    expect(screen.getByText('10.00 work miles · 1 drive')).toBeOnTheScreen();
  });

  test('start as the dates of the previous preset', async () => {
    await openReportsWithDrives([{ localDate: '2026-12-05' }]);
    await selectRadio('Last month');

    await selectRadio('Pick dates');

    expect(screen.getByText('Deduction · Dec 1, 2026 – Dec 31, 2026')).toBeOnTheScreen();
  });

  test.each([
    ['From: date', '2027-01-02', 'Pick the start date or a later one.'],
    ['To: date', '2027-01-11', 'Pick today or an earlier date.'],
  ])('reject "%s" of %s for last month', async (label, date, message) => {
    await openReportsWithDrives([{ localDate: '2026-12-05' }]);
    await selectRadio('Last month');
    await selectRadio('Pick dates');

    await pickDateTime(label, date);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getGenerateButton()).toBeDisabled();
  });
});

describe('incomplete drives', () => {
  test.each([
    ['1 drive is missing an address.', '2 Oak St'],
    ['1 drive is missing an odometer reading.', '3 Ash St'],
  ])('"%s" links to that drive', async (message, expectedAddress) => {
    await openReportsWithDrives([
      { startAddress: '1 Elm St' },
      { startAddress: '2 Oak St', endAddress: null },
      { startAddress: '3 Ash St', vehicleId: 'van' },
    ]);

    await pressButton(new RegExp(message));

    expect(screen.getByText(/^\d \w+ St$/)).toHaveTextContent(expectedAddress);
  });

  test('open in the form, where the missing value is typed', async () => {
    await openReportsWithDrives([{ startAddress: '2 Oak St', endAddress: null }]);
    await pressButton(/missing an address/);

    await pressButton(/2 Oak St/);

    expect(screen.getByLabelText('To (optional)')).toBeVisible();
  });

  test('leave the list when they are completed', async () => {
    const app = await openReportsWithDrives([{ endAddress: null }]);
    await pressButton(/missing an address/);

    storeDrives(app, [{}]);
    await invalidateRecords(app, 'Drive');

    expect(screen.getByText('Nothing is missing')).toBeOnTheScreen();
  });
});

describe('generating', () => {
  test('shows the progress', async () => {
    await openReportsWithDrives([{}], 5000);

    await pressButton('Generate PDF');

    expect(screen.getByText('Creating 2 pages…')).toBeOnTheScreen();
    expect(getGenerateButton()).toBeBusy();
  });

  test('shares once on a double tap', async () => {
    const { services } = await openReportsWithDrives([{}]);

    await doubleTapButton('Generate PDF');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  test('keeps no file and opens no share sheet after the driver leaves the screen', async () => {
    const { services } = await openReportsWithDrives([{ endAddress: null }], 5000);
    await pressButton('Generate PDF');

    await pressButton(/missing an address/);
    await advanceTime(5000);

    expect(services.pdf.documents.size).toBe(0);
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('reports a print failure', async () => {
    const { services } = await openReportsWithDrives([{}]);
    jest.spyOn(services.pdf, 'printToFile').mockRejectedValueOnce(new Error('No space left on device'));

    await pressButton('Generate PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t create the PDF/);
    expect(getGenerateButton()).toBeEnabled();
  });

  test('clears a print failure when the dates change', async () => {
    const { services } = await openReportsWithDrives([{}]);
    jest.spyOn(services.pdf, 'printToFile').mockRejectedValueOnce(new Error('No space left on device'));
    await pressButton('Generate PDF');

    await selectRadio('Last year');

    expect(screen.queryByText(/Couldn’t create the PDF/)).toBeNull();
  });

  test('reports a print timeout after three minutes', async () => {
    await openReportsWithDrives([{}], 600_000);
    await pressButton('Generate PDF');

    await advanceTime(180_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t create the PDF/);
  });

  test('uses miles when the display unit is kilometers', async () => {
    const app = await openReportsWithDrives([{}]);
    await pressButton('Generate PDF');
    const { html } = getSharedPdf(app);

    await setPreferences(app, { distanceUnit: 'km' });
    await pressButton('Generate PDF');

    expect(app.services.sharing.sharedFiles).toHaveLength(2);
    expect(getSharedPdf(app).html).toBe(html);
  });

  test.each([
    [false, 'Sayfa 1 / 2'],
    [true, 'Page 1 of 2'],
  ])('in Turkish with the English switch %s prints "%s"', async (isEnglish, expectedText) => {
    const app = await openReportsWithDrives([{}]);
    await setPreferences(app, { language: 'tr' });
    await setSwitch('PDF İngilizce olsun', isEnglish);

    await pressButton('PDF oluştur');

    expect(getSharedPdf(app).html).toContain(expectedText);
  });
});

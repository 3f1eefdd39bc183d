import { screen } from '@testing-library/react-native';
import { getJanuaryMs, listOdometerRanges, storeReading } from '@tests/support/drive-records';
import { answerDialog, pickDateTime, pressButton, typeText } from '@tests/support/render-app';
import type { TestRuntime } from '@tests/support/start-runtime';
import { openVehicles } from '@tests/support/vehicle-steps';

const storeFirstReading = (app: TestRuntime) => storeReading(app, 1000, getJanuaryMs(1));

async function openLog(storeRecords?: (app: TestRuntime) => unknown) {
  const app = await openVehicles(storeRecords);
  await pressButton(/My car/);
  return app;
}

test('gives values to the drives after a backdated reading', async () => {
  await openLog();
  await pressButton('Add reading');
  await typeText('Odometer', '5000');
  await pickDateTime('Read on: date', '2027-01-02');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Today, 9:00 AM/ })).toHaveTextContent(
    /5,010.0 mi.*from 5,000.0 mi/,
  );
});

test('asks before saving a lower reading', async () => {
  const { services } = await openLog(storeFirstReading);
  await pressButton('Add reading');
  await typeText('Odometer', '1005');

  await pressButton('Save');

  expect(services.dialogs.openDialog.get()?.message).toBe(
    '1,005.0 mi is lower than the reading before it, 1,010.0 mi. Save it anyway?',
  );
});

test('rejects a reading in the future', async () => {
  await openLog();
  await pressButton('Add reading');

  await pickDateTime('Read on: date', '2027-01-11');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a time that isn’t in the future.');
});

test('recalculates later drives when a reading is corrected', async () => {
  const app = await openLog(storeFirstReading);
  await pressButton(/Jan 1,/);

  await typeText('Odometer', '1100');
  await pressButton('Save');

  expect(listOdometerRanges(app)).toEqual([[1100, 1110]]);
});

test('deletes a reading after confirmation', async () => {
  const app = await openLog(storeFirstReading);
  await pressButton(/Jan 1,/);

  await pressButton('Delete reading');
  await answerDialog(app, true);

  expect(screen.getByText('No readings yet')).toBeVisible();
});

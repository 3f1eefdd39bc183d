import { screen } from '@testing-library/react-native';
import { getJanuaryMs, listStoredDrives } from '@tests/support/drive-records';
import { openDriveDetail } from '@tests/support/drive-steps';
import { storeEarning } from '@tests/support/money-records';
import { answerDialog, pickOption, pressButton, selectRadio } from '@tests/support/render-app';

const ROUTE = { id: 'drive', startLat: 30, startLon: -97, endLat: 30.1, endLon: -97 };

test('removes the deduction when the drive becomes personal', async () => {
  await openDriveDetail();

  await selectRadio('Personal');

  expect(screen.getByLabelText('Deduction: $0.00')).toBeVisible();
});

test('restores the category when the drive goes back to Work', async () => {
  await openDriveDetail();

  await selectRadio('Personal');
  await selectRadio('Work');

  expect(screen.getByRole('radio', { name: 'Trip' })).toBeChecked();
});

test('links an earning without marking the drive as edited', async () => {
  const app = await openDriveDetail({}, ({ services }) =>
    storeEarning(services.database, {
      id: 'earning',
      earnedAtMs: getJanuaryMs(10, 9, 25),
      amountCents: 1400,
    }),
  );

  await pickOption('Linked earnings', '$14.00 · Lyft · Today, 9:25\u00a0AM');

  expect(listStoredDrives(app)).toMatchObject([{ earningId: 'earning', status: 'finished' }]);
});

test.each([
  ['a looked-up address', { ...ROUTE, startAddress: '18 Ansel Ct' }, 1],
  ['an address typed for a manual drive', { startAddress: '18 Ansel Ct' }, 0],
])('credits OpenStreetMap only for a lookup: %s', async (_description, drive, expectedCount) => {
  await openDriveDetail(drive);

  expect(screen.queryAllByText('© OpenStreetMap contributors')).toHaveLength(expectedCount);
});

test('has no edit controls while the drive is recording', async () => {
  await openDriveDetail({ status: 'recording', endAtMs: null });

  expect(screen.getByText(/^Odometer 1,000/)).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /Edit|Split|Delete/ })).toEqual([]);
});

test('deletes the drive after confirmation', async () => {
  const app = await openDriveDetail();

  await pressButton('Delete drive');
  await answerDialog(app, true);

  expect(screen.getByText('No drives yet')).toBeVisible();
});

import { storeDrive } from '@tests/support/drive-records';
import { buildEarning } from '@tests/support/money-records';
import { sendReading } from '@tests/support/offer-readings';
import { startReaderRuntime } from '@tests/support/start-runtime';
import {
  deleteEarning,
  getEarning,
  getLoggedTotal,
  listNearbyEarnings,
  restoreEarnings,
  saveEarning,
} from './earning-repository';

/** Stores an earning that is linked to an offer and to two drives. */
async function createLinkedEarning() {
  const app = await startReaderRuntime();
  const { database } = app.services;
  await sendReading(app);
  const offerId = database.getFirstSync('SELECT id FROM offers', []).id;
  saveEarning(database, buildEarning({ offerId }));
  storeDrive(app, { id: 'pickup', category: 'pickup', earningId: 'earning' });
  storeDrive(app, { id: 'trip', category: 'trip', earningId: 'earning' });
  const listLinkedEarningIds = () =>
    database.getAllSync('SELECT earningId FROM drives ORDER BY id', []).map((row) => row.earningId);
  return { database, offerId, listLinkedEarningIds };
}

async function createDatabase(earnings) {
  const { database } = (await startReaderRuntime()).services;
  earnings.forEach((overrides) => saveEarning(database, buildEarning(overrides)));
  return database;
}

test('editing an earning keeps its drive links', async () => {
  const { database, offerId, listLinkedEarningIds } = await createLinkedEarning();

  saveEarning(database, buildEarning({ offerId, amountCents: 1 }));

  expect(listLinkedEarningIds()).toEqual(['earning', 'earning']);
});

test('deleting an earning unlinks its drives', async () => {
  const { database, listLinkedEarningIds } = await createLinkedEarning();

  deleteEarning(database, 'earning');

  expect(listLinkedEarningIds()).toEqual([null, null]);
});

describe('restoreEarnings', () => {
  test('restores the drive links', async () => {
    const { database, listLinkedEarningIds } = await createLinkedEarning();

    restoreEarnings(database, [deleteEarning(database, 'earning')]);

    expect(listLinkedEarningIds()).toEqual(['earning', 'earning']);
  });

  test('restores the offer link', async () => {
    const { database, offerId } = await createLinkedEarning();

    restoreEarnings(database, [deleteEarning(database, 'earning')]);

    expect(getEarning(database, 'earning')).toEqual(buildEarning({ offerId }));
  });

  test('leaves a drive that was relinked in the meantime', async () => {
    const { database, listLinkedEarningIds } = await createLinkedEarning();
    const deletion = deleteEarning(database, 'earning');
    saveEarning(database, buildEarning({ id: 'newer' }));
    database.execSync("UPDATE drives SET earningId = 'newer' WHERE id = 'trip'");

    restoreEarnings(database, [deletion]);

    expect(listLinkedEarningIds()).toEqual(['earning', 'newer']);
  });

  test.each([
    ['was deleted', (database) => database.execSync('DELETE FROM offers')],
    [
      'has a newer earning',
      (database, offerId) => saveEarning(database, buildEarning({ id: 'newer', offerId })),
    ],
  ])('restores the earning unlinked if its offer %s', async (_description, changeOffer) => {
    const { database, offerId } = await createLinkedEarning();
    const deletion = deleteEarning(database, 'earning');
    changeOffer(database, offerId);

    restoreEarnings(database, [deletion]);

    expect(getEarning(database, 'earning')).toEqual(buildEarning({ offerId: null }));
  });
});

test('getLoggedTotal sums only the other earnings of that platform and date', async () => {
  const database = await createDatabase([
    { id: 'edited' },
    { id: 'first' },
    { id: 'second' },
    { id: 'otherPlatform', platform: 'uber' },
    { id: 'otherDate', localDate: '2027-01-09' },
  ]);

  expect(getLoggedTotal(database, buildEarning({ id: 'edited' }))).toEqual({
    earningCount: 2,
    totalCents: 5000,
  });
});

describe('listNearbyEarnings', () => {
  const EARNINGS = [
    { id: 'today' },
    { id: 'yesterday', localDate: '2027-01-09' },
    { id: 'lastYear', localDate: '2026-01-10' },
  ];

  test.each([
    [null, ['today', 'yesterday']],
    ['today', ['today', 'yesterday']],
    ['lastYear', ['today', 'yesterday', 'lastYear']],
  ])('with includedId %s lists %j', async (includedId, expectedIds) => {
    const database = await createDatabase(EARNINGS);

    expect(listNearbyEarnings(database, Date.now(), includedId).map(({ id }) => id)).toEqual(expectedIds);
  });
});

import { upsertRow } from '@/database/database';
import { buildEarning } from '@tests/support/records';
import { sendReading, startReaderRuntime } from '@tests/support/start-runtime';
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
  const vehicleId = database.getFirstSync('SELECT id FROM vehicles', []).id;
  saveEarning(database, buildEarning({ offerId }));
  for (const id of ['pickup', 'trip']) {
    upsertRow(database, 'drives', {
      id,
      vehicleId,
      category: id,
      localDate: '2027-01-10',
      startAtMs: 0,
      status: 'finished',
      origin: 'manual',
      distanceMiles: 1,
      isOdoStartTyped: false,
      isOdoEndTyped: false,
      earningId: 'earning',
    });
  }
  const listLinks = () =>
    database.getAllSync('SELECT earningId FROM drives ORDER BY id', []).map((row) => row.earningId);
  return { database, offerId, listLinks };
}

async function createDatabase(earnings) {
  const { database } = (await startReaderRuntime()).services;
  earnings.forEach((overrides) => saveEarning(database, buildEarning(overrides)));
  return database;
}

test('editing an earning keeps its drive links', async () => {
  const { database, offerId, listLinks } = await createLinkedEarning();

  saveEarning(database, buildEarning({ offerId, amountCents: 1 }));

  expect(listLinks()).toEqual(['earning', 'earning']);
});

test('deleting an earning unlinks its drives', async () => {
  const { database, listLinks } = await createLinkedEarning();

  deleteEarning(database, 'earning');

  expect(listLinks()).toEqual([null, null]);
});

describe('restoreEarnings', () => {
  test('restores the drive links', async () => {
    const { database, listLinks } = await createLinkedEarning();

    restoreEarnings(database, [deleteEarning(database, 'earning')]);

    expect(listLinks()).toEqual(['earning', 'earning']);
  });

  test('restores the offer link', async () => {
    const { database, offerId } = await createLinkedEarning();

    restoreEarnings(database, [deleteEarning(database, 'earning')]);

    expect(getEarning(database, 'earning')).toEqual(buildEarning({ offerId }));
  });

  test('leaves a drive that was relinked in the meantime', async () => {
    const { database, listLinks } = await createLinkedEarning();
    const deletion = deleteEarning(database, 'earning');
    saveEarning(database, buildEarning({ id: 'newer' }));
    database.execSync("UPDATE drives SET earningId = 'newer' WHERE id = 'trip'");

    restoreEarnings(database, [deletion]);

    expect(listLinks()).toEqual(['earning', 'newer']);
  });

  test.each([
    ['was deleted', (database) => database.execSync('DELETE FROM offers')],
    [
      'has a newer earning',
      (database, offerId) => saveEarning(database, buildEarning({ id: 'newer', offerId })),
    ],
  ])('restores the earning unlinked if its offer %s', async (_title, changeOffer) => {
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

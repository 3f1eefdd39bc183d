import { createRandom } from '@dev/samples/random';
import { insertSampleOffers } from '@dev/samples/sample-offers';
import { startRuntime } from '@tests/support/start-runtime';
import { getOfferPage } from './offer-repository';

async function createDatabase(timestampsMs) {
  const { database } = (await startRuntime()).services;
  insertSampleOffers(database, createRandom(1), timestampsMs);
  return database;
}

test('pages through offers with equal times without a gap or a repeat', async () => {
  const database = await createDatabase(Array(45).fill(Date.now()));

  const firstPage = getOfferPage(database, null, null);
  const secondPage = getOfferPage(database, null, firstPage.nextCursor);

  expect(firstPage.records).toHaveLength(30);
  expect(secondPage.records).toHaveLength(15);
  expect(new Set([...firstPage.records, ...secondPage.records].map((offer) => offer.id)).size).toBe(45);
});

test('counts the whole day when a page holds part of it', async () => {
  const database = await createDatabase(Array(45).fill(Date.now()));

  expect(getOfferPage(database, null, null).days).toMatchObject([
    { localDate: '2027-01-10', offerCount: 45 },
  ]);
});

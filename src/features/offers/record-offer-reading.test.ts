import { failNextDatabaseCall } from '@tests/support/database-faults';
import { sendReading } from '@tests/support/offer-readings';
import { setPremiumStatus, startReaderRuntime, startRuntime } from '@tests/support/start-runtime';
import { getOfferPage, updateOffer } from './offer-repository';
import { setPlatformEnabled, updateCriteria } from './offer-settings-slice';

let app;

beforeEach(async () => {
  app = await startReaderRuntime();
});

const listOffers = () => getOfferPage(app.services.database, null, null).records;
const getOverlay = () => app.services.offerReader.overlay.get();
const sendReadingAt = (seconds, values = {}) =>
  sendReading(app, { seenAtMs: Date.now() + seconds * 1000, ...values });

describe('merging', () => {
  test('logs a card that stays visible for 60 s once', async () => {
    for (let seconds = 0; seconds <= 60; seconds += 1) await sendReadingAt(seconds);

    expect(listOffers()).toHaveLength(1);
  });

  test.each([
    [20, 1],
    [20.001, 2],
  ])('the same values %d s after they were last seen give %d offers', async (seconds, offerCount) => {
    await sendReadingAt(0);
    await sendReadingAt(seconds);

    expect(listOffers()).toHaveLength(offerCount);
  });

  test.each([
    ['uber', 1205, 8.2, 1],
    ['ubereats', 1195, 7.8, 1],
    ['lyft', 1202, 8.1, 1],
    ['uber', 1206, 8, 2],
    ['lyft', 1200, 8.21, 2],
    ['doordash', 1201, 8, 2],
    ['grubhub', 1200, 8.1, 2],
  ])(
    'on %s, $12 for 8 mi and then %d cents for %d mi give %d offers',
    async (platform, payoutCents, miles, offerCount) => {
      await sendReadingAt(0, { platform });
      await sendReadingAt(1, { platform, payoutCents, miles });

      expect(listOffers()).toHaveLength(offerCount);
    },
  );

  test('merges readings whose pickup distance keeps decreasing', async () => {
    for (const [seconds, miles] of [8, 7.8, 7.6, 7.4].entries())
      await sendReadingAt(seconds, { platform: 'lyft', miles });

    expect(listOffers()).toMatchObject([{ miles: 7.4 }]);
  });

  test('does not merge interleaved readings of two platforms', async () => {
    for (const [seconds, platform] of ['uber', 'lyft', 'uber', 'lyft'].entries())
      await sendReadingAt(seconds, { platform });

    expect(listOffers()).toMatchObject([{ platform: 'lyft' }, { platform: 'uber' }]);
  });

  test('merges into an offer that another offer interrupted', async () => {
    for (const [seconds, payoutCents] of [1200, 700, 1200].entries())
      await sendReadingAt(seconds, { payoutCents });

    expect(listOffers()).toHaveLength(2);
  });

  test('updates the verdict from the latest values', async () => {
    await sendReadingAt(0, { minutes: 20 });
    await sendReadingAt(1, { minutes: 40 });

    expect(listOffers()).toMatchObject([{ minutes: 40, verdict: 'borderline' }]);
  });

  test.each(['payoutCents', 'miles', 'minutes'])(
    'a missing %s does not erase the known value',
    async (field) => {
      await sendReadingAt(0);
      await sendReadingAt(1, { [field]: null });

      expect(listOffers()).toMatchObject([{ payoutCents: 1200, miles: 8, minutes: 20 }]);
    },
  );

  test('completes an offer when its deadline scrolls into view', async () => {
    await sendReadingAt(0, { minutes: null });
    await sendReadingAt(1, { minutes: 30, isTimeEstimated: true });

    expect(listOffers()).toMatchObject([{ minutes: 30, isTimeEstimated: true, verdict: 'accept' }]);
  });

  test('does not merge readings that have no value in common', async () => {
    await sendReadingAt(0, { payoutCents: null });
    await sendReadingAt(1, { miles: null });

    expect(listOffers()).toHaveLength(2);
  });

  test("keeps the driver's decision", async () => {
    await sendReadingAt(0);
    updateOffer(app.services.database, listOffers()[0].id, { decision: 'accepted' });

    await sendReadingAt(1, { minutes: 21 });

    expect(listOffers()).toMatchObject([{ decision: 'accepted' }]);
  });

  test('a repeated delivery of an old reading changes nothing', async () => {
    await sendReadingAt(0, { minutes: 20 });
    await sendReadingAt(15, { minutes: 19 });
    await sendReadingAt(30, { minutes: 18 });
    const offers = listOffers();

    await sendReadingAt(0, { minutes: 20 });

    expect(listOffers()).toEqual(offers);
  });

  test('merges after a JavaScript restart', async () => {
    await sendReadingAt(0);
    app = await startRuntime(app.services);

    await sendReadingAt(5);

    expect(listOffers()).toHaveLength(1);
  });

  test('keeps the thresholds under which the offer arrived', async () => {
    await sendReadingAt(0);
    app.store.dispatch(updateCriteria({ minPerMileCents: 900, minPerHourCents: 9000 }));

    await sendReadingAt(1);

    expect(listOffers()).toMatchObject([{ verdict: 'accept' }]);
  });
});

describe('the overlay', () => {
  test('keeps its offer id across merged readings', async () => {
    await sendReadingAt(0);
    const { offerId } = getOverlay();

    await sendReadingAt(1, { minutes: 24 });

    expect(getOverlay()).toMatchObject({ offerId, hourlyRate: '$30' });
  });

  test.each(['trial', 'active', 'earlyAccess'] as const)('shows with status %s', async (status) => {
    setPremiumStatus(app, status);

    await sendReadingAt(0);

    expect(getOverlay()).toMatchObject({ title: 'Accept' });
  });

  test.each(['none', 'expired'] as const)(
    'is withheld with status %s while the offer is logged',
    async (status) => {
      setPremiumStatus(app, status);

      await sendReadingAt(0);

      expect(getOverlay()).toBeNull();
      expect(listOffers()).toHaveLength(1);
    },
  );
});

test('acknowledges a reading from a disabled platform without logging it', async () => {
  app.store.dispatch(setPlatformEnabled({ platform: 'doordash', isEnabled: false }));

  await sendReadingAt(0, { readingId: 7 });

  expect(app.services.offerReader.completedReadingIds).toEqual([7]);
  expect(listOffers()).toEqual([]);
});

describe('on a full disk', () => {
  async function sendUnsavedReadingAt(seconds, values = {}) {
    failNextDatabaseCall(app, 'runSync');
    await expect(sendReadingAt(seconds, values)).rejects.toThrow('disk I/O error');
  }

  test('the overlay has the verdict and says that the offer is not logged', async () => {
    await sendUnsavedReadingAt(0);

    expect(getOverlay()).toMatchObject({ title: 'Accept', afterCosts: 'Not logged: storage is full' });
  });

  test('the overlay keeps its offer id while a card drifts', async () => {
    await sendUnsavedReadingAt(0, { platform: 'uber', miles: 8 });
    const { offerId } = getOverlay();

    await sendUnsavedReadingAt(1, { platform: 'uber', miles: 7.9 });

    expect(getOverlay().offerId).toBe(offerId);
  });

  test('a later offer with the same values gets a new offer id', async () => {
    await sendUnsavedReadingAt(0);
    const { offerId } = getOverlay();

    await sendUnsavedReadingAt(3600);

    expect(getOverlay().offerId).not.toBe(offerId);
  });

  test('an offer that was stored earlier keeps its usual overlay', async () => {
    await sendReadingAt(0);

    await sendUnsavedReadingAt(1);

    expect(getOverlay().afterCosts).toBe('$9.60 after costs');
  });
});

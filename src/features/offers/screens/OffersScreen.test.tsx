import { screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { RECORD_PAGE_SIZE } from '@/database/record-page';
import { MS_PER_SECOND } from '@/units/time';
import { failNextDatabaseCall } from '@tests/support/database-faults';
import { sendReading } from '@tests/support/offer-readings';
import { renderOneOffer } from '@tests/support/offer-steps';
import { openTab, pressButton, renderApp, runAndSettle, selectRadio } from '@tests/support/render-app';
import { startReaderRuntime } from '@tests/support/start-runtime';
import * as offerFormatting from '../format-offer';
import { offerApi } from '../offer-api';
import * as offerRepository from '../offer-repository';

afterEach(() => jest.restoreAllMocks());

test('lists an offer that is read while the tab is open', async () => {
  await renderOneOffer();

  expect(screen.getByRole('button', { name: /\$12.00 · DoorDash/ })).toHaveTextContent(
    /Accept8 mi · 20 min\$1.50\/mi12:00 PM · Not marked\$36\/hr/,
  );
});

test('a new offer renders only its own row', async () => {
  const app = await renderOneOffer();
  const formatRoute = jest.spyOn(offerFormatting, 'formatRoute');

  await runAndSettle(() => sendReading(app, { payoutCents: 300 }));

  expect(new Set(formatRoute.mock.calls.map(([offer]) => offer.payoutCents))).toEqual(new Set([300]));
});

test('shows the setup steps while offer reading is off', async () => {
  await renderApp();

  await openTab('Offers');

  expect(screen.getByText('Turn it on, then come back here.')).toBeVisible();
});

test('filters by verdict', async () => {
  const app = await renderOneOffer();
  await runAndSettle(() => sendReading(app, { payoutCents: 300 }));

  await selectRadio('Decline');

  expect(screen.getAllByText(/· DoorDash/).map((element) => element.props.children)).toEqual([
    '$3.00 · DoorDash',
  ]);
});

test('offers a retry when the list cannot be read', async () => {
  const app = await renderOneOffer();
  failNextDatabaseCall(app, 'getAllSync');
  await selectRadio('Accept');

  await pressButton('Try again');

  expect(screen.getByText('$12.00 · DoorDash')).toBeVisible();
  expect(screen.queryByText('Couldn’t load this')).toBeNull();
});

test("hides the previous filter's offers when the next filter cannot be read", async () => {
  const app = await renderOneOffer();
  failNextDatabaseCall(app, 'getAllSync');

  await selectRadio('Decline');

  expect(screen.getByText('Couldn’t load this')).toBeVisible();
  expect(screen.queryByText('$12.00 · DoorDash')).toBeNull();
});

test('counts the last read from the latest reading of a card that stays visible', async () => {
  const app = await renderOneOffer();

  for (let index = 0; index < 8; index++) {
    await runAndSettle(() => jest.advanceTimersByTime(15 * MS_PER_SECOND));
    await runAndSettle(() => sendReading(app));
  }

  expect(screen.getByText('Last offer read: just now')).toBeVisible();
});

describe('while another tab is selected', () => {
  test('reads no page for a new offer', async () => {
    const app = await renderOneOffer();
    await openTab('Profit');
    const getOfferPage = jest.spyOn(offerRepository, 'getOfferPage');

    await runAndSettle(() => sendReading(app, { payoutCents: 300 }));

    expect(getOfferPage).not.toHaveBeenCalled();
  });

  test('lists a new offer on return', async () => {
    const app = await renderOneOffer();
    await openTab('Profit');
    await runAndSettle(() => sendReading(app, { payoutCents: 300 }));

    await openTab('Offers');

    expect(screen.getByText('$3.00 · DoorDash')).toBeVisible();
  });
});

test('keeps the loaded pages after a decision on the detail screen', async () => {
  const app = await startReaderRuntime();
  for (let index = 0; index <= RECORD_PAGE_SIZE; index++)
    await sendReading(app, { payoutCents: 1000 + index * 100, seenAtMs: Date.now() - index });
  await renderApp(app);
  await openTab('Offers');
  await runAndSettle(() => screen.UNSAFE_getByType(SectionList).props.onEndReached());
  await pressButton(/\$10.00 · DoorDash/);

  await selectRadio('Accepted');

  expect(offerApi.endpoints.listOffers.select(null)(app.store.getState()).data?.pages).toHaveLength(2);
});

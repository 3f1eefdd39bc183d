import { screen } from '@testing-library/react-native';
import { listStoredEarnings } from '@tests/support/money-records';
import {
  answerDialog,
  openTab,
  pressButton,
  renderApp,
  selectRadio,
  typeText,
} from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';
import { createManualOffer } from '../create-offer';
import type { Offer } from '../offer';
import { saveOffer } from '../offer-repository';
import { DEFAULT_CRITERIA } from '../offer-settings-slice';

const RECEIVED_AT_MS = new Date(2027, 0, 8, 18).getTime();

async function renderOffer(platform: Offer['platform'] = 'doordash') {
  const app = await startRuntime();
  const { database } = app.services;
  const values = { payoutCents: 1200, miles: 8, minutes: 20 };
  saveOffer(database, { ...createManualOffer('offer', values, DEFAULT_CRITERIA, RECEIVED_AT_MS), platform });
  await renderApp(app);
  await openTab('Offers');
  await pressButton(/\$12.00/);
  return app;
}

async function savePayout(total: string, tips?: string) {
  await typeText('Payout received', total);
  if (tips) await typeText('Tips included', tips);
  await pressButton('Save');
}

test('creates an earning dated as the offer, with the tips taken out of the total', async () => {
  const app = await renderOffer();

  await savePayout('14,50', '4');

  expect(listStoredEarnings(app)).toMatchObject([
    {
      offerId: 'offer',
      platform: 'doordash',
      localDate: '2027-01-08',
      earnedAtMs: RECEIVED_AT_MS,
      amountCents: 1050,
      tipsCents: 400,
    },
  ]);
});

test('updates the same earning on a second save', async () => {
  const app = await renderOffer();
  await savePayout('14.50', '4');

  await savePayout('16');

  expect(listStoredEarnings(app)).toMatchObject([{ amountCents: 1200, tipsCents: 400 }]);
});

test('adds no earning when the offer is marked accepted', async () => {
  const app = await renderOffer();

  await selectRadio('Accepted');

  expect(listStoredEarnings(app)).toEqual([]);
});

test('rejects tips above the total', async () => {
  await renderOffer();

  await savePayout('4', '4.01');

  expect(screen.getByRole('alert')).toHaveTextContent('Tips can’t be more than the payout.');
});

test('clears the tips error once the total is raised', async () => {
  await renderOffer();
  await savePayout('4', '5');

  await typeText('Payout received', '14');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('requires a total with the first tips', async () => {
  await renderOffer();

  await savePayout('', '5');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
});

test('deletes the earning when the payout is cleared', async () => {
  const app = await renderOffer();
  await savePayout('14.50', '4');

  await savePayout('');

  expect(listStoredEarnings(app)).toEqual([]);
});

test('shows the payout again when clearing it is undone', async () => {
  await renderOffer();
  await savePayout('14.50');
  await savePayout('');

  await pressButton('Undo');

  expect(screen.getByLabelText('Payout received')).toHaveDisplayValue('14.50');
});

test('clears the payout when its earning is deleted', async () => {
  await renderOffer();
  await savePayout('14.50');
  await pressButton(/Counted in your earnings/);

  await pressButton('Delete earnings');

  expect(screen.getByLabelText('Payout received')).toHaveDisplayValue('');
});

test('shows the payout that the earning was edited to', async () => {
  await renderOffer();
  await savePayout('14.50');
  await pressButton(/Counted in your earnings/);

  await typeText('Tips', '3');
  await pressButton('Save');

  expect(screen.getByLabelText('Payout received')).toHaveDisplayValue('17.50');
});

test('gives a manual offer’s earning the platform other', async () => {
  const app = await renderOffer('manual');

  await savePayout('14.50');

  expect(listStoredEarnings(app)).toMatchObject([{ platform: 'other' }]);
});

test('keeps the platform that the driver chose when the payout changes', async () => {
  const app = await renderOffer('manual');
  await savePayout('14.50');
  await pressButton(/Counted in your earnings/);
  await selectRadio('Lyft');
  await pressButton('Save');

  await savePayout('15');

  expect(listStoredEarnings(app)).toMatchObject([{ platform: 'lyft', amountCents: 1500 }]);
});

test('says that the earning is kept before the offer is deleted', async () => {
  const { services } = await renderOffer();
  await savePayout('14.50');

  await pressButton('Delete offer');

  expect(services.dialogs.openDialog.get()!.message).toContain('$14.50 you received stays in your earnings');
});

test('keeps the earning when the offer is deleted', async () => {
  const app = await renderOffer();
  await savePayout('14.50');

  await pressButton('Delete offer');
  await answerDialog(app, true);

  expect(listStoredEarnings(app)).toMatchObject([{ offerId: null, amountCents: 1450 }]);
});

test.each([
  ['Not marked', 'Accepted'],
  ['Declined', 'Declined'],
])('saving a payout changes the decision "%s" to "%s"', async (decision, expectedDecision) => {
  await renderOffer();
  await selectRadio(decision);

  await savePayout('14');

  expect(screen.getByRole('radio', { name: expectedDecision })).toBeChecked();
});

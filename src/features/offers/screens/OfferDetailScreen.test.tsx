import { screen } from '@testing-library/react-native';
import { renderOneOffer } from '@tests/support/offer-steps';
import { answerDialog, pressButton, runAndSettle, selectRadio } from '@tests/support/render-app';
import { updateCriteria } from '../offer-settings-slice';

test('records the decision', async () => {
  await renderOneOffer();
  await pressButton(/DoorDash/);

  await selectRadio('Accepted');

  expect(screen.getByRole('radio', { name: 'Accepted' })).toBeChecked();
});

test('shows the original targets after they change', async () => {
  const { store } = await renderOneOffer();
  await runAndSettle(() => store.dispatch(updateCriteria({ minPerMileCents: 900 })));

  await pressButton(/DoorDash/);

  expect(screen.getByText('Your target $1.00')).toBeVisible();
});

test('deletes the offer after confirmation', async () => {
  const app = await renderOneOffer();
  await pressButton(/DoorDash/);

  await pressButton('Delete offer');
  await answerDialog(app, true);

  expect(screen.getByText('No offers yet')).toBeVisible();
});

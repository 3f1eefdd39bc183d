import { screen } from '@testing-library/react-native';
import { ANNOUNCEMENT_DELAY_MS } from '@/hooks/use-announcement';
import { checkOffer } from '@tests/support/offer-steps';
import { advanceTime, doubleTapButton, pressButton, renderApp, typeText } from '@tests/support/render-app';

test.each([
  ['the reason', 'Good per hour, low per mile'],
  ['the payout after costs', '$9.82'],
  ['the payout that would meet both targets', '$15.20'],
])('shows %s for a borderline offer', async (_description, expectedText) => {
  await renderApp();

  await checkOffer('$14,38', '15.2', '30');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('updates the verdict as the driver types', async () => {
  await renderApp();
  await checkOffer('5', '9', '30');

  await typeText('Payout', '15');

  expect(screen.getByText('Accept')).toBeVisible();
});

test('says why a number is ambiguous', async () => {
  await renderApp();

  await checkOffer('12', '8.500', '20');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Miles: 8.500 could mean thousands or decimals. Type 8500 or 8.50.',
  );
});

test('clears the form', async () => {
  await renderApp();
  await checkOffer('12', '8', '20');

  await pressButton('Clear');

  expect(screen.getByLabelText('Payout')).toHaveDisplayValue('');
});

test('asks for a payout before saving', async () => {
  await renderApp();
  await checkOffer('', '8', '20');

  await pressButton('Save offer');

  expect(screen.getByRole('alert')).toHaveTextContent('Payout: Enter an amount.');
});

test('saves once on a double tap', async () => {
  await renderApp();
  await checkOffer('12', '8', '20');

  await doubleTapButton('Save offer');

  expect(screen.getAllByText('$12.00 · Manual')).toHaveLength(1);
});

test('keeps the input after a failed save', async () => {
  const { services } = await renderApp();
  await checkOffer('12', '8', '20');
  services.database.execSync('PRAGMA query_only = ON');

  await pressButton('Save offer');

  expect(screen.getByText('Couldn’t save. Free up some storage and try again.')).toBeVisible();
  expect(screen.getByLabelText('Payout')).toHaveDisplayValue('12');
});

test('tells a screen reader only the verdict at which the typing stopped', async () => {
  const { services } = await renderApp();
  const announce = jest.spyOn(services.screenReader, 'announce');
  await checkOffer('12', '8', '4');

  await typeText('Minutes', '45');
  await advanceTime(ANNOUNCEMENT_DELAY_MS);

  expect(announce.mock.calls).toEqual([['Borderline. Good per mile, low per hour']]);
});

test('plays a haptic when the verdict appears', async () => {
  const { services } = await renderApp();
  const playLightImpact = jest.spyOn(services.haptics, 'playLightImpact');

  await checkOffer('5', '9', '30');

  expect(playLightImpact).toHaveBeenCalledTimes(1);
});

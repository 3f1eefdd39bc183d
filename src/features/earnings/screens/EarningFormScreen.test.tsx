import { screen } from '@testing-library/react-native';
import { renderEarnings } from '@tests/support/earning-steps';
import { buildEarning, listStoredEarnings } from '@tests/support/money-records';
import { pickDateTime, pressButton, selectRadio, typeText } from '@tests/support/render-app';
import { setTimeZone } from '@tests/support/time-zone';
import type { Earning } from '../earning';

async function renderNewForm(earnings?: Partial<Earning>[]) {
  const app = await renderEarnings(earnings);
  await pressButton('Add earnings');
  return app;
}

test('saves a new earning', async () => {
  const app = await renderNewForm([]);

  await typeText('Pay before tips', '18.25');
  await typeText('Tips', '4');
  await selectRadio('DoorDash');
  await pressButton('Save');

  expect(listStoredEarnings(app)).toMatchObject([
    { amountCents: 1825, tipsCents: 400, platform: 'doordash', localDate: '2027-01-10', offerId: null },
  ]);
});

test('shows the total as the driver types', async () => {
  await renderNewForm();

  await typeText('Pay before tips', '18.25');
  await typeText('Tips', '4');

  expect(screen.getByRole('group', { name: 'Total: $22.25' })).toBeVisible();
});

test('starts with the latest earning’s platform', async () => {
  await renderNewForm();

  expect(screen.getByRole('radio', { name: 'Lyft' })).toBeChecked();
});

test('shows what is already logged for the selected platform', async () => {
  await renderNewForm();

  await selectRadio('Uber');

  expect(screen.getByText('$9.00 already logged')).toBeVisible();
});

test('shows what is already logged for the selected day', async () => {
  await renderNewForm();

  await pickDateTime('Date and time: date', '2027-01-02');

  expect(screen.getByText('$12.00 already logged')).toBeVisible();
});

test('requires pay or tips', async () => {
  await renderNewForm();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
});

test('clears the missing-amount error once a tip is typed', async () => {
  await renderNewForm();
  await pressButton('Save');

  await typeText('Tips', '5');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each(['Pay before tips', 'Tips'])('limits %j to less than $100,000', async (label) => {
  await renderNewForm();

  await typeText(label, '100000');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter less than $100,000.');
});

test('rejects a future date before an amount is typed', async () => {
  await renderNewForm();

  await pickDateTime('Date and time: date', '2027-01-11');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a time that isn’t in the future.');
});

test('keeps the date of an earning from another time zone when only its tips change', async () => {
  setTimeZone('Europe/Istanbul');
  const storedFields = { localDate: '2027-01-10', earnedAtMs: new Date(2027, 0, 10, 1).getTime() };
  setTimeZone('America/Los_Angeles');
  const app = await renderEarnings([storedFields]);
  await pressButton(/Lyft/);

  await typeText('Tips', '6');
  await pressButton('Save');

  expect(listStoredEarnings(app)).toEqual([buildEarning({ ...storedFields, tipsCents: 600 })]);
});

test('links to the current month after adding from an earlier one', async () => {
  await renderEarnings([]);
  await pressButton('Previous');
  await pressButton('Add earnings');
  await typeText('Pay before tips', '30');
  await pressButton('Save');

  await pressButton('View');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});

test('deletes the earning', async () => {
  await renderEarnings([{}]);
  await pressButton(/Lyft/);

  await pressButton('Delete earnings');

  expect(screen.getByText('No earnings this month')).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { renderEarnings } from '@tests/support/earning-steps';
import { pressButton } from '@tests/support/render-app';
import { swipeFirstRow } from '@tests/support/swipe-steps';

test('shows the empty state in a month without earnings', async () => {
  await renderEarnings([]);

  expect(screen.getByText('No earnings this month')).toBeVisible();
});

test.each([
  ['the month’s total', '$46.00'],
  ['the month’s tips', 'Includes $7.00 in tips'],
  ['a day’s total', '$34.00'],
])('shows %s', async (_description, text) => {
  await renderEarnings();

  expect(screen.getByText(text)).toBeVisible();
});

test('totals each platform with its tips', async () => {
  await renderEarnings();

  expect(screen.getByRole('group', { name: 'Lyft: $37.00' })).toBeVisible();
});

test('counts consecutive deletions in one snackbar', async () => {
  await renderEarnings();

  await swipeFirstRow();
  await swipeFirstRow();

  expect(screen.getByText('2 earnings deleted')).toBeVisible();
});

test('undoes several swipes at once', async () => {
  await renderEarnings();
  await swipeFirstRow();
  await swipeFirstRow();

  await pressButton('Undo');

  expect(screen.getByText('$46.00')).toBeVisible();
});

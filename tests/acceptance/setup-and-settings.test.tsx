import { screen } from '@testing-library/react-native';
import { startRuntimeWithHistory } from '@tests/support/backup-steps';
import {
  answerDialog,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  selectRadio,
} from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';

test('check 4: with onboarding skipped, Dashboard shows zeros and the empty-drive message', async () => {
  await launchApp(await startRuntime());

  await pressButton('Skip setup');

  for (const label of [
    'Profit: $0.00',
    'Earnings: $0.00',
    'Expenses: $0.00',
    'Work miles: 0.0',
    'Deduction: $0.00',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  expect(screen.getByText('No drives yet — start driving or tap Start.')).toBeVisible();
});

test('check 11: switching to Turkish changes every tab label without a restart', async () => {
  await renderApp();
  await pressButton('Settings');

  await selectRadio('Türkçe');

  for (const label of ['Özet', 'Sürüşler', 'Teklifler', 'Giderler', 'Kâr']) {
    expect(screen.getByLabelText(label, { includeHiddenElements: true })).toHaveTextContent(
      new RegExp(label),
    );
  }
});

test('check 12: deleting all data returns to onboarding and empties the lists', async () => {
  const app = await renderApp(await startRuntimeWithHistory());
  await pressButton('Settings');
  await pressButton(/Delete all data/);

  await pressButton('Delete all data');
  await answerDialog(app, true);

  await pressButton('Skip setup');
  for (const [tab, emptyMessage] of [
    ['Drives', /^No drives/],
    ['Offers', /^No offers/],
    ['Expenses', /^No expenses/],
  ] as const) {
    await openTab(tab);
    expect(screen.getByText(emptyMessage)).toBeVisible();
  }
});

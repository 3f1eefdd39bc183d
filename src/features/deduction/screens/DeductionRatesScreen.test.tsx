import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  pickDateTime,
  pressButton,
  renderApp,
  setPreferences,
  setSwitch,
  typeText,
} from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';
import { selectCustomRates } from '../deduction-slice';

async function openRates() {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton(/^Deduction rates/);
  return app;
}

async function saveRate(year, text) {
  await pressButton(new RegExp(`^${year}`));
  await typeText('Rate per mile', text);
  await pressButton(/^(Save|Confirm rate)$/);
}

function getCustomRates({ store }) {
  return selectCustomRates(store.getState());
}

test('shows both periods of a year with a mid-year change', async () => {
  await openRates();

  expect(screen.getByRole('button', { name: /^2026/ })).toHaveTextContent(
    /Jan 1 – Jun 30\$0\.725Jul 1 – Dec 31\$0\.76/,
  );
});

test('confirming the default rate removes its banner', async () => {
  await openRates();

  await pressButton(/Confirm the 2027 rate/);
  await pressButton('Confirm rate');

  expect(screen.getByRole('button', { name: /^2027/ })).toHaveTextContent(/\$0\.725Your rate/);
  expect(screen.queryByText('Confirm the 2027 rate')).toBeNull();
});

test('today’s rate follows an edit', async () => {
  await openRates();

  await saveRate('2027', '0,785');

  expect(screen.getByText('100 work miles deduct $78.50.')).toBeVisible();
});

test('a saved rate survives a restart', async () => {
  const { services } = await openRates();
  await saveRate('2027', '0.78');
  screen.unmount();

  const restartedApp = await startRuntime(services);

  expect(getCustomRates(restartedApp)).toEqual({ 2027: [{ effectiveDate: '2027-01-01', centsPerMile: 78 }] });
});

test('saves a mid-year change', async () => {
  const app = await openRates();
  await pressButton(/^2027/);

  await setSwitch('Rate changes mid-year', true);
  await typeText('New rate', '0.80');
  await pickDateTime('New rate starts: date', '2027-09-15');
  await pressButton('Confirm rate');

  expect(getCustomRates(app)[2027]).toEqual([
    { effectiveDate: '2027-01-01', centsPerMile: 72.5 },
    { effectiveDate: '2027-09-15', centsPerMile: 80 },
  ]);
});

test('switching a mid-year change off ignores its invalid fields', async () => {
  const app = await openRates();
  await pressButton(/^2026/);
  await typeText('New rate', 'x');

  await setSwitch('Rate changes mid-year', false);
  await pressButton('Save');

  expect(getCustomRates(app)[2026]).toEqual([{ effectiveDate: '2026-01-01', centsPerMile: 72.5 }]);
});

test.each(['', '72.5'])('rejects the rate "%s"', async (text) => {
  await openRates();

  await saveRate('2027', text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter dollars per mile, like 0.725.');
});

test.each(['2026-01-01', '2027-07-01'])('rejects %s as the date of a change in 2026', async (date) => {
  await openRates();
  await pressButton(/^2026/);

  await pickDateTime('New rate starts: date', date);

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a day in 2026 after January 1.');
});

test('resets a year to the IRS rate', async () => {
  await openRates();
  await saveRate('2025', '0.5');

  await pressButton(/^2025/);
  await pressButton('Use the IRS rate');

  expect(screen.getByRole('button', { name: /^2025/ })).toHaveTextContent(/\$0\.70IRS rate/);
});

test('a reset to the IRS rate can be undone', async () => {
  await openRates();
  await saveRate('2025', '0.5');
  await pressButton(/^2025/);
  await pressButton('Use the IRS rate');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^2025/ })).toHaveTextContent(/\$0\.50Your rate/);
});

test('edits a year before the built-in rates', async () => {
  const app = await openRates();

  await pressButton('Show an earlier year');
  await saveRate('2023', '0.655');

  expect(getCustomRates(app)[2023]).toEqual([{ effectiveDate: '2023-01-01', centsPerMile: 65.5 }]);
});

test('a rate is per mile when distances show in kilometers', async () => {
  const app = await openRates();
  await setPreferences(app, { distanceUnit: 'km' });

  await saveRate('2027', '0.78');

  expect(getCustomRates(app)[2027][0].centsPerMile).toBe(78);
});

test('links an unconfirmed year to the IRS', async () => {
  await openRates();
  await pressButton(/^2027/);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await pressButton('Look it up at irs.gov');

  expect(openURL).toHaveBeenCalledWith('https://www.irs.gov/tax-professionals/standard-mileage-rates');
});

import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, selectRadio, typeText } from '@tests/support/render-app';

async function addDrive(distance: string, mode: string) {
  await pressButton('Add a drive');
  await typeText('Distance', distance);
  await selectRadio(mode);
  await pressButton('Save');
}

test('check 6: a manual personal drive of 10 mi leaves today’s deduction unchanged', async () => {
  await renderApp();
  await openTab('Drives');
  await addDrive('4', 'Work');

  await addDrive('10', 'Personal');

  expect(screen.getByRole('button', { name: /^Personal/ })).toHaveTextContent(/10.0 mi/);
  await openTab('Dashboard');
  expect(screen.getByLabelText('Deduction: $2.90')).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { storeVehicle } from '@tests/support/drive-records';
import { answerDialog, pressButton, typeText } from '@tests/support/render-app';
import type { TestRuntime } from '@tests/support/start-runtime';
import { openVehicles } from '@tests/support/vehicle-steps';

const storeVan = (app: TestRuntime) => storeVehicle(app, 'Van');
const getCard = (name: RegExp) => screen.getByRole('button', { name });

test('starts with a default vehicle that has no reading', async () => {
  await openVehicles();

  expect(getCard(/My car/)).toHaveTextContent(/Default.*No reading yet/);
});

test('adds a vehicle with its details and odometer', async () => {
  await openVehicles();
  await pressButton('Add a vehicle');
  await typeText('Name', 'Van');
  await typeText('Current odometer (optional)', '45,210');
  await typeText('Make', 'Toyota');
  await typeText('Year', '2021');

  await pressButton('Save');

  expect(getCard(/Van/)).toHaveTextContent(/Van2021 ToyotaOdometer45,210.0 mi/);
});

test.each([
  ['Name', ' ', 'Enter a name.'],
  ['Year', '21', 'Enter a year from 1900 to 2028.'],
  ['Year', '2029', 'Enter a year from 1900 to 2028.'],
  ['Current odometer (optional)', '2000001', 'Enter 2,000,000 mi or less.'],
])('rejects %s "%s"', async (label, text, message) => {
  await openVehicles();
  await pressButton('Add a vehicle');

  await typeText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('renames a vehicle', async () => {
  await openVehicles();
  await pressButton(/My car/);
  await pressButton('Edit');

  await typeText('Name', 'Prius');
  await pressButton('Save');

  expect(screen.getByText('Prius')).toBeVisible();
});

test('makes another vehicle the default', async () => {
  await openVehicles(storeVan);
  await pressButton(/Van/);

  await pressButton('Make default');

  expect(screen.getByText('Default')).toBeVisible();
});

test('returns to the list after deleting a vehicle', async () => {
  const app = await openVehicles(storeVan);
  await pressButton(/Van/);
  await pressButton('Edit');

  await pressButton('Delete vehicle');
  await answerDialog(app, true);

  expect(screen.getAllByRole('button', { name: /Odometer/ })).toHaveLength(1);
});

test('says which vehicle becomes the default before archiving', async () => {
  const { services } = await openVehicles(storeVan);
  await pressButton(/My car/);
  await pressButton('Edit');

  await pressButton('Archive vehicle');

  expect(services.dialogs.openDialog.get()?.message).toMatch(/Van becomes your default.$/);
});

test('restores an archived vehicle', async () => {
  const app = await openVehicles(storeVan);
  await pressButton(/My car/);
  await pressButton('Edit');
  await pressButton('Archive vehicle');
  await answerDialog(app, true);

  await pressButton('Restore vehicle');

  expect(screen.getByRole('button', { name: 'Make default' })).toBeVisible();
  expect(screen.queryByText('Archived')).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { getJanuaryMs, storeDrive, storeVehicle } from '@tests/support/drive-records';
import { setFontScale } from '@tests/support/font-scale';
import { openTab, pressButton, renderApp, selectRadio, typeText } from '@tests/support/render-app';
import { sendFixesAndSettle } from '@tests/support/send-fixes-and-settle';
import { startRuntime } from '@tests/support/start-runtime';
import { createCar } from '@tests/support/tracking-steps';

const COORDINATES = { startLat: 30.2672, startLon: -97.7431, endLat: 30.3, endLon: -97.7 };

async function renderDrives(drives, overrides = {}) {
  const app = await startRuntime(overrides);
  storeVehicle(app, 'Van');
  drives.forEach((drive) => storeDrive(app, drive));
  await renderApp(app);
  await openTab('Drives');
  return app;
}

const listRows = () => screen.queryAllByRole('button', { name: /\d:\d\d.[AP]M/ });

test('names the next action when there are no drives', async () => {
  await renderDrives([]);

  expect(screen.getByRole('button', { name: 'Enter a past drive' })).toBeVisible();
});

test('shows the mode, category, miles, addresses, deduction and badge of a drive', async () => {
  await renderDrives([{ startAddress: '18 Ansel Ct', endAddress: '610 Verro St' }]);

  expect(listRows()[0]).toHaveTextContent(/Work · Trip · 9:00 AM10.0 mi18 Ansel Ct\$7.25610 Verro StAuto/);
});

test('keeps the two addresses together at a large font scale', async () => {
  setFontScale(2);

  await renderDrives([{ startAddress: '18 Ansel Ct', endAddress: '610 Verro St' }]);

  expect(listRows()[0]).toHaveTextContent(/18 Ansel Ct610 Verro St\$7.25Auto/);
});

test('totals each day without its personal miles', async () => {
  await renderDrives([{}, { distanceMiles: 2 }, { category: 'personal' }, { startAtMs: getJanuaryMs(9) }]);

  expect(screen.getAllByText(/for work/).map((element) => element.props.children)).toEqual([
    '12.0 mi for work · $8.70',
    '10.0 mi for work · $7.25',
  ]);
});

test.each([
  ['Manual', { origin: 'manual' }],
  ['Edited', { status: 'edited' }],
  ['Recording', { status: 'recording', endAtMs: null }],
])('shows the badge %s', async (badge, drive) => {
  await renderDrives([drive]);

  expect(listRows()[0]).toHaveTextContent(new RegExp(`${badge}$`));
});

test('shows coordinates and a pending badge until the address is known', async () => {
  await renderDrives([COORDINATES], { geocoder: { reverse: () => new Promise(() => {}) } });

  expect(listRows()[0]).toHaveTextContent(/30.2672, -97.7431.*30.3000, -97.7000Locating…/);
});

test('shows no pending badge in a build without address lookup', async () => {
  await renderDrives([COORDINATES], { geocoder: null });

  expect(listRows()[0]).toHaveTextContent(/30.3000, -97.7000Auto/);
});

test('filters by mode', async () => {
  await renderDrives([{}, { category: 'personal', distanceMiles: 4 }]);

  await selectRadio('Personal');

  expect(listRows()).toHaveLength(1);
  expect(screen.getByText('4.0 mi personal')).toBeVisible();
});

test('filters by vehicle', async () => {
  await renderDrives([{}, { vehicleId: 'Van', distanceMiles: 4 }]);

  await pressButton('All vehicles');
  await selectRadio('Van');

  expect(listRows()).toHaveLength(1);
  expect(screen.getByText('4.0 mi for work · $2.90')).toBeVisible();
});

test('clears filters that match nothing', async () => {
  await renderDrives([{}]);
  await selectRadio('Personal');

  await pressButton('Show all drives');

  expect(listRows()).toHaveLength(1);
});

test('does not read the list for a GPS batch while another tab shows', async () => {
  const app = await renderDrives([{}]);
  await openTab('Dashboard');
  const getAllSync = jest.spyOn(app.services.database, 'getAllSync');

  await sendFixesAndSettle(app, createCar().drive(2));

  expect(getAllSync).not.toHaveBeenCalledWith(
    expect.stringContaining('SELECT * FROM drives'),
    expect.anything(),
  );
});

test('lists a drive that was recorded while another tab showed', async () => {
  const app = await renderDrives([{}]);
  await openTab('Dashboard');
  await sendFixesAndSettle(app, createCar().drive(2));

  await openTab('Drives');

  expect(listRows()).toHaveLength(2);
});

test('lists a new drive that the filter would have hidden', async () => {
  await renderDrives([{ category: 'personal' }]);
  await selectRadio('Personal');
  await pressButton('Add a drive');
  await typeText('Distance', '7');

  await pressButton('Save');

  expect(screen.getByText('7.0 mi')).toBeVisible();
});

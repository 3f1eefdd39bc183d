import { screen } from '@testing-library/react-native';
import { sendReading } from '@tests/support/offer-readings';
import { openTab, pressButton, renderApp, runAndSettle, setSwitch } from '@tests/support/render-app';
import { setPremiumStatus, startReaderRuntime, startRuntime } from '@tests/support/start-runtime';

async function openReaderScreen(app) {
  await renderApp(app);
  await openTab('Offers');
  await pressButton(/Offer reading|The overlay/);
  return app;
}

test('does not open system settings before the driver agrees', async () => {
  const { services } = await openReaderScreen(await startRuntime());

  await pressButton('Set up offer reading');

  expect(services.offerReader.status.get().isEnabled).toBe(false);
});

test('opens system settings when the driver agrees', async () => {
  const { services } = await openReaderScreen(await startRuntime());
  await pressButton('Set up offer reading');

  await pressButton('Agree and open settings');

  expect(services.offerReader.status.get().isEnabled).toBe(true);
});

test('Not now grants no consent', async () => {
  const { services } = await openReaderScreen(await startRuntime());
  await pressButton('Set up offer reading');

  await pressButton('Not now');

  expect(services.offerReader.enabledPlatforms.get()).toEqual([]);
});

test('asks for consent even if the service was switched on in system settings', async () => {
  const app = await startRuntime();
  app.services.offerReader.status.set({ isEnabled: true, isConnected: true });

  await openReaderScreen(app);

  expect(screen.getByRole('button', { name: 'Set up offer reading' })).toBeVisible();
});

test('shows how to restart a service that disconnects', async () => {
  const { services } = await openReaderScreen(await startReaderRuntime());

  await runAndSettle(() => services.offerReader.status.set({ isEnabled: true, isConnected: false }));

  expect(screen.getByText('Turn it off, then on again.')).toBeVisible();
});

test('says that the overlay is locked without premium', async () => {
  const app = await startReaderRuntime();
  setPremiumStatus(app, 'expired');

  await openReaderScreen(app);

  expect(screen.getByText('The overlay needs Premium')).toBeVisible();
});

test('pauses when every platform is off', async () => {
  await openReaderScreen(await startReaderRuntime());

  for (const name of ['Uber', 'Lyft', 'DoorDash', 'Uber Eats', 'Grubhub']) await setSwitch(name, false);

  expect(screen.getByText('Offer reading is paused')).toBeVisible();
});

test("shows each platform's last read time", async () => {
  const app = await startReaderRuntime();
  await sendReading(app, { platform: 'lyft', seenAtMs: Date.now() - 9 * 60_000 });
  await sendReading(app, { platform: 'uber', seenAtMs: Date.now() - 4 * 60_000 });

  await openReaderScreen(app);

  expect(screen.getByText('Last offer read: 9 min ago')).toBeVisible();
});

test('shows a test overlay', async () => {
  const { services } = await openReaderScreen(await startReaderRuntime());

  await pressButton('Show a test overlay');

  expect(services.offerReader.overlay.get()).toMatchObject({
    title: 'Accept',
    summary: 'Example · 8 mi · 20 min',
  });
});

test('says why iOS has only the manual check', async () => {
  await renderApp(await startRuntime({ offerReader: null }));

  await openTab('Offers');

  expect(screen.getByText('iOS doesn’t let apps read other apps, so type it in.')).toBeVisible();
});

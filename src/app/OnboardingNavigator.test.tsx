import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_WINDOW_MS } from '@/components/ui/DoubleTapGuard';
import { selectCriteria } from '@/features/offers/offer-settings-slice';
import { setOnboardingStep } from '@/features/onboarding/onboarding-slice';
import { selectTrackingMode } from '@/features/tracking/tracking-slice';
import { createFakeLocation } from '@dev/fakes/fake-location';
import { createFakeNotifications } from '@dev/fakes/fake-notifications';
import { advanceTime, launchApp, pressButton, selectRadio, typeText } from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';

/** Starts on a phone that has not been asked for any permission, and skips to step `stepNumber`. */
async function launchAtStep(stepNumber: number, overrides = {}) {
  const location = createFakeLocation({ access: 'undetermined' });
  const notifications = createFakeNotifications({ isGranted: false });
  const app = await launchApp(await startRuntime({ location, notifications, ...overrides }));
  for (let step = 1; step < stepNumber; step += 1) {
    await pressButton(step === 1 ? 'Get started' : 'Not now');
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
  }
  return app;
}

test("preselects the device's language", async () => {
  await launchApp(await startRuntime({ getLanguageCodes: () => ['es'] }));

  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
});

test('suggests a vehicle name in the chosen language', async () => {
  await launchApp(await startRuntime());

  await selectRadio('Türkçe');
  await pressButton('Başla');

  expect(screen.getByLabelText('Araç adı')).toHaveDisplayValue('Arabam');
});

test('saves the first vehicle with its odometer', async () => {
  const { services } = await launchAtStep(2);

  await typeText('Vehicle name', 'Prius');
  await typeText('Odometer now', '45,210');
  await pressButton('Continue');

  expect(services.database.getAllSync('SELECT name, miles FROM vehicles JOIN odometerReadings', [])).toEqual([
    { name: 'Prius', miles: 45210 },
  ]);
});

test('shows the saved odometer when the vehicle step is opened again', async () => {
  const { services, store } = await launchAtStep(2);
  await typeText('Odometer now', '45210');
  await pressButton('Continue');
  screen.unmount();
  store.dispatch(setOnboardingStep('vehicle'));

  await launchApp(await startRuntime(services));

  expect(screen.getByLabelText('Odometer now')).toHaveDisplayValue('45210');
});

test('does not ask for location while its explanation shows', async () => {
  const { services } = await launchAtStep(3);

  expect(services.location.prompts).toEqual([]);
});

test('asks for foreground and then background location on Allow location', async () => {
  const { services } = await launchAtStep(3);

  await pressButton('Allow location');

  expect(services.location.prompts).toEqual(['foreground', 'background']);
});

test('a double tap does not skip the next step', async () => {
  await launchAtStep(2);

  await pressButton('Not now');
  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Allow location' })).toBeVisible();
});

test('a double tap asks for a permission once', async () => {
  const { services } = await launchAtStep(4);
  const requestPermission = jest
    .spyOn(services.notifications, 'requestPermission')
    .mockReturnValue(new Promise(() => {}));

  await pressButton('Allow notifications');
  await pressButton('Allow notifications');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('starts in the chosen mode', async () => {
  const { store } = await launchAtStep(3);

  await selectRadio('Personal');

  expect(selectTrackingMode(store.getState())).toBe('personal');
});

test('resumes at the same step after a restart', async () => {
  const { services } = await launchAtStep(4);
  screen.unmount();

  await launchApp(await startRuntime(services));

  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
});

test('omits offer reading on iOS', async () => {
  await launchAtStep(3, { offerReader: null });
  await pressButton('Continue');
  await advanceTime(DOUBLE_TAP_WINDOW_MS);

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Finish setup' })).toBeVisible();
});

test('saves the targets', async () => {
  const { store } = await launchAtStep(6);

  await typeText('Minimum per hour', '25');
  await pressButton('Finish setup');

  expect(selectCriteria(store.getState()).minPerHourCents).toBe(2500);
});

test('ends on the Dashboard', async () => {
  await launchAtStep(6);

  await pressButton('Finish setup');

  expect(screen.getByLabelText('Profit: $0.00')).toBeVisible();
});

test('skipped location, notifications, offer reading and odometer become banners', async () => {
  await launchAtStep(7);

  expect(screen.getByRole('button', { name: '3 more notices' })).toBeVisible();
});

describe('the location step on iOS', () => {
  test('has Continue as its only button', async () => {
    await launchAtStep(3, { offerReader: null });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  test('does not open the system settings after an earlier refusal', async () => {
    const location = createFakeLocation({ access: 'denied', canPrompt: false });
    const openAppSettings = jest.spyOn(location, 'openAppSettings');
    await launchAtStep(3, { offerReader: null, location });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
    expect(openAppSettings).not.toHaveBeenCalled();
  });

  test('moves on when the driver declines the system prompt', async () => {
    const { services } = await launchAtStep(3, { offerReader: null });
    services.location.promptAnswer.set('denied');

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';
import { createFakeLocation } from '@dev/fakes/fake-location';
import { createFakeNotifications } from '@dev/fakes/fake-notifications';
import { getJanuaryMs, listStoredDrives } from '@tests/support/drive-records';
import { pressButton, renderApp, resumeApp, typeText } from '@tests/support/render-app';
import { sendFixesAndSettle } from '@tests/support/send-fixes-and-settle';
import { startRuntime } from '@tests/support/start-runtime';
import { createCar } from '@tests/support/tracking-steps';

test('no prompt appears until the driver taps', async () => {
  const location = createFakeLocation({ access: 'undetermined' });
  const notifications = createFakeNotifications({ isGranted: false });
  await renderApp(await startRuntime({ location, notifications }));

  await resumeApp();

  expect(location.prompts).toEqual([]);
  expect(notifications.permission.get().isGranted).toBe(false);
});

test.each([
  [{ access: 'undetermined' }, 'Allow location', ['foreground', 'background']],
  [{ access: 'denied', canPrompt: false }, 'Allow location', []],
  [{ access: 'whileUsing' }, 'Allow all the time', ['background']],
  [{ access: 'whileUsing', canPrompt: false }, 'Allow all the time', []],
  [{ isPrecise: false }, 'Turn on precise location', []],
  [{ isServiceEnabled: false }, 'Turn on location', []],
] as const)('%j is fixed by "%s"', async (status, actionLabel, expectedPrompts) => {
  const location = createFakeLocation(status);
  await renderApp(await startRuntime({ location }));

  await pressButton(new RegExp(actionLabel));

  expect(location.prompts).toEqual(expectedPrompts);
  expect(screen.queryByText(actionLabel)).toBeNull();
  expect(screen.getByText('Tracking is on')).toBeVisible();
});

test('a refused foreground prompt is not followed by a background prompt', async () => {
  const location = createFakeLocation({ access: 'undetermined' });
  location.promptAnswer.set('denied');
  await renderApp(await startRuntime({ location }));

  await pressButton(/Allow location/);

  expect(location.prompts).toEqual(['foreground']);
});

test('turning notifications on shows the category buttons', async () => {
  const notifications = createFakeNotifications({ isGranted: false });
  await renderApp(await startRuntime({ notifications }));

  await pressButton(/Turn on notifications/);

  expect(notifications.ongoing.get()?.actions.map(({ label }) => label)).toEqual([
    'Pickup',
    'Trip',
    'Other business',
  ]);
});

describe('after an interruption', () => {
  async function renderInterruptedApp() {
    const app = await renderApp();
    const car = createCar();
    await sendFixesAndSettle(app, car.park(1));
    car.drive(20);
    await sendFixesAndSettle(app, car.park(1));
    return app;
  }

  test('the driver is told when it began and how far it reached', async () => {
    await renderInterruptedApp();

    expect(
      screen.getByText('Tracking was interrupted (Today, 12:01 PM). At least 20.0 mi wasn’t recorded.'),
    ).toBeVisible();
  });

  test('adding the missing drive hides the banner', async () => {
    await renderInterruptedApp();

    await pressButton(/Add the missing drive/);
    await typeText('Distance', '22');
    await pressButton('Save');

    expect(screen.getByLabelText('Work miles: 22.0')).toBeVisible();
    expect(screen.queryByText(/Tracking was interrupted/)).toBeNull();
  });

  test('the missing drive takes the times of the gap', async () => {
    const app = await renderInterruptedApp();

    await pressButton(/Add the missing drive/);
    await typeText('Distance', '22');
    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([
      {
        startAtMs: expect.closeTo(getJanuaryMs(10, 12, 1), -3),
        endAtMs: expect.closeTo(getJanuaryMs(10, 12, 41) + 5000, -3),
      },
    ]);
  });

  test('dismissing hides the banner', async () => {
    await renderInterruptedApp();

    await pressButton('Dismiss');

    expect(screen.queryByText(/Tracking was interrupted/)).toBeNull();
  });
});

import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '@/app/App';
import { DOUBLE_TAP_WINDOW_MS } from '@/components/ui/DoubleTapGuard';
import { completeOnboarding } from '@/features/onboarding/onboarding-slice';
import { MS_PER_MINUTE } from '@/units/time';
import { createFakeLocation } from '@dev/fakes/fake-location';
import { listStoredDrives } from '@tests/support/drive-records';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
  selectRadio,
} from '@tests/support/render-app';
import { sendFixesAndSettle } from '@tests/support/send-fixes-and-settle';
import { startRuntime } from '@tests/support/start-runtime';
import { createCar, listStatuses } from '@tests/support/tracking-steps';

describe('status', () => {
  test('starts in Work mode, waiting, with Other business', async () => {
    await renderApp();

    expect(screen.getByRole('radio', { name: 'Work' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Other business' })).toBeChecked();
    expect(screen.getByText('Waiting for you to drive')).toBeVisible();
  });

  test('shows live miles', async () => {
    const app = await renderApp();
    const car = createCar();

    await sendFixesAndSettle(app, [...car.drive(2), ...car.park(0.5)]);

    expect(screen.getByText('2.0 mi')).toBeVisible();
  });

  test('shows the live deduction on the Drives tab', async () => {
    const app = await renderApp();
    const car = createCar();
    await sendFixesAndSettle(app, [...car.drive(2), ...car.park(0.5)]);

    await openTab('Drives');

    expect(screen.getByText('$1.45 deduction')).toBeVisible();
  });

  test('shows no deduction or category for a personal drive', async () => {
    const app = await renderApp();
    await selectRadio('Personal');

    await sendFixesAndSettle(app, createCar().drive(2));
    await openTab('Drives');

    expect(screen.getByText(/^Recording · /)).toBeVisible();
    expect(screen.queryByText(/ deduction$/)).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Pickup' })).toBeNull();
  });

  test('shows no signal while only inaccurate fixes arrive', async () => {
    const app = await renderApp();

    await sendFixesAndSettle(
      app,
      createCar()
        .park(4)
        .map((fix) => ({ ...fix, accuracyM: 300 })),
    );

    expect(screen.getByText('No GPS signal')).toBeVisible();
  });

  test('shows that tracking has stopped when updates are registered but no fixes arrive', async () => {
    await renderApp();

    await advanceTime(4 * MS_PER_MINUTE);

    expect(screen.getByText('Tracking stopped')).toBeVisible();
  });

  test('restarts updates that the system refused to start', async () => {
    const app = await startRuntime();
    const startUpdates = jest
      .spyOn(app.services.location, 'startUpdates')
      .mockRejectedValue(new Error('refused'));
    await renderApp(app);
    startUpdates.mockRestore();

    await pressButton(/Restart tracking/);

    expect(screen.getByText('Tracking is on')).toBeVisible();
  });

  test('shows tracking as on when fixes arrive despite a refused restart', async () => {
    const app = await startRuntime();
    jest.spyOn(app.services.location, 'startUpdates').mockRejectedValue(new Error('refused'));
    await renderApp(app);

    await sendFixesAndSettle(app, createCar().park(0.5));

    expect(screen.getByText('Tracking is on')).toBeVisible();
  });

  test('does not re-render for a batch that changes nothing visible', async () => {
    const app = await startRuntime();
    app.store.dispatch(completeOnboarding());
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App runtime={app.runtime} />
      </Profiler>,
    );
    await runAndSettle();
    await runAndSettle();
    onRender.mockClear();

    await sendFixesAndSettle(app, createCar().park(0.5));

    expect(screen.getByText('Waiting for you to drive')).toBeVisible();
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('Start and Stop', () => {
  async function pressDriveButton(name) {
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await pressButton(name);
  }

  test('a double tap on Stop does not start another drive', async () => {
    const app = await renderApp();
    await sendFixesAndSettle(app, createCar().drive(1));
    await pressDriveButton('Stop');

    await pressButton('Start');

    expect(listStoredDrives(app)).toMatchObject([{ status: 'finished' }]);
  });

  test('a double tap on Start does not stop the drive', async () => {
    const app = await renderApp();
    await pressDriveButton('Start');

    await pressButton('Stop');

    expect(listStoredDrives(app)).toMatchObject([{ status: 'recording' }]);
  });

  test('Start from Off selects Work', async () => {
    await renderApp();
    await selectRadio('Off');

    await pressDriveButton('Start');

    expect(screen.getByRole('radio', { name: 'Work' })).toBeChecked();
  });

  test('Start without location opens the manual drive form', async () => {
    await renderApp(await startRuntime({ location: createFakeLocation({ access: 'denied' }) }));

    await pressDriveButton('Start');

    expect(await screen.findByLabelText('Distance')).toBeVisible();
  });

  test('Start without location says why it opened the form', async () => {
    await renderApp(await startRuntime({ location: createFakeLocation({ access: 'denied' }) }));

    await pressDriveButton('Start');

    expect(screen.getByText(/can’t record without your precise location/)).toBeVisible();
  });

  test('Stop says that a drive under 0.1 mi was dropped', async () => {
    const app = await renderApp();
    await pressDriveButton('Start');
    await sendFixesAndSettle(app, createCar().drive(0.09));

    await pressDriveButton('Stop');

    expect(screen.getByText('That drive was under 0.1 mi, so it wasn’t saved.')).toBeVisible();
    expect(listStoredDrives(app)).toEqual([]);
  });

  test('Stop on the Drives tab finishes an automatic drive', async () => {
    const app = await renderApp();
    await sendFixesAndSettle(app, createCar().drive(2));
    await openTab('Drives');

    await pressDriveButton('Stop');

    expect(listStatuses(app)).toEqual(['finished']);
  });

  test('a failed Start is reported', async () => {
    const app = await renderApp();
    jest.spyOn(app.services.database, 'runSync').mockImplementation(() => {
      throw new Error('disk full');
    });

    await pressDriveButton('Start');

    expect(screen.getByText(/Couldn’t update tracking/)).toBeVisible();
  });
});

import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '@/app/App';
import { updatePreferences } from '@/store/preferences-slice';
import { recordsApi } from '@/store/records-api';
import { createFakeLocation } from '@dev/fakes/fake-location';
import { openTab, press, renderApp, resumeApp, runAndSettle } from '@tests/support/render-app';
import { showFixes } from '@tests/support/show-fixes';
import { startRuntime } from '@tests/support/start-runtime';
import { advanceClockTo, createCar, listDrives, listStatuses } from '@tests/support/tracking-steps';

const waitMinutes = (minutes: number) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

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

    await showFixes(app, [...car.drive(2), ...car.park(0.5)]);

    expect(screen.getByText('2.0 mi')).toBeVisible();
  });

  test('shows the live deduction on the Drives tab', async () => {
    const app = await renderApp();
    const car = createCar();
    await showFixes(app, [...car.drive(2), ...car.park(0.5)]);

    await openTab('Drives');

    expect(screen.getByText('$1.45 deduction')).toBeVisible();
  });

  test('shows no deduction or category for a personal drive', async () => {
    const app = await renderApp();
    await press('Personal', 'radio');

    await showFixes(app, createCar().drive(2));
    await openTab('Drives');

    expect(screen.getByText(/^Recording · /)).toBeVisible();
    expect(screen.queryByText(/ deduction$/)).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Pickup' })).toBeNull();
  });

  test('shows no signal while only inaccurate fixes arrive', async () => {
    const app = await renderApp();

    await showFixes(
      app,
      createCar()
        .park(4)
        .map((fix) => ({ ...fix, accuracyM: 300 })),
    );

    expect(screen.getByText('No GPS signal')).toBeVisible();
  });

  test('shows that tracking has stopped when updates are registered but no fixes arrive', async () => {
    await renderApp();

    await waitMinutes(4);

    expect(screen.getByText('Tracking stopped')).toBeVisible();
  });

  test('restarts updates that the system refused to start', async () => {
    const app = await startRuntime();
    const startUpdates = jest
      .spyOn(app.services.location, 'startUpdates')
      .mockRejectedValue(new Error('refused'));
    await renderApp(app);
    startUpdates.mockRestore();

    await press(/Restart tracking/);

    expect(screen.getByText('Tracking is on')).toBeVisible();
  });

  test('shows tracking as on when fixes arrive despite a refused restart', async () => {
    const app = await startRuntime();
    jest.spyOn(app.services.location, 'startUpdates').mockRejectedValue(new Error('refused'));
    await renderApp(app);

    await showFixes(app, createCar().park(0.5));

    expect(screen.getByText('Tracking is on')).toBeVisible();
  });

  test('renders nothing again for a batch that changes nothing visible', async () => {
    const app = await startRuntime();
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App runtime={app.runtime} />
      </Profiler>,
    );
    await runAndSettle();
    await runAndSettle();
    onRender.mockClear();

    await showFixes(app, createCar().park(0.5));

    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('lifecycle', () => {
  test('resumes tracking at launch after a force-quit', async () => {
    const { services } = await startRuntime();
    services.location.updates.set(null);

    await renderApp(await startRuntime(services));

    expect(services.location.updates.get()).not.toBeNull();
  });

  test('restarts updates on each return to the foreground', async () => {
    const { services } = await renderApp();
    services.location.updates.set(null);

    await resumeApp();

    expect(services.location.updates.get()).not.toBeNull();
  });

  test('starts updates when location is switched on while the app stays open', async () => {
    const location = createFakeLocation({ isServiceEnabled: false });
    await renderApp(await startRuntime({ location }));

    location.status.set({ ...location.status.get(), isServiceEnabled: true });
    await waitMinutes(0.25);

    expect(location.updates.get()).not.toBeNull();
  });

  test('ends a drive on resume when no fixes have arrived', async () => {
    const app = await renderApp();
    await showFixes(app, createCar().drive(2));
    advanceClockTo(Date.now() + 6 * 60_000);

    await resumeApp();

    expect(listStatuses(app)).toEqual(['finished']);
  });

  test('ends a drive on the foreground timer when no fixes arrive', async () => {
    const app = await renderApp();
    await showFixes(app, createCar().drive(2));

    await waitMinutes(6);

    expect(listStatuses(app)).toEqual(['finished']);
  });

  test('splits the drive when the default vehicle changes', async () => {
    const app = await renderApp();
    await showFixes(app, createCar().drive(2));
    const firstVehicleId = listDrives(app)[0]!.vehicleId;

    app.services.database.execSync(`UPDATE vehicles SET isDefault = 0;
      INSERT INTO vehicles (id, name, isDefault, isArchived, createdAtMs) VALUES ('van', 'Van', 1, 0, 0)`);
    await runAndSettle(() => app.store.dispatch(recordsApi.util.invalidateTags(['Vehicle'])));

    expect(listDrives(app).map(({ vehicleId }) => vehicleId)).toEqual([firstVehicleId, 'van']);
  });

  test('translates both notifications when the language changes', async () => {
    const { store, services } = await renderApp();

    await runAndSettle(() => store.dispatch(updatePreferences({ language: 'tr' })));

    expect(services.location.updates.get()?.title).toBe('Takip açık');
    expect(services.notifications.ongoing.get()?.actions[1]).toEqual({ id: 'trip', label: 'Yolculuk' });
  });
});

describe('Start and Stop', () => {
  test('Start from Off selects Work', async () => {
    await renderApp();
    await press('Off', 'radio');

    await press('Start');

    expect(screen.getByRole('radio', { name: 'Work' })).toBeChecked();
  });

  test('Start without location opens the manual drive form', async () => {
    await renderApp(await startRuntime({ location: createFakeLocation({ access: 'denied' }) }));

    await press('Start');

    expect(await screen.findByLabelText('Distance')).toBeVisible();
  });

  test('Stop says that a drive under 0.1 mi was dropped', async () => {
    const app = await renderApp();
    await press('Start');
    await showFixes(app, createCar().drive(0.09));

    await press('Stop');

    expect(screen.getByText('That drive was under 0.1 mi, so it wasn’t saved.')).toBeVisible();
    expect(listDrives(app)).toEqual([]);
  });

  test('Stop on the Drives tab finishes an automatic drive', async () => {
    const app = await renderApp();
    await showFixes(app, createCar().drive(2));
    await openTab('Drives');

    await press('Stop');

    expect(listStatuses(app)).toEqual(['finished']);
  });

  test('a failed Start is reported', async () => {
    const app = await renderApp();
    jest.spyOn(app.services.database, 'runSync').mockImplementation(() => {
      throw new Error('disk full');
    });

    await press('Start');

    expect(screen.getByText(/Couldn’t update tracking/)).toBeVisible();
  });
});

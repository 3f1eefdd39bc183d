import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { vehicleApi } from '@/features/vehicles/vehicle-api';
import { updatePreferences } from '@/store/preferences-slice';
import { failNextDatabaseCall } from '@tests/support/database-faults';
import { pressButton } from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';
import { ErrorBoundary } from './ErrorBoundary';

const error = new Error('Test failure');

function throwError(): never {
  throw error;
}

test.each([
  [true, [error]],
  [false, []],
])(
  'with crash reporting set to %s, a failed background task reports %j',
  async (isCrashReportingEnabled, expectedErrors) => {
    const { runtime, store, services } = await startRuntime();
    store.dispatch(updatePreferences({ isCrashReportingEnabled }));

    await expect(runtime.runTask(throwError)).rejects.toBe(error);

    expect(services.crashReporter.capturedErrors).toEqual(expectedErrors);
  },
);

test('a rendering error is reported and replaced by a retry', async () => {
  const { crashReporter } = (await startRuntime()).services;
  const BrokenScreen = throwError;
  jest.spyOn(console, 'error').mockImplementation(() => {});

  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <BrokenScreen />
    </ErrorBoundary>,
  );

  expect(crashReporter.capturedErrors).toEqual([error]);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('a failed query is reported', async () => {
  const app = await startRuntime();
  failNextDatabaseCall(app, 'getAllSync');

  await app.store.dispatch(vehicleApi.endpoints.listVehicles.initiate());

  expect(app.services.crashReporter.capturedErrors).toEqual([new Error('disk I/O error')]);
});

test('the retry after a rendering error shows the screen again', async () => {
  const { crashReporter } = (await startRuntime()).services;
  const BrokenScreen = jest.fn<ReactNode, []>(throwError);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <BrokenScreen />
    </ErrorBoundary>,
  );
  BrokenScreen.mockReturnValue(<Text>Dashboard</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Dashboard')).toBeVisible();
});

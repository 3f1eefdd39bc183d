import { render, screen } from '@testing-library/react-native';
import { updatePreferences } from '@/store/preferences-slice';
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

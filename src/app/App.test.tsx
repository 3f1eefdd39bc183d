import { screen } from '@testing-library/react-native';
import { updatePreferences } from '@/store/preferences-slice';
import { createFakeServices } from '@dev/fakes/create-fake-services';
import { launchApp, press, renderApp, runAndSettle } from '@tests/support/render-app';
import type { TestRuntime } from '@tests/support/start-runtime';
import { createRuntime } from './runtime';

test('opens on a retry after the stored state could not be read', async () => {
  const services = await createFakeServices();
  jest.spyOn(services.stateStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await launchApp({ services, runtime: createRuntime(services) } as TestRuntime);

  await press('Try again');

  expect(screen.queryByText('Couldn’t open your data')).toBeNull();
});

test('says so when a setting cannot be stored', async () => {
  const { store, services } = await renderApp();
  jest.spyOn(services.stateStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await runAndSettle(() => store.dispatch(updatePreferences({ theme: 'dark' })));

  expect(screen.getByText('Couldn’t save. Free up some storage and try again.')).toBeVisible();
});

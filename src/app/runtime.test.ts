import { grantReaderConsent, setPlatformEnabled } from '@/features/offers/offer-settings-slice';
import { selectLanguage, updatePreferences } from '@/store/preferences-slice';
import { createFakeServices } from '@dev/fakes/create-fake-services';
import { startRuntime } from '@tests/support/start-runtime';
import { createRuntime } from './runtime';

const STORAGE_KEY = 'persist:state';

test("starts in the device's language", async () => {
  const { store } = await startRuntime({ getLanguageCodes: () => ['es'] });

  expect(selectLanguage(store.getState())).toBe('es');
});

test('stores a changed setting without waiting for a timer', async () => {
  const { store, services } = await startRuntime();
  store.dispatch(updatePreferences({ language: 'tr' }));

  const restartedApp = await startRuntime(services);

  expect(selectLanguage(restartedApp.store.getState())).toBe('tr');
});

test.each([
  ['invalid JSON', '{"preferences":', 'invalidSettings'],
  [
    'an invalid value',
    '{"preferences":"{\\"language\\":7}","_persist":"{\\"version\\":1}"}',
    'invalidSettings',
  ],
  ['a newer version', '{"_persist":"{\\"version\\":2}"}', 'newerVersion'],
])('does not overwrite stored state with %s', async (_description, storedJson, failure) => {
  const services = await createFakeServices();
  await services.stateStorage.setItem(STORAGE_KEY, storedJson);

  await expect(createRuntime(services).start()).rejects.toMatchObject({ failure });

  expect(await services.stateStorage.getItem(STORAGE_KEY)).toBe(storedJson);
});

test('reads the stored state on a retry after a failed read', async () => {
  const { store, services } = await startRuntime();
  store.dispatch(updatePreferences({ language: 'tr' }));
  jest.spyOn(services.stateStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const runtime = createRuntime(services);
  await expect(runtime.start()).rejects.toThrow('I/O error');

  const retriedStore = await runtime.start();

  expect(selectLanguage(retriedStore.getState())).toBe('tr');
});

test('enables no platform natively before consent', async () => {
  const { services } = await startRuntime();

  expect(services.offerReader!.enabledPlatforms.get()).toEqual([]);
});

test('passes the enabled platforms to the reader after consent', async () => {
  const { store, services } = await startRuntime();

  store.dispatch(grantReaderConsent());
  store.dispatch(setPlatformEnabled({ platform: 'uber', isEnabled: false }));

  expect(services.offerReader!.enabledPlatforms.get()).toEqual(['lyft', 'doordash', 'ubereats', 'grubhub']);
});

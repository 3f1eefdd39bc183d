import { respondWith, startLoopbackServer } from '@tests/support/loopback-server';
import { createDeviceEarlyAccessFlag } from './early-access-flag';

afterEach(() => void Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_EARLY_ACCESS_URL'));

test.each([true, false])('reads earlyAccess %s', async (earlyAccess) => {
  const { url } = await startLoopbackServer(respondWith(200, { earlyAccess, note: 'ignored' }));

  expect(await createDeviceEarlyAccessFlag(url).fetchIsEnabled()).toBe(earlyAccess);
});

test('requests the configured URL and adds nothing to it', async () => {
  const { url, requestUrls } = await startLoopbackServer(respondWith(200, { earlyAccess: true }));
  process.env.EXPO_PUBLIC_EARLY_ACCESS_URL = `${url}/flag.json`;

  await createDeviceEarlyAccessFlag().fetchIsEnabled();

  expect(requestUrls).toEqual(['/flag.json']);
});

test.each([
  ['an error status', 503, { earlyAccess: false }, { status: 503 }],
  ['a sign-in page', 200, '<html>Join this Wi-Fi network</html>', { name: 'SyntaxError' }],
  ['a missing field', 200, {}, { name: 'ZodError' }],
  ['a string value', 200, { earlyAccess: 'false' }, { name: 'ZodError' }],
])('rejects %s', async (_description, status, body, expectedError) => {
  const { url } = await startLoopbackServer(respondWith(status, body));

  await expect(createDeviceEarlyAccessFlag(url).fetchIsEnabled()).rejects.toMatchObject(expectedError);
});

test('rejects after 10 seconds without a response', async () => {
  const { url, firstRequest } = await startLoopbackServer(() => {});
  const request = createDeviceEarlyAccessFlag(url).fetchIsEnabled();
  await firstRequest;

  jest.advanceTimersByTime(10_000);

  await expect(request).rejects.toMatchObject({ name: 'AbortError' });
});

test('is off and makes no request without a URL', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  expect(await createDeviceEarlyAccessFlag().fetchIsEnabled()).toBe(false);
  expect(fetchSpy).not.toHaveBeenCalled();
});

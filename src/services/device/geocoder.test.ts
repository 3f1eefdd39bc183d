import { respondWith, startLoopbackServer } from '@tests/support/loopback-server';
import { createDeviceGeocoder } from './geocoder';

const AUSTIN_ADDRESS = {
  house_number: '418',
  road: 'Tindle Road',
  neighbourhood: 'Downtown',
  city: 'Austin',
  county: 'Travis County',
  state: 'Texas',
  'ISO3166-2-lvl4': 'US-TX',
  postcode: '78701',
  country: 'United States',
};

async function requestAddress(status, body) {
  const server = await startLoopbackServer(respondWith(status, body));
  return createDeviceGeocoder(server.url).reverse(30.2672, -97.7431, 'en');
}

test.each(['/nominatim', '/nominatim/'])('sends only the coordinates and language to %s', async (path) => {
  const server = await startLoopbackServer(respondWith(200, { address: AUSTIN_ADDRESS }));

  await createDeviceGeocoder(server.url + path).reverse(30.26721234, -97.7431, 'tr');

  expect(server.requestUrls).toEqual([
    '/nominatim/reverse?lat=30.26721&lon=-97.74310&format=jsonv2&accept-language=tr',
  ]);
});

test.each([
  ['418 Tindle Road, Austin, TX', AUSTIN_ADDRESS],
  ['Tindle Road, Wimberley, Texas', { road: 'Tindle Road', village: 'Wimberley', state: 'Texas' }],
  ['Hays County, TX', { house_number: '7', county: 'Hays County', 'ISO3166-2-lvl4': 'US-TX' }],
  ['Windsor, Ontario', { town: 'Windsor', state: 'Ontario', 'ISO3166-2-lvl4': 'CA-ON' }],
])('returns %s', async (expectedAddress, address) => {
  expect(await requestAddress(200, { display_name: 'Unused', address })).toBe(expectedAddress);
});

test.each([{ error: 'Unable to geocode' }, { address: { country: 'United States' } }])(
  'returns null for %j',
  async (body) => {
    expect(await requestAddress(200, body)).toBeNull();
  },
);

test.each([429, 500])('rejects status %d', async (status) => {
  await expect(requestAddress(status, { error: 'Try later' })).rejects.toMatchObject({ status });
});

test('rejects invalid JSON', async () => {
  await expect(requestAddress(200, '<html>Sign in to Wi-Fi')).rejects.toMatchObject({ name: 'SyntaxError' });
});

test('rejects JSON that is not a Nominatim response', async () => {
  await expect(requestAddress(200, { status: 'ok' })).rejects.toMatchObject({ name: 'ZodError' });
});

test('times out after 10 seconds', async () => {
  const server = await startLoopbackServer(() => {});
  const startMs = Date.now();
  const result = createDeviceGeocoder(server.url).reverse(30.2672, -97.7431, 'en');
  await server.firstRequest;

  jest.advanceTimersToNextTimer();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(Date.now() - startMs).toBe(10_000);
});

test('does not exist in a build with no URL', () => {
  expect(createDeviceGeocoder('')).toBeNull();
});

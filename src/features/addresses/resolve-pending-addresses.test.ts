import { deleteDrive, getDrive } from '@/features/drives/drive-repository';
import { HttpStatusError } from '@/services/fetch-json';
import { updatePreferences } from '@/store/preferences-slice';
import { failNextDatabaseCall } from '@tests/support/database-faults';
import { storePendingDrive } from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import { resolvePendingAddresses } from './resolve-pending-addresses';

const ONLY_END_PENDING = { startAddress: 'Home' };

async function startQueue(driveOverrides = {}) {
  const app = await startRuntime();
  storePendingDrive(app, driveOverrides);
  const reverse = jest
    .spyOn(app.services.geocoder, 'reverse')
    .mockImplementation(async (lat) => `${lat} Main St`);
  return { app, database: app.services.database, reverse };
}

function runQueue(app) {
  return app.store.dispatch(resolvePendingAddresses());
}

/** Runs the queue once a second, and returns the seconds at which it made a request. */
async function getRequestSeconds({ app, reverse }, durationSeconds) {
  const requestSeconds = [];
  for (let second = 0; second < durationSeconds; second += 1) {
    reverse.mockClear();
    await runQueue(app);
    requestSeconds.push(...reverse.mock.calls.map(() => second));
    jest.advanceTimersByTime(1000);
  }
  return requestSeconds;
}

test('saves the address of each endpoint', async () => {
  const { app, database } = await startQueue();

  await runQueue(app);

  expect(getDrive(database, 'drive')).toMatchObject({
    startAddress: '30 Main St',
    endAddress: '31 Main St',
    status: 'finished',
  });
});

test('asks for the address in the app’s language', async () => {
  const { app, reverse } = await startQueue(ONLY_END_PENDING);
  app.store.dispatch(updatePreferences({ language: 'es' }));

  await runQueue(app);

  expect(reverse.mock.calls).toEqual([[31, -97, 'es']]);
});

test.each([
  ['the end of a recording drive', { status: 'recording', endAtMs: null }],
  ['an endpoint with no coordinates', { endLat: null, endLon: null }],
  ['an endpoint with an address', { endAddress: 'Airport' }],
])('does not look up %s', async (_description, overrides) => {
  const { app, reverse } = await startQueue({ ...ONLY_END_PENDING, ...overrides });

  await runQueue(app);

  expect(reverse).not.toHaveBeenCalled();
});

test('leaves endpoints pending in a build with no geocoder', async () => {
  const app = await startRuntime({ geocoder: null });
  storePendingDrive(app);

  await runQueue(app);

  expect(getDrive(app.services.database, 'drive').endAddress).toBeNull();
});

test('saves the coordinates as the address when there is no result', async () => {
  const { app, database, reverse } = await startQueue();
  reverse.mockResolvedValue(null);

  await runQueue(app);

  expect(getDrive(database, 'drive').endAddress).toBe('31.0000, -97.0000');
});

test('looks up the newest drive first', async () => {
  const { app, reverse } = await startQueue();
  storePendingDrive(app, { ...ONLY_END_PENDING, id: 'newer', startAtMs: Date.now(), endLat: 40 });

  await runQueue(app);

  expect(reverse.mock.calls[0][0]).toBe(40);
});

describe('during a lookup', () => {
  test('a typed address is kept', async () => {
    const { app, database } = await startQueue(ONLY_END_PENDING);

    const run = runQueue(app);
    storePendingDrive(app, { ...ONLY_END_PENDING, endAddress: 'Airport' });
    await run;

    expect(getDrive(database, 'drive').endAddress).toBe('Airport');
  });

  test('changed coordinates get their own address', async () => {
    const { app, database } = await startQueue(ONLY_END_PENDING);

    const run = runQueue(app);
    storePendingDrive(app, { ...ONLY_END_PENDING, endLat: 32 });
    await run;

    expect(getDrive(database, 'drive').endAddress).toBe('32 Main St');
  });

  test('a deleted drive stays deleted', async () => {
    const { app, database } = await startQueue();

    const run = runQueue(app);
    deleteDrive(database, 'drive');
    await run;

    expect(getDrive(database, 'drive')).toBeNull();
  });

  test('a second run makes no request', async () => {
    const { app, reverse } = await startQueue();
    reverse.mockReturnValue(new Promise(() => {}));

    void runQueue(app);
    await runQueue(app);

    expect(reverse).toHaveBeenCalledTimes(1);
  });
});

describe('after a failure', () => {
  test('a server error doubles the delay up to an hour', async () => {
    const queue = await startQueue(ONLY_END_PENDING);
    queue.reverse.mockRejectedValue(new HttpStatusError(500));

    expect(await getRequestSeconds(queue, 9000)).toEqual([
      0, 10, 30, 70, 150, 310, 630, 1270, 2550, 5110, 8710,
    ]);
  });

  test('a network error is retried at least every 30 seconds', async () => {
    const queue = await startQueue(ONLY_END_PENDING);
    queue.reverse.mockRejectedValue(new TypeError('Network request failed'));

    expect(await getRequestSeconds(queue, 121)).toEqual([0, 10, 30, 60, 90, 120]);
  });

  test('a failing server gets one request in 10 seconds, however many endpoints are pending', async () => {
    const queue = await startQueue();
    for (let index = 0; index < 20; index += 1) storePendingDrive(queue.app, { id: `drive-${index}` });
    queue.reverse.mockRejectedValue(new HttpStatusError(429));

    expect(await getRequestSeconds(queue, 31)).toEqual([0, 10, 20, 30]);
  });

  test('an endpoint that always fails does not block the others', async () => {
    const { app, database, reverse } = await startQueue();
    storePendingDrive(app, { ...ONLY_END_PENDING, id: 'failing', startAtMs: Date.now(), endLat: 40 });
    reverse.mockImplementation(async (lat) =>
      lat === 40 ? Promise.reject(new HttpStatusError(500)) : 'Found',
    );
    await runQueue(app);

    jest.advanceTimersByTime(10_000);
    await runQueue(app);

    expect(getDrive(database, 'drive')).toMatchObject({ startAddress: 'Found', endAddress: 'Found' });
  });

  test('the backoff survives a restart', async () => {
    const queue = await startQueue(ONLY_END_PENDING);
    queue.reverse.mockRejectedValue(new HttpStatusError(500));
    await getRequestSeconds(queue, 31);

    const app = await startRuntime(queue.app.services);

    expect(await getRequestSeconds({ ...queue, app }, 60)).toEqual([39]);
  });

  test('setting the clock back does not postpone the retry', async () => {
    const { app, database, reverse } = await startQueue(ONLY_END_PENDING);
    reverse.mockRejectedValueOnce(new HttpStatusError(500));
    await runQueue(app);

    jest.setSystemTime(new Date(2026, 0, 10));
    await runQueue(app);

    expect(getDrive(database, 'drive').endAddress).toBe('31 Main St');
  });

  test('deleting the drive deletes its backoff state', async () => {
    const { app, database, reverse } = await startQueue();
    reverse.mockRejectedValue(new HttpStatusError(500));
    await runQueue(app);

    deleteDrive(database, 'drive');

    expect(database.getAllSync('SELECT * FROM addressFailures', [])).toEqual([]);
  });
});

test('starts no lookup that could exceed a background task’s time limit', async () => {
  const { app, reverse } = await startQueue();
  reverse.mockImplementation(async () => {
    jest.advanceTimersByTime(5000);
    return 'Found';
  });

  await runQueue(app);

  expect(reverse).toHaveBeenCalledTimes(1);
});

test('makes at most 10 requests in a run', async () => {
  const { app, reverse } = await startQueue();
  for (let index = 0; index < 20; index += 1) storePendingDrive(app, { id: `drive-${index}` });

  await runQueue(app);

  expect(reverse).toHaveBeenCalledTimes(10);
});

test('recovers from a database error without rejecting', async () => {
  const { app, database } = await startQueue();
  failNextDatabaseCall(app, 'getFirstSync');
  await runQueue(app);

  await runQueue(app);

  expect(getDrive(database, 'drive').endAddress).toBe('31 Main St');
});

test('reads the queue through indexes, with no table scan or sort', async () => {
  const { app, database } = await startQueue();
  const getFirstSync = jest.spyOn(database, 'getFirstSync');
  await runQueue(app);

  const planSteps = getFirstSync.mock.calls.flatMap(([sql, parameters]) =>
    database.getAllSync(`EXPLAIN QUERY PLAN ${sql}`, parameters).map((step) => step.detail),
  );

  expect(new Set(planSteps.filter((step) => /SCAN|TEMP|MATERIALIZE|AUTOMATIC/.test(step)))).toEqual(
    new Set([
      'SCAN drives USING INDEX drivesWithPendingStart',
      'SCAN drives USING INDEX drivesWithPendingEnd',
    ]),
  );
});

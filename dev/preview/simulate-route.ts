import type { Runtime } from '@/app/runtime';
import { recordLocationBatch } from '@/features/tracking/record-location-batch';
import { checkDriveTimeout } from '@/features/tracking/tracking-commands';
import type { LocationFix } from '@/services/location';
import type { FakeLocationService } from '../fakes/fake-location';
import { createObservable } from '../fakes/observable';
import { createSimulatedCar, splitIntoBatches, type SimulatedCar } from '../samples/simulated-car';
import { logFailure } from './faults';
import { persistObservable } from './persist-observable';
import { advanceClockTo } from './preview-clock';

const INACCURATE_RADIUS_M = 1000;

export const GPS_SIGNALS = ['good', 'weak', 'none'] as const;
export const gpsSignal = createObservable<(typeof GPS_SIGNALS)[number]>('good');

const carLat = persistObservable(
  'carLat',
  createObservable(createSimulatedCar({ timestampMs: 0 }).getFix().lat),
);

export type Route = (car: SimulatedCar) => LocationFix[];

/** Moves the car and the clock along `route`. Fixes arrive only while the fake phone would deliver them. */
export async function simulateRoute(
  runtime: Runtime,
  location: FakeLocationService,
  route: Route,
): Promise<void> {
  const { isPrecise, isServiceEnabled } = location.status.get();
  const isDelivering = location.updates.get() !== null && isServiceEnabled && gpsSignal.get() !== 'none';
  const isAccurate = isPrecise && gpsSignal.get() === 'good';
  const car = createSimulatedCar({
    timestampMs: Date.now(),
    lat: carLat.get(),
    ...(!isAccurate && { accuracyM: INACCURATE_RADIUS_M }),
  });
  const fixes = route(car);
  carLat.set(car.getFix().lat);

  for (const batch of isDelivering ? splitIntoBatches(fixes) : []) {
    advanceClockTo(batch.at(-1)!.timestampMs);
    await runtime.runTask(recordLocationBatch(batch)).catch(logFailure);
  }
  advanceClockTo(car.getFix().timestampMs);
  await runtime.runTask(checkDriveTimeout()).catch(logFailure);
}

import { createObservable } from '../fakes/observable';
import { persistObservable } from './persist-observable';

const offsetMs = persistObservable('clockOffsetMs', createObservable(0));
const getRealNowMs = Date.now;

// A simulated drive takes no real time, so the app's clock skips ahead to the drive's end.
Date.now = () => getRealNowMs() + offsetMs.get();

export function advanceClockTo(timestampMs: number): void {
  offsetMs.set(offsetMs.get() + Math.max(0, timestampMs - Date.now()));
}

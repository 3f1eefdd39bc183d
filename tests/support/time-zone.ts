import { runInThisContext } from 'node:vm';

/** A test's `process` is a copy, and only the real one's TZ affects `Date`. */
const { env } = runInThisContext('process');
const defaultTimeZone = env.TZ;

afterEach(() => setTimeZone(defaultTimeZone));

/** Changes the device's time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

import * as fc from 'fast-check';
import { getJanuaryMs } from '@tests/support/drive-records';
import { createBlankDrive, type Drive } from './drive';
import { hasMilesOnBothSides, measureRouteProgress, splitDrive, type DriveSplit } from './split-drive';

const START_MS = getJanuaryMs(9, 23, 50);
const getTimeMs = (minutes: number) => START_MS + minutes * 60_000;

const DRIVE: Drive = {
  ...createBlankDrive('original', 'car', START_MS),
  endAtMs: getTimeMs(20),
  distanceMiles: 8,
  startLat: 30,
  startLon: -97,
  endLat: 30.1,
  endLon: -97,
};

/** A quarter of the way in the first half of the time. */
const POINTS = [
  { timestampMs: getTimeMs(0), lat: 30, lon: -97 },
  { timestampMs: getTimeMs(10), lat: 30.025, lon: -97 },
  { timestampMs: getTimeMs(20), lat: 30.1, lon: -97 },
];

const SPLIT: DriveSplit = {
  splitAtMs: getTimeMs(15),
  firstMiles: 3,
  location: null,
  firstCategory: 'pickup',
  secondCategory: 'trip',
  secondId: 'second',
};

test('measures progress along the points rather than by time', () => {
  expect(measureRouteProgress(DRIVE, POINTS, getTimeMs(10))?.miles).toBe(2);
});

test('interpolates between two points', () => {
  expect(measureRouteProgress(DRIVE, POINTS, getTimeMs(15))).toEqual({
    miles: 5,
    location: { lat: expect.closeTo(30.0625, 6), lon: -97 },
  });
});

test.each([
  ['are missing', []],
  ['were pruned partway through the drive', POINTS.slice(1)],
  ['stop before the end of the drive', POINTS.slice(0, -1)],
])('has no progress when the points %s', (_description, points) => {
  expect(measureRouteProgress(DRIVE, points, getTimeMs(15))).toBeNull();
});

test('dates a second part that starts after midnight on the next day', () => {
  expect(splitDrive(DRIVE, SPLIT).map((part) => part.localDate)).toEqual(['2027-01-09', '2027-01-10']);
});

test('keeps the outer addresses and leaves the middle one to be looked up', () => {
  const drive = { ...DRIVE, startAddress: '18 Ansel Ct', endAddress: '610 Verro St' };

  expect(splitDrive(drive, { ...SPLIT, location: { lat: 30.05, lon: -97 } })).toMatchObject([
    { startAddress: '18 Ansel Ct', endAddress: null, endLat: 30.05 },
    { startAddress: null, startLat: 30.05, endAddress: '610 Verro St' },
  ]);
});

test.each([{ splitAtMs: getTimeMs(0) }, { splitAtMs: getTimeMs(20) }, { firstMiles: 0 }, { firstMiles: 8 }])(
  'rejects a split with an empty part: %o',
  (overrides) => {
    expect(() => splitDrive(DRIVE, { ...SPLIT, ...overrides })).toThrow(RangeError);
  },
);

test('the parts of any route sum to the original distance', () => {
  const property = fc.property(
    fc.array(fc.double({ min: 29.9, max: 30.2, noNaN: true }), { minLength: 19, maxLength: 19 }),
    fc.double({ min: 0.5, max: 1000, noNaN: true }),
    fc.integer({ min: getTimeMs(0) + 1, max: getTimeMs(20) - 1 }),
    (latitudes, distanceMiles, splitAtMs) => {
      const drive = { ...DRIVE, distanceMiles };
      const points = [30, ...latitudes, 30.1].map((lat, index) => ({
        timestampMs: getTimeMs(index),
        lat,
        lon: -97,
      }));
      const { miles, location } = measureRouteProgress(drive, points, splitAtMs)!;
      fc.pre(hasMilesOnBothSides(drive, miles));

      const [first, second] = splitDrive(drive, { ...SPLIT, splitAtMs, firstMiles: miles, location });

      expect(first.distanceMiles + second.distanceMiles).toBeCloseTo(distanceMiles, 10);
    },
  );
  fc.assert(property, { seed: 2027 });
});

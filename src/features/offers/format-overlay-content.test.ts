import * as fc from 'fast-check';
import { createFormatter } from '@/i18n/formatter';
import { buildReading } from '@tests/support/offer-readings';
import { createOffer } from './create-offer';
import { evaluateOffer } from './evaluate-offer';
import { formatDistanceRate } from './format-offer';
import { formatOverlayContent } from './format-overlay-content';
import { DEFAULT_CRITERIA } from './offer-settings-slice';

const englishFormatter = createFormatter('en', 'mi');

function formatReading(reading, criteria = {}, formatter = englishFormatter) {
  return formatOverlayContent(
    createOffer('id', buildReading(reading), { ...DEFAULT_CRITERIA, ...criteria }),
    formatter,
  );
}

test('formats every line of the overlay', () => {
  expect(formatReading({})).toEqual({
    offerId: 'id',
    verdict: 'accept',
    title: 'Accept',
    payout: '$12.00',
    distanceRate: '$1.50',
    distanceRateUnit: '/mi',
    hourlyRate: '$36',
    hourlyRateUnit: '/hr',
    summary: 'DoorDash · 8 mi · 20 min',
    afterCosts: '$9.60 after costs',
    accessibilityLabel: 'Accept, $12.00, $1.50 per mile, $36 per hour',
  });
});

test('does not round a per-mile rate up to a threshold that it misses', () => {
  expect(formatReading({ payoutCents: 996, miles: 10 }).distanceRate).toBe('$0.99');
});

test('does not round an hourly rate up to a threshold that it misses', () => {
  expect(formatReading({ payoutCents: 995, minutes: 30 }).hourlyRate).toBe('$19');
});

test('shows the hourly rate to the cent when its threshold has cents', () => {
  expect(formatReading({ payoutCents: 1130, minutes: 30 }, { minPerHourCents: 2250 }).hourlyRate).toBe(
    '$22.60',
  );
});

test('marks a deadline as an estimate', () => {
  expect(formatReading({ isTimeEstimated: true })).toMatchObject({
    hourlyRate: '~$36',
    summary: 'DoorDash · 8 mi · ~20 min',
  });
});

test('labels an add-on', () => {
  expect(formatReading({ isAddOn: true })).toMatchObject({
    payout: '+$12.00',
    summary: 'DoorDash · Add-on · 8 mi · 20 min',
  });
});

test('shows the one rate of an offer with no time', () => {
  expect(formatReading({ minutes: null })).toMatchObject({
    title: 'Incomplete',
    distanceRate: '$1.50',
    hourlyRate: '—',
  });
});

test('shows no amount for hourly pay', () => {
  expect(formatReading({ payoutCents: null })).toMatchObject({
    payout: '—',
    distanceRate: '—',
    afterCosts: '',
  });
});

test("uses the driver's language and unit", () => {
  expect(formatReading({}, {}, createFormatter('tr', 'km'))).toMatchObject({
    title: 'Kabul et',
    distanceRate: '$0,93',
    distanceRateUnit: '/km',
    summary: 'DoorDash · 12,87 km · 20 dk',
  });
});

test.each(['mi', 'km'] as const)(
  'a rate per %s displays at or above its threshold only if it meets it',
  (unit) => {
    const formatter = createFormatter('en', unit);
    const inputs = fc.tuple(
      fc.integer({ min: 10, max: 300 }),
      fc.integer({ min: 20, max: 300 }),
      fc.integer({ min: -9, max: 9 }),
    );
    fc.assert(
      fc.property(inputs, ([tenthsOfMile, minPerMileCents, offsetCents]) => {
        const miles = tenthsOfMile / 10;
        const reading = buildReading({
          miles,
          payoutCents: Math.round(miles * minPerMileCents) + offsetCents,
        });
        const offer = createOffer('id', reading, { ...DEFAULT_CRITERIA, minPerMileCents });
        const { perMile } = evaluateOffer(offer, offer);
        const { amount, threshold } = formatDistanceRate(perMile, offer, formatter);
        expect(Number(amount.slice(1)) >= Number(threshold.slice(1))).toBe(perMile!.isMet);
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);

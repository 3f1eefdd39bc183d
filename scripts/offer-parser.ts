import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runKotlin } from './kotlin';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../modules/offer-reader/fixtures');

export type OfferScreen = {
  packageName: string;
  /** The phone's time of day as `HH:mm`. */
  localTime: string;
  texts: string[];
};

export type ParsedOffer = {
  platform: 'uber' | 'ubereats' | 'lyft' | 'doordash' | 'grubhub';
  payoutCents: number | null;
  miles: number | null;
  minutes: number | null;
  isTimeEstimated: boolean;
  isAddOn: boolean;
};

/** A reading as fixtures and replay output state it, with `payout` in dollars. */
export type ReplayReading = Pick<ParsedOffer, 'platform' | 'miles' | 'minutes'> & {
  payout: number | null;
};

export type OfferFixture = OfferScreen & {
  id: string;
  description: string;
  expected: ReplayReading | null;
};

function parseMinuteOfDay(localTime: string): number {
  const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(localTime);
  if (!match) throw new RangeError(`localTime ${localTime} is not in HH:mm format`);
  return Number(match[1]) * 60 + Number(match[2]);
}

/** Writes one line of comma-separated Base64 fields per screen, because the JVM tools have no JSON parser. */
export function encodeScreens(screens: OfferScreen[]): string {
  return screens
    .map(({ packageName, localTime, texts }) =>
      [packageName, String(parseMinuteOfDay(localTime)), ...texts]
        .map((field) => Buffer.from(field).toString('base64'))
        .join(','),
    )
    .join('\n');
}

/** Parses `screens` with the Kotlin parser, in one JVM run. A screen that is not an offer gives null. */
export function parseOfferScreens(screens: OfferScreen[]): (ParsedOffer | null)[] {
  return JSON.parse(runKotlin('app.worthmile.offerreader.tools.ReplayKt', encodeScreens(screens)));
}

export function toReplayReading(offer: ParsedOffer | null): ReplayReading | null {
  if (!offer) return null;
  const { platform, payoutCents, miles, minutes } = offer;
  return { platform, payout: payoutCents === null ? null : payoutCents / 100, miles, minutes };
}

export function readOfferFixtures(): OfferFixture[] {
  return readdirSync(FIXTURE_DIRECTORY)
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8')));
}

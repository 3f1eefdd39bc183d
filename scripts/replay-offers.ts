// Reads a JSON array of {id, packageName, localTime, texts} and prints one {id, reading} line per entry.
import { readFileSync } from 'node:fs';

import { type OfferScreen, parseOfferScreens, toReplayReading } from './offer-parser';

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: npm run replay:offers -- FILE');
  process.exit(2);
}

const screens: (OfferScreen & { id: string })[] = JSON.parse(readFileSync(filePath, 'utf8'));
const offers = parseOfferScreens(screens);
screens.forEach(({ id }, index) => {
  console.log(JSON.stringify({ id, reading: toReplayReading(offers[index] ?? null) }));
});

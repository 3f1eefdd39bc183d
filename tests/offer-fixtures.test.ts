import { parseOfferScreens, readOfferFixtures, toReplayReading } from '../scripts/offer-parser';

const fixtures = readOfferFixtures();
const offers = parseOfferScreens(fixtures);

test.each(fixtures.map((fixture, index) => ({ ...fixture, offer: offers[index] ?? null })))(
  'reads $id: $description',
  ({ offer, expected }) => {
    expect(toReplayReading(offer)).toEqual(expected);
  },
);

import { getOfferPage } from '@/features/offers/offer-repository';
import { sendReading } from '@tests/support/offer-readings';
import { startReaderRuntime } from '@tests/support/start-runtime';
import { parseOfferScreens } from '../scripts/offer-parser';

function buildDoorDashFrame(countdown: string) {
  const texts = [
    'Decline',
    '$9.35  Guaranteed (incl. tips)',
    '4.1 mi',
    'Deliver by 12:39 PM',
    'Pickup',
    'Copper Finch Deli',
    'Customer dropoff',
    'Accept',
    countdown,
  ];
  return { packageName: 'com.doordash.driverapp', localTime: '12:14', texts };
}

test('screen text goes through the Kotlin parser and the task to one stored offer and its overlay', async () => {
  const app = await startReaderRuntime();

  for (const reading of parseOfferScreens(['43', '42', '41'].map(buildDoorDashFrame))) {
    await sendReading(app, reading!);
    jest.advanceTimersByTime(1000);
  }

  expect(getOfferPage(app.services.database, null, null).records).toMatchObject([
    {
      platform: 'doordash',
      payoutCents: 935,
      miles: 4.1,
      minutes: 25,
      isTimeEstimated: true,
      verdict: 'accept',
    },
  ]);
  expect(app.services.offerReader!.overlay.get()).toMatchObject({
    title: 'Accept',
    payout: '$9.35',
    distanceRate: '$2.28',
    hourlyRate: '~$22',
    summary: 'DoorDash · 4.1 mi · ~25 min',
    afterCosts: '$8.12 after costs',
  });
}, 300_000);

import { openTab, pressButton, typeText } from './render-app';

export async function checkOffer(payout: string, miles: string, minutes: string) {
  await openTab('Offers');
  await pressButton('Check an offer');
  await typeText('Payout', payout);
  await typeText('Miles', miles);
  await typeText('Minutes', minutes);
}

import { openTab, press, typeText } from './render-app';

export async function checkOffer(payout: string, miles: string, minutes: string) {
  await openTab('Offers');
  await press('Check an offer');
  await typeText('Payout', payout);
  await typeText('Miles', miles);
  await typeText('Minutes', minutes);
}

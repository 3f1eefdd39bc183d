import { sendReading } from './offer-readings';
import { openTab, pressButton, renderApp, runAndSettle, typeText } from './render-app';
import { startReaderRuntime } from './start-runtime';

export async function checkOffer(payout: string, miles: string, minutes: string) {
  await openTab('Offers');
  await pressButton('Check an offer');
  await typeText('Payout', payout);
  await typeText('Miles', miles);
  await typeText('Minutes', minutes);
}

/** Opens the Offers tab, then sends a $12 DoorDash reading. */
export async function renderOneOffer() {
  const app = await renderApp(await startReaderRuntime());
  await openTab('Offers');
  await runAndSettle(() => sendReading(app));
  return app;
}

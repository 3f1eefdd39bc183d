import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/app/App';
import { createRuntime } from '@/app/runtime';
import { recordOfferReading } from '@/features/offers/record-offer-reading';
import { registerTrackingTasks } from '@/features/tracking/register-tracking-tasks';
import { createDeviceServices } from '@/services/device/create-device-services';
import { OFFER_READING_TASK_KEY, type OfferReading } from '@/services/offer-reader';

const runtime = createRuntime(createDeviceServices());

// Tasks are registered at module scope, because the system can start them with no screen.
AppRegistry.registerHeadlessTask(
  OFFER_READING_TASK_KEY,
  () => (reading: OfferReading) => runtime.runTask(recordOfferReading(reading)),
);
registerTrackingTasks(runtime.runTask);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));

import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { openDatabaseSync } from 'expo-sqlite';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import type { Database } from '@/database/database';
import type { OfferReader } from '../offer-reader';
import type { Services } from '../services';
import { createDeviceBilling } from './billing';
import { createDeviceConnectivity } from './connectivity';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { deviceDialogs } from './dialogs';
import { createDeviceEarlyAccessFlag } from './early-access-flag';
import { createDeviceFiles } from './files';
import { createDeviceGeocoder } from './geocoder';
import { createDeviceLocation } from './location';
import { createDeviceNotifications } from './notifications';
import { createDevicePdf } from './pdf';
import { createDeviceSharing } from './sharing';

export function createDeviceServices(): Services {
  let database: Database | undefined;
  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    // Opened on first use, so that a failure reaches the start-up error screen and can be retried.
    get database() {
      return (database ??= openDatabaseSync('worthmile.db'));
    },
    stateStorage: AsyncStorage,
    offerReader: requireOptionalNativeModule<OfferReader>('OfferReader'),
    location: createDeviceLocation(),
    notifications: createDeviceNotifications(),
    geocoder: createDeviceGeocoder(),
    connectivity: createDeviceConnectivity(),
    billing: createDeviceBilling(),
    earlyAccessFlag: createDeviceEarlyAccessFlag(),
    pdf: createDevicePdf(),
    files: createDeviceFiles(),
    sharing: createDeviceSharing(),
    DateTimeInput: DeviceDateTimeInput,
    dialogs: deviceDialogs,
    haptics: { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) },
    screenReader: {
      announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    },
    // No crash reporting vendor is used, so nothing is sent.
    crashReporter: { capture() {}, setEnabled() {} },
    setSystemTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    createId: randomUUID,
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  };
}

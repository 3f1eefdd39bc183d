import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { openDatabaseSync } from 'expo-sqlite';
import type { OfferReader } from '../offer-reader';
import type { Services } from '../services';
import { deviceDialogs } from './dialogs';

export function createDeviceServices(): Services {
  return {
    database: openDatabaseSync('worthmile.db'),
    stateStorage: AsyncStorage,
    offerReader: requireOptionalNativeModule<OfferReader>('OfferReader'),
    dialogs: deviceDialogs,
    haptics: { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) },
    createId: randomUUID,
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  };
}

import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing } from '../billing';
import { createAppStoreBilling } from './billing-stores/app-store-billing';
import { createPlayBilling } from './billing-stores/play-billing';
import type { StoreConfig } from './billing-stores/store-config';

const DEVELOPMENT_PRODUCT_ID = 'premium';

export function createDeviceBilling(): Billing {
  const config: StoreConfig = {
    productId: process.env.EXPO_PUBLIC_PRODUCT_ID || DEVELOPMENT_PRODUCT_ID,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
  };
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule('StoreKitBilling'), config)
    : createPlayBilling(requireNativeModule('PlayBilling'), config);
}

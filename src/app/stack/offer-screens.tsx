import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { CheckOfferScreen } from '@/features/offers/screens/CheckOfferScreen';
import { OfferDetailScreen } from '@/features/offers/screens/OfferDetailScreen';
import { OfferReaderScreen } from '@/features/offers/screens/OfferReaderScreen';
import { OfferSettingsScreen } from '@/features/offers/screens/OfferSettingsScreen';
import { ReaderConsentScreen } from '@/features/offers/screens/ReaderConsentScreen';
import type { RootStack } from '../routes';

export type OfferParamList = {
  CheckOffer: undefined;
  OfferDetail: { offerId: string };
  OfferSettings: undefined;
  OfferReader: undefined;
  ReaderConsent: undefined;
};

export function renderOfferScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="CheckOffer"
        component={CheckOfferScreen}
        options={{ title: t('offers.check.title') }}
      />
      <Stack.Screen
        name="OfferDetail"
        component={OfferDetailScreen}
        options={{ title: t('offers.detail.title') }}
      />
      <Stack.Screen
        name="OfferSettings"
        component={OfferSettingsScreen}
        options={{ title: t('offers.settings.title') }}
      />
      <Stack.Screen name="OfferReader" component={OfferReaderScreen} options={{ title: t('reader.title') }} />
      <Stack.Screen
        name="ReaderConsent"
        component={ReaderConsentScreen}
        options={{ title: t('reader.title') }}
      />
    </>
  );
}

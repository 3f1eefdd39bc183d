import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Offers: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CheckOffer: undefined;
  OfferDetail: { offerId: string };
  OfferSettings: undefined;
  OfferReader: undefined;
  ReaderConsent: undefined;
};

// Types `useNavigation` in every feature, with no import from the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

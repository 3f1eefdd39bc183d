import type { NavigatorScreenParams } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { DeductionParamList } from './stack/deduction-screens';
import type { DriveParamList } from './stack/drive-screens';
import type { MoneyParamList } from './stack/money-screens';
import type { OfferParamList } from './stack/offer-screens';
import type { ReportParamList } from './stack/report-screens';
import type { SettingsParamList } from './stack/settings-screens';
import type { SubscriptionParamList } from './stack/subscription-screens';
import type { TrackingParamList } from './stack/tracking-screens';

export type TabParamList = {
  Dashboard: undefined;
  Drives: undefined;
  Offers: undefined;
  Expenses: { date: string } | undefined;
  Profit: undefined;
};

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & OfferParamList &
  DriveParamList &
  TrackingParamList &
  DeductionParamList &
  MoneyParamList &
  SubscriptionParamList &
  ReportParamList &
  SettingsParamList;

export type RootStack = ReturnType<typeof createNativeStackNavigator<RootStackParamList>>;

// Types `useNavigation` in every feature, with no import from the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

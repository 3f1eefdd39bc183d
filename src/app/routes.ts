import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DriveFormParams } from '@/features/drives/screens/DriveFormScreen';
import type { EarningFormParams } from '@/features/earnings/screens/EarningFormScreen';
import type { ExpenseFormParams } from '@/features/expenses/screens/ExpenseFormScreen';
import type { IncompleteDriveFilter } from '@/features/reports/report-repository';
import type { MonthParams } from '@/hooks/use-selected-month';

export type TabParamList = {
  Dashboard: undefined;
  Drives: undefined;
  Offers: undefined;
  Expenses: MonthParams;
  Profit: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  CheckOffer: undefined;
  OfferDetail: { offerId: string };
  OfferSettings: undefined;
  OfferReader: undefined;
  ReaderConsent: undefined;

  DriveDetail: { driveId: string };
  DriveForm: DriveFormParams | undefined;
  SplitDrive: { driveId: string };
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId: string } | undefined;
  ReadingForm: { vehicleId: string; readingId?: string };

  TrackingSettings: undefined;

  DeductionRates: undefined;
  YearRates: { year: string };

  Earnings: MonthParams;
  EarningForm: EarningFormParams;
  ExpenseForm: ExpenseFormParams;

  Paywall: undefined;

  Reports: undefined;
  IncompleteDrives: IncompleteDriveFilter;

  Settings: undefined;
  Privacy: undefined;
  Backup: undefined;
  DeleteData: undefined;
};

// Types `useNavigation` in every feature, with no import from the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

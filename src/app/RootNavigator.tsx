import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { DeleteDataScreen } from '@/features/backup/screens/DeleteDataScreen';
import { DeductionRatesScreen } from '@/features/deduction/screens/DeductionRatesScreen';
import { YearRatesScreen } from '@/features/deduction/screens/YearRatesScreen';
import { DriveDetailScreen } from '@/features/drives/screens/DriveDetailScreen';
import { DriveFormScreen } from '@/features/drives/screens/DriveFormScreen';
import { SplitDriveScreen } from '@/features/drives/screens/SplitDriveScreen';
import { EarningFormScreen } from '@/features/earnings/screens/EarningFormScreen';
import { EarningsScreen } from '@/features/earnings/screens/EarningsScreen';
import { ExpenseFormScreen } from '@/features/expenses/screens/ExpenseFormScreen';
import { CheckOfferScreen } from '@/features/offers/screens/CheckOfferScreen';
import { OfferDetailScreen } from '@/features/offers/screens/OfferDetailScreen';
import { OfferReaderScreen } from '@/features/offers/screens/OfferReaderScreen';
import { OfferSettingsScreen } from '@/features/offers/screens/OfferSettingsScreen';
import { ReaderConsentScreen } from '@/features/offers/screens/ReaderConsentScreen';
import { IncompleteDrivesScreen } from '@/features/reports/screens/IncompleteDrivesScreen';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { PaywallScreen } from '@/features/subscription/screens/PaywallScreen';
import { TrackingSettingsScreen } from '@/features/tracking/screens/TrackingSettingsScreen';
import { ReadingFormScreen } from '@/features/vehicles/screens/ReadingFormScreen';
import { VehicleDetailScreen } from '@/features/vehicles/screens/VehicleDetailScreen';
import { VehicleFormScreen } from '@/features/vehicles/screens/VehicleFormScreen';
import { VehiclesScreen } from '@/features/vehicles/screens/VehiclesScreen';
import { useTheme } from '@/theme/ThemeProvider';
import { createNavigationTheme, createStackOptions } from './navigation-theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={createStackOptions(theme)}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: t('common.appName') }}
        />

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
        <Stack.Screen
          name="OfferReader"
          component={OfferReaderScreen}
          options={{ title: t('reader.title') }}
        />
        <Stack.Screen
          name="ReaderConsent"
          component={ReaderConsentScreen}
          options={{ title: t('reader.title') }}
        />

        <Stack.Screen
          name="DriveDetail"
          component={DriveDetailScreen}
          options={{ title: t('drives.detail.title') }}
        />
        <Stack.Screen
          name="DriveForm"
          component={DriveFormScreen}
          options={({ route }) => ({ title: t(route.params?.driveId ? 'drives.edit' : 'drives.add') })}
        />
        <Stack.Screen
          name="SplitDrive"
          component={SplitDriveScreen}
          options={{ title: t('drives.split.title') }}
        />
        <Stack.Screen name="Vehicles" component={VehiclesScreen} options={{ title: t('vehicles.title') }} />
        <Stack.Screen
          name="VehicleDetail"
          component={VehicleDetailScreen}
          options={{ title: t('vehicles.detailTitle') }}
        />
        <Stack.Screen
          name="VehicleForm"
          component={VehicleFormScreen}
          options={({ route }) => ({ title: t(route.params ? 'vehicles.edit' : 'vehicles.add') })}
        />
        <Stack.Screen
          name="ReadingForm"
          component={ReadingFormScreen}
          options={({ route }) => ({
            title: t(route.params.readingId ? 'vehicles.reading.edit' : 'vehicles.reading.add'),
          })}
        />

        <Stack.Screen
          name="TrackingSettings"
          component={TrackingSettingsScreen}
          options={{ title: t('tracking.settings.title') }}
        />

        <Stack.Screen
          name="DeductionRates"
          component={DeductionRatesScreen}
          options={{ title: t('deduction.title') }}
        />
        <Stack.Screen
          name="YearRates"
          component={YearRatesScreen}
          options={({ route }) => ({ title: t('deduction.form.title', { year: route.params.year }) })}
        />

        <Stack.Screen name="Earnings" component={EarningsScreen} options={{ title: t('earnings.title') }} />
        <Stack.Screen
          name="EarningForm"
          component={EarningFormScreen}
          options={({ route }) => ({
            title: t(route.params?.earningId ? 'earnings.form.editTitle' : 'earnings.add'),
          })}
        />
        <Stack.Screen
          name="ExpenseForm"
          component={ExpenseFormScreen}
          options={({ route }) => ({
            title: t(route.params?.expenseId ? 'expenses.form.editTitle' : 'expenses.add'),
          })}
        />

        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: t('subscription.title') }} />

        <Stack.Screen name="Reports" component={ReportsScreen} options={{ title: t('reports.title') }} />
        <Stack.Screen
          name="IncompleteDrives"
          component={IncompleteDrivesScreen}
          options={({ route }) => ({ title: t(`reports.missing.${route.params.missingField}.title`) })}
        />

        <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: t('settings.links.Privacy.title') }}
        />
        <Stack.Screen
          name="Backup"
          component={BackupScreen}
          options={{ title: t('settings.links.Backup.title') }}
        />
        <Stack.Screen
          name="DeleteData"
          component={DeleteDataScreen}
          options={{ title: t('settings.links.DeleteData.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

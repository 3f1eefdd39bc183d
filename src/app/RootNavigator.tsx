import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme/ThemeProvider';
import { createNavigationTheme, createStackOptions } from './navigation-theme';
import type { RootStackParamList } from './routes';
import { renderDeductionScreens } from './stack/deduction-screens';
import { renderDriveScreens } from './stack/drive-screens';
import { renderMoneyScreens } from './stack/money-screens';
import { renderOfferScreens } from './stack/offer-screens';
import { renderReportScreens } from './stack/report-screens';
import { renderSettingsScreens } from './stack/settings-screens';
import { renderSubscriptionScreens } from './stack/subscription-screens';
import { renderTrackingScreens } from './stack/tracking-screens';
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
        {renderOfferScreens(Stack, t)}
        {renderDriveScreens(Stack, t)}
        {renderTrackingScreens(Stack, t)}
        {renderDeductionScreens(Stack, t)}
        {renderMoneyScreens(Stack, t)}
        {renderSubscriptionScreens(Stack, t)}
        {renderReportScreens(Stack, t)}
        {renderSettingsScreens(Stack, t)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

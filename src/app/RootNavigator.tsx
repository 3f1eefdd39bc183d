import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckOfferScreen } from '@/features/offers/screens/CheckOfferScreen';
import { OfferDetailScreen } from '@/features/offers/screens/OfferDetailScreen';
import { OfferReaderScreen } from '@/features/offers/screens/OfferReaderScreen';
import { OfferSettingsScreen } from '@/features/offers/screens/OfferSettingsScreen';
import { ReaderConsentScreen } from '@/features/offers/screens/ReaderConsentScreen';
import { FONT_FAMILY, typography } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { createNavigationTheme } from './navigation-theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { fontSize, fontWeight } = typography.heading;
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{
          headerStyle: { backgroundColor: theme.colors.background },
          headerShadowVisible: false,
          headerTintColor: theme.colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontFamily: FONT_FAMILY, fontSize, fontWeight, color: theme.colors.text },
          headerBackButtonDisplayMode: 'minimal',
          headerBackButtonMenuEnabled: false,
        }}
      >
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen';
import { DrivesScreen } from '@/features/drives/screens/DrivesScreen';
import { ExpensesScreen } from '@/features/expenses/screens/ExpensesScreen';
import { OffersScreen } from '@/features/offers/screens/OffersScreen';
import { ProfitScreen } from '@/features/profit/screens/ProfitScreen';
import { RecordingCard } from '@/features/tracking/components/RecordingCard';
import { FONT_FAMILY, typography } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName, selectedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? selectedIcon : icon} color={focused ? 'accent' : 'secondaryText'} size={24} />
    ),
  };
}

/** Tracking depends on drives, so the app, rather than the drives feature, adds the recording card. */
function DrivesTab(): ReactNode {
  return <DrivesScreen header={<RecordingCard />} />;
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILY, ...typography.tabLabel },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(t('tabs.dashboard'), 'home-outline', 'home')}
      />
      <Tab.Screen
        name="Drives"
        component={DrivesTab}
        options={createTabOptions(t('tabs.drives'), 'car-outline', 'car')}
      />
      <Tab.Screen
        name="Offers"
        component={OffersScreen}
        options={createTabOptions(t('tabs.offers'), 'flash-outline', 'flash')}
      />
      <Tab.Screen
        name="Expenses"
        component={ExpensesScreen}
        options={createTabOptions(t('tabs.expenses'), 'receipt-outline', 'receipt')}
      />
      <Tab.Screen
        name="Profit"
        component={ProfitScreen}
        options={createTabOptions(t('tabs.profit'), 'stats-chart-outline', 'stats-chart')}
      />
    </Tab.Navigator>
  );
}

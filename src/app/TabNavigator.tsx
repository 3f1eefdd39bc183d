import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen';
import { DrivesScreen } from '@/features/drives/screens/DrivesScreen';
import { ExpensesScreen } from '@/features/expenses/screens/ExpensesScreen';
import { OffersScreen } from '@/features/offers/screens/OffersScreen';
import { ProfitScreen } from '@/features/profit/screens/ProfitScreen';
import { RecordingCard } from '@/features/tracking/components/RecordingCard';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;
/** Five larger labels would not fit side by side. */
const MAX_LABEL_FONT_SCALE = 1.2;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName, selectedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="tabLabel"
        color={focused ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
    ),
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

  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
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

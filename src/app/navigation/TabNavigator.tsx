import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthScreen } from '../../screens/health/HealthScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { MedicinesScreen } from '../../screens/medicines/MedicinesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import type { RootScreenProps, TabParamList } from '../../shared/navigation/routes';
import { TabBar } from '../../shared/ui/navigation/TabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Today: CalendarCheck,
  Medicines: Pill,
  Health: HeartPulse,
  Insights: ChartPie,
  Settings,
};

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} icons={TAB_ICONS} />;
}

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactNode {
  const { t } = useTranslation('navigation');
  useNotificationNavigation(navigation);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} options={{ title: t('today') }} />
      <Tab.Screen
        name="Medicines"
        component={MedicinesScreen}
        options={{ title: t('medicines') }}
      />
      <Tab.Screen name="Health" component={HealthScreen} options={{ title: t('health') }} />
      <Tab.Screen name="Insights" component={InsightsScreen} options={{ title: t('insights') }} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings') }} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeScreen } from './features/home/HomeScreen';
import { InsuranceScreen } from './features/insurance/InsuranceScreen';
import { SavingsScreen } from './features/savings/SavingsScreen';
import { MoreScreen } from './features/settings/MoreScreen';
import type { TabParamList } from './navigation/routes';
import { TabBar } from './navigation/TabBar';
import { Icon, type IconComponent } from './ui';

const Tabs = createBottomTabNavigator<TabParamList>();

function buildTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon icon={icon} size={size} color={focused ? 'primary' : 'onSurfaceVariant'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} options={buildTabOptions(t('tabs.home'), House)} />
      <Tabs.Screen
        name="Insurance"
        component={InsuranceScreen}
        options={buildTabOptions(t('tabs.insurance'), ShieldPlus)}
      />
      <Tabs.Screen name="Savings" component={SavingsScreen} options={buildTabOptions(t('tabs.savings'), Sprout)} />
      <Tabs.Screen name="More" component={MoreScreen} options={buildTabOptions(t('tabs.more'), Menu)} />
    </Tabs.Navigator>
  );
}

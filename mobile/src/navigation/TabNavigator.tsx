import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useMe } from '../hooks/useMe';
import { TABS, TABS_BY_ACCOUNT, type TabParams } from './routes/tabs';
import { screenLayout } from './screen-layout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { accountType } = useMe();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS_BY_ACCOUNT[accountType].map((name) => (
        <Tabs.Screen key={name} name={name} component={TABS[name].screen as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}

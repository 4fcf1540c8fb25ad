import type { ComponentType, ReactElement } from 'react';
import { InTabContext } from '../components/layout/in-tab';
import { useMe } from '../hooks/useMe';
import { createTabNavigator } from './navigators';
import { TABS, TABS_BY_ACCOUNT, type TabParams } from './routes/tabs';
import { screenLayout } from './screen-layout';
import { TabBar } from './TabBar';

const Tabs = createTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { accountType } = useMe();
  return (
    <InTabContext value>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        {TABS_BY_ACCOUNT[accountType].map((name) => (
          <Tabs.Screen key={name} name={name} component={TABS[name].screen as ComponentType} />
        ))}
      </Tabs.Navigator>
    </InTabContext>
  );
}

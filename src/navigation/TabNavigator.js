import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useUnreadBriefingCount } from '../hooks/useReadState';
import { DETAIL_ROUTES, TABS } from './routes';
import StackNavigator from './StackNavigator';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_SCREENS = TABS.map(({ name, rootRoute }) => {
  const TabStack = () => (
    <StackNavigator routes={[rootRoute, ...DETAIL_ROUTES]} />
  );
  return { name, component: TabStack };
});

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const TabNavigator = () => {
  const unreadCounts = { BriefingsTab: useUnreadBriefingCount() };
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TAB_SCREENS.map(({ name, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarBadge: unreadCounts[name] }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;

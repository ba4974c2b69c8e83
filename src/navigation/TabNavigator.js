import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from './routes.js';
import TabBar from './TabBar.js';
import TabStack from './TabStack.js';

const SCREEN_OPTIONS = { headerShown: false };

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

/** The four tabs, each with its own stack. */
const TabNavigator = () => (
  <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
    {TABS.map(({ name, rootRoute }) => (
      <Tab.Screen key={name} name={name}>
        {() => <TabStack rootRoute={rootRoute} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);

export default TabNavigator;

import { View } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { ROUTES, TABS } from './routes.js';
import TabStack from './TabStack.js';

const TAB_BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator();

/** The four tabs. The bar is hidden while a screen marked `hidesTabBar` is on top. */
const TabNavigator = () => {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  const getTabOptions = ({ labelKey, icon }, route) => ({
    headerShown: false,
    tabBarAccessibilityLabel: t(labelKey),
    tabBarButtonTestID: route.name,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: ROUTES[getFocusedRouteNameFromRoute(route)]?.hidesTabBar
      ? styles.hiddenBar
      : [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    tabBarIcon: ({ focused }) => (
      <View style={[styles.iconBox, focused && styles.focusedIconBox]}>
        <Icon icon={icon} color={focused ? 'text' : 'muted'} />
      </View>
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant='caption'
        font={focused ? 'bold' : 'medium'}
        color={focused ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.15}
      >
        {t(labelKey)}
      </AppText>
    ),
  });

  return (
    <Tab.Navigator>
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          options={({ route }) => getTabOptions(tab, route)}
        >
          {() => <TabStack rootRoute={tab.rootRoute} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

const createStyles = (theme) => ({
  bar: { paddingTop: 3, elevation: 0 },
  hiddenBar: { display: 'none' },
  iconBox: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius,
  },
  focusedIconBox: { backgroundColor: theme.colors.header },
});

export default TabNavigator;

import { memo } from 'react';
import { createStackNavigator } from '@react-navigation/stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUTES, SHARED_ROUTES } from './routes.js';

const Stack = createStackNavigator();

/** One tab's stack: its first screen, `rootRoute`, and all shared screens. */
const TabStack = ({ rootRoute }) => {
  const insets = useSafeAreaInsets();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    cardStyle: {
      flex: 1,
      paddingLeft: insets.left,
      paddingRight: insets.right,
      paddingBottom: ROUTES[route.name].hidesTabBar ? insets.bottom : 0,
    },
  });

  return (
    <Stack.Navigator screenOptions={getScreenOptions}>
      <Stack.Screen name={rootRoute} component={ROUTES[rootRoute].component} />
      {Object.entries(SHARED_ROUTES).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

export default memo(TabStack);

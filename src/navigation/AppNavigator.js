import { useMemo } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSystemSearch } from '../hooks/systemSearch/useSystemSearch.js';
import { useAutomaticUpdates } from '../hooks/update/useCatalogUpdate.js';
import { useTheme } from '../hooks/useTheme.js';
import { linking } from './linking.js';
import TabNavigator from './TabNavigator.js';

const HOME_STATE = { routes: [{ name: 'HomeTab' }] };
const DOCUMENT_TITLE = { enabled: false };

/** The navigation container. `startsAtHome` ignores the link that launched the app. */
const AppNavigator = ({ startsAtHome }) => {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.action,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={startsAtHome ? HOME_STATE : undefined}
      documentTitle={DOCUMENT_TITLE}
    >
      <TabNavigator />
      <BackgroundTasks />
    </NavigationContainer>
  );
};

/** A component of its own, so that the queries that these hooks follow re-render nothing else. */
const BackgroundTasks = () => {
  useAutomaticUpdates();
  useSystemSearch();
  return null;
};

export default AppNavigator;

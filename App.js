import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmProvider from './src/components/ConfirmProvider.js';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import RecoveryScreen from './src/components/RecoveryScreen.js';
import StartupScreen from './src/components/StartupScreen.js';
import ToastHost, { showSaveErrorToast } from './src/components/ToastHost.js';
import { createQueryClient } from './src/hooks/queries.js';
import { AppContext } from './src/hooks/useAppContext.js';
import { useAppStartup } from './src/hooks/useAppStartup.js';
import { ThemeContext } from './src/hooks/useTheme.js';
import { TranslationContext } from './src/hooks/useTranslation.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import { darkTheme, lightTheme } from './src/themes/themes.js';

/**
 * It holds the open stores, so it must outlive `App`: Android remounts the root in the same runtime
 * when it recreates the activity, possibly during a catalog update.
 */
export const queryClient = createQueryClient(showSaveErrorToast);

/** The app. The entry point hands in `services`, its only access to the platform. */
const App = ({ services }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.header }]}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <QueryClientProvider client={queryClient}>
            <AppContent services={services} />
          </QueryClientProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const AppContent = ({ services }) => {
  const { context, translation, hasFailed, retry } = useAppStartup(services);
  return (
    <TranslationContext value={translation}>
      {hasFailed && <RecoveryScreen messageKey='recovery_startup_message' onRetry={retry} />}
      {!context && !hasFailed && <StartupScreen />}
      {context && (
        <AppContext value={context}>
          <ErrorBoundary>
            {(isRetry) => (
              <ConfirmProvider>
                <AppNavigator startsAtHome={isRetry} />
              </ConfirmProvider>
            )}
          </ErrorBoundary>
        </AppContext>
      )}
      <ToastHost />
    </TranslationContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});

export default App;

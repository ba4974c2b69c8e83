import { AppRegistry } from 'react-native';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { queryClient } from '../../App.js';
import { ROUTES, TABS } from '../../src/navigation/routes.js';

export const WAIT_OPTIONS = { timeout: 90_000 };

// React Query's garbage collection timers would keep the process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// The app runs on real timers and database calls, so its updates cannot be wrapped in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// Each test is a new process launch, which opens the stores again.
beforeEach(() => queryClient.clear());

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index.js');
const [appKey, getRootComponent] = registerComponent.mock.lastCall;
const Root = getRootComponent();

export const REGISTERED_APP_KEY = appKey;

/** Renders the component that index.js registers. */
export const renderApp = () => render(<Root />);

/** Waits for the first element with `testID`. */
export const findElement = async (testID) =>
  (await screen.findAllByTestId(testID, {}, WAIT_OPTIONS))[0];

/** Waits for the first element with `testID` and presses it. */
export const pressElement = async (testID) => {
  fireEvent.press(await findElement(testID));
};

/** Renders the app and navigates from Home to the route `name`. */
export const openRoute = async (name, params) => {
  renderApp();
  await findElement('HomeScreen');
  const { navigation } = screen.UNSAFE_getByType(ROUTES.Home.component).props;
  const tab = TABS.find(({ rootRoute }) => rootRoute === name);
  act(() => navigation.navigate(tab?.name ?? name, params));
};

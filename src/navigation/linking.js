import { Linking } from 'react-native';
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import mapValues from 'lodash-es/mapValues.js';
import pickBy from 'lodash-es/pickBy.js';
import { SHARED_ROUTES, TABS } from './routes.js';

const sharedPaths = pickBy(mapValues(SHARED_ROUTES, (route) => route.path));

const createTabConfig = ({ name, path, rootRoute }) => [
  name,
  // `initialRouteName` puts the tab's first screen under a linked one, so that Back has a target.
  { path, initialRouteName: rootRoute, screens: { [rootRoute]: '', ...sharedPaths } },
];

const removeQueryString = (path) => path.split('?')[0];

/** The deep link configuration. Query strings are ignored, so a link cannot inject screen params. */
export const linking = {
  prefixes: ['fitoteca://'],
  config: { screens: Object.fromEntries(TABS.map(createTabConfig)) },
  // The default implementation times out after 150 ms, which loses a cold-start link on a slow phone.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: (path, config) => getStateFromPath(removeQueryString(path), config),
  getPathFromState: (state, config) => removeQueryString(getPathFromState(state, config)),
};

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import memoize from 'lodash-es/memoize.js';
import { lightTheme } from '../themes/themes.js';

export const ThemeContext = createContext(lightTheme);

const getStyleCache = memoize((theme) =>
  memoize((createStyles) => StyleSheet.create(createStyles(theme))),
);

/** Returns the active theme. */
export const useTheme = () => useContext(ThemeContext);

/** Returns the StyleSheet of a module-level `createStyles(theme)` factory, built once per theme. */
export const useStyles = (createStyles) => getStyleCache(useTheme())(createStyles);

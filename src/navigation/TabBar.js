import { memo } from 'react';
import { View } from 'react-native';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import Touchable from '../components/Touchable.js';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { ROUTES, TABS } from './routes.js';

/** The bottom bar. It is hidden while a screen marked `hidesTabBar` is on top. */
const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles(createStyles);
  const isHidden = ROUTES[getFocusedRouteNameFromRoute(state.routes[state.index])]?.hidesTabBar;
  return (
    <View
      role='tablist'
      style={[styles.bar, isHidden && styles.hidden, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <MemoizedTabButton
          key={route.key}
          tab={TABS[index]}
          routeKey={route.key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
};

const TabButton = ({ tab, routeKey, isSelected, navigation }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const color = isSelected ? 'text' : 'muted';

  const handlePress = () => {
    // The selected tab's stack listens to this event, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(tab.name);
  };

  return (
    <Touchable
      role='tab'
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.button}
      testID={tab.name}
    >
      <View style={[styles.iconBox, isSelected && styles.selectedIconBox]}>
        <Icon icon={tab.icon} color={color} />
      </View>
      <AppText
        variant='caption'
        font={isSelected ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {t(tab.labelKey)}
      </AppText>
    </Touchable>
  );
};

const MemoizedTabButton = memo(TabButton);

const createStyles = (theme) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.background,
  },
  hidden: { display: 'none' },
  button: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  iconBox: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius,
  },
  selectedIconBox: { backgroundColor: theme.colors.header },
});

export default TabBar;

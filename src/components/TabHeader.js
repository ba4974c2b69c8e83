import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';

/** The tinted header of a tab's first screen. `children` form a row below the title. */
const TabHeader = ({ title, leading, actions, children }) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <MemoizedTitleRow title={title} leading={leading} actions={actions} />
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
};

const TitleRow = ({ title, leading, actions }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.titleRow}>
      {leading}
      <AppText variant='title' font='bold' role='heading' style={styles.title}>
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
};

const MemoizedTitleRow = memo(TitleRow);

const createStyles = (theme) => ({
  header: { backgroundColor: theme.colors.header },
  titleRow: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: theme.gutter,
    paddingRight: 8,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: theme.gutter,
    paddingBottom: 16,
  },
});

export default TabHeader;

import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/**
 * Underlined segments (`{value, label}`), which scroll sideways when they do not fit. The optional
 * `onPressIn(value)` is called when a touch starts.
 */
const SegmentBar = ({ options, value, onPressIn, onChange }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role='tablist'
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role='tab'
              aria-selected={isSelected}
              onPressIn={() => onPressIn?.(option.value)}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText font={isSelected ? 'bold' : 'medium'} color={isSelected ? 'text' : 'muted'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const createStyles = (theme) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: theme.colors.divider },
  content: { flexGrow: 1, paddingHorizontal: 6 },
  segment: {
    flexGrow: 1,
    minWidth: 44,
    minHeight: theme.touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingTop: 4,
    borderBottomWidth: 4,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: theme.colors.action },
});

export default memo(SegmentBar);

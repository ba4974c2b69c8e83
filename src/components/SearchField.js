import { memo } from 'react';
import { TextInput, View } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow.js';
import { useStyles, useTheme } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const MAX_QUERY_LENGTH = 100;
/** Below this window width, at the default text size, a descriptive placeholder is cut off. */
const MIN_WIDTH_FOR_PLACEHOLDER = 340;

/** A search box with a clear button. It fills the row that contains it. */
const SearchField = ({ value, onChangeText, placeholder, ...inputProps }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow(MIN_WIDTH_FOR_PLACEHOLDER);
  return (
    <View style={styles.box}>
      <Icon icon={Search} color='muted' size={20} />
      <TextInput
        role='searchbox'
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={isNarrow ? t('search') : placeholder}
        placeholderTextColor={colors.muted}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='search'
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && <MemoizedClearButton onChangeText={onChangeText} />}
    </View>
  );
};

const ClearButton = ({ onChangeText }) => {
  const { t } = useTranslation();
  return (
    <IconButton icon={X} color='muted' label={t('clear_search')} onPress={() => onChangeText('')} />
  );
};

const MemoizedClearButton = memo(ClearButton);

const createStyles = (theme) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: theme.radius,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 8,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.row.fontSize,
    color: theme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default SearchField;

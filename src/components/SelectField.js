import { Keyboard, StyleSheet, View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import FieldFrame from './FieldFrame.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

/** An outlined field that shows `valueText` and opens a picker. `onClear` adds a clear button. */
const SelectField = ({
  valueText,
  placeholder = '',
  icon = ChevronDown,
  onPress,
  onClear,
  testID,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const { label, error, hint } = frameProps;
  const displayText = valueText || placeholder;
  const isClearable = Boolean(valueText && onClear);

  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame {...frameProps}>
      <View style={isClearable && styles.clearableRow}>
        <Touchable
          aria-label={displayText ? `${label}: ${displayText}` : label}
          accessibilityHint={error ?? hint}
          onPress={handlePress}
          style={[styles.button, isClearable && styles.clearableButton]}
          testID={testID}
        >
          <AppText variant='input' color={valueText ? 'text' : 'muted'} style={styles.value}>
            {displayText}
          </AppText>
          {!isClearable && <Icon icon={icon} color='muted' size={20} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon={X}
            color='muted'
            label={t('clear_field', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // Yoga does not size a field by its text if a descendant grows, so a row of fields would not wrap.
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  value: { flexShrink: 1 },
  clearableRow: { flexDirection: 'row', alignItems: 'center' },
  clearableButton: { flex: 1 },
});

export default SelectField;

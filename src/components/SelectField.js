import { Keyboard, StyleSheet } from 'react-native';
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
  const { label } = frameProps;
  const displayText = valueText || placeholder;
  const isClearable = Boolean(valueText && onClear);

  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={displayText ? `${label}: ${displayText}` : label}
        onPress={handlePress}
        style={styles.button}
        testID={testID}
      >
        <AppText variant='input' color={valueText ? 'text' : 'muted'} style={styles.value}>
          {displayText}
        </AppText>
        {!isClearable && <Icon icon={icon} color='muted' size={20} />}
      </Touchable>
      {isClearable && (
        <IconButton icon={X} color='muted' label={t('clear_field', { label })} onPress={onClear} />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  value: { flex: 1 },
});

export default SelectField;

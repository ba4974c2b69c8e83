import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useFormField } from '../hooks/useFormField.js';
import { useStyles, useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import FieldFrame from './FieldFrame.js';

/**
 * An outlined text input bound to a react-hook-form field. `suffix` is a unit shown after the text.
 * `formatValue(value)` changes only what is displayed. Other props go to the TextInput: pass
 * `inputMode='decimal'` for a number.
 */
const TextField = ({
  control,
  name,
  label,
  hint,
  suffix,
  isRequired = false,
  formatValue,
  onChangeText,
  style,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { value, onChange, onBlur, inputRef, error } = useFormField(control, name);
  const [isFocused, setIsFocused] = useState(false);

  const handleChangeText = (text) => {
    onChange(text);
    onChangeText?.(text);
  };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur();
  };

  return (
    <FieldFrame {...{ label, isRequired, isFocused, error, hint, style }}>
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          aria-label={suffix ? `${label} (${suffix})` : label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={formatValue ? formatValue(value) : value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          autoComplete='off'
          // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
          scrollEnabled={inputProps.multiline ? false : undefined}
          placeholderTextColor={colors.muted}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText aria-hidden color='muted' style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
};

const createStyles = (theme) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    ...theme.typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 10,
    color: theme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
  suffix: { paddingRight: 12 },
});

export default TextField;

import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

/** Opens the dialog once. The library's component reopens it whenever a callback prop changes. */
const AndroidDatePicker = ({
  mode,
  value,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

/**
 * Creates the `DatePicker` service, on @react-native-community/datetimepicker.
 * @param {Function} Panel - The component that frames the iOS picker, which has no dialog of its own.
 */
export const createDatePicker = (Panel) => {
  const IosDatePicker = ({ mode, value, maximumDate, locale, onConfirm, ...panelProps }) => {
    const [selectedDate, setSelectedDate] = useState(value);
    return (
      <Panel {...panelProps} onConfirm={() => onConfirm(selectedDate)}>
        <DateTimePicker
          mode={mode}
          display='spinner'
          value={selectedDate}
          maximumDate={maximumDate}
          locale={locale}
          onValueChange={(_event, date) => setSelectedDate(date)}
          style={styles.picker}
          testID='DatePickerInput'
        />
      </Panel>
    );
  };
  return Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

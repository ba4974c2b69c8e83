import { useState } from 'react';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { parseLocalDateTime, toLocalDate, toLocalTime } from '../domain/dates.js';
import { useAppContext } from '../hooks/useAppContext.js';
import { useTranslation } from '../hooks/useTranslation.js';
import SelectField from './SelectField.js';

/**
 * A field that opens the platform's picker. `value` is a local `YYYY-MM-DD` (as is `maxDate`), or
 * `HH:mm` when `mode` is `time`; it is empty or null when unset.
 */
const DateField = ({ mode = 'date', value, maxDate, onChange, ...fieldProps }) => {
  const { DatePicker, clock } = useAppContext();
  const { t, language, formatDate } = useTranslation();
  const [pickerDate, setPickerDate] = useState(null);
  const isTime = mode === 'time';

  const getInitialDate = () => {
    if (!value) return clock.now();
    return isTime ? parseLocalDateTime(toLocalDate(clock.now()), value) : parseLocalDateTime(value);
  };

  const handleConfirm = (date) => {
    setPickerDate(null);
    onChange(isTime ? toLocalTime(date) : toLocalDate(date));
  };

  return (
    <>
      <SelectField
        icon={isTime ? Clock : Calendar}
        valueText={value && !isTime ? formatDate(value) : value}
        onPress={() => setPickerDate(getInitialDate())}
        {...fieldProps}
      />
      {pickerDate && (
        <DatePicker
          mode={mode}
          value={pickerDate}
          maximumDate={maxDate && parseLocalDateTime(maxDate, '23:59')}
          locale={language}
          title={fieldProps.label}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
};

export default DateField;

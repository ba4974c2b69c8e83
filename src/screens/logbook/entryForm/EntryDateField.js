import DateField from '../../../components/DateField.js';
import { toLocalDate } from '../../../domain/dates.js';
import { useNow } from '../../../hooks/logbook/useNow.js';
import { useFormField } from '../../../hooks/useFormField.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** The day of the application, which cannot be after today. */
const EntryDateField = ({ control }) => {
  const { t } = useTranslation();
  const now = useNow();
  const { value, onChange, error } = useFormField(control, 'date');
  return (
    <DateField
      label={t('logbook_date')}
      isRequired
      value={value}
      maxDate={toLocalDate(now)}
      error={error}
      onChange={onChange}
      testID='DateField'
    />
  );
};

export default EntryDateField;

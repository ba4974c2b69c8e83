import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Chip from '../../components/Chip.js';
import TextField from '../../components/TextField.js';
import SelectField from '../../components/SelectField.js';
import { INTERVAL_NEVER, INTERVAL_NO_LIMIT } from '../../domain/catalog/constants.js';
import { INTERVAL_KEYWORDS, INTERVAL_NOT_ON_LABEL } from '../../domain/logbook/constants.js';
import {
  getIntervalUnit,
  INTERVAL_FIELDS,
  LABEL_TEXT_FIELDS,
  listIntervalFields,
} from '../../domain/logbook/intervals.js';
import { formatEntryInterval } from '../../domain/product/formatInterval.js';
import { getIntervalNote } from '../../domain/product/uses.js';
import { useFormValues } from '../../hooks/logbook/useFormValues.js';
import { useFormField } from '../../hooks/useFormField.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const WATCHED_FIELDS = [...INTERVAL_FIELDS, ...LABEL_TEXT_FIELDS, 'treatmentKind', 'cropId'];

const OFFERED_KEYWORDS = {
  reentryHours: [INTERVAL_NOT_ON_LABEL],
  preHarvestDays: [INTERVAL_NOT_ON_LABEL, INTERVAL_NO_LIMIT],
  grazingDays: [INTERVAL_NOT_ON_LABEL, INTERVAL_NO_LIMIT],
  meatWithdrawalDays: [INTERVAL_NOT_ON_LABEL, INTERVAL_NEVER],
  milkWithdrawalDays: [INTERVAL_NOT_ON_LABEL, INTERVAL_NEVER],
};

/** The interval fields that apply to what was treated, with the label's own wording. */
const IntervalFields = ({ control }) => {
  const { t } = useTranslation();
  const values = useFormValues(control, WATCHED_FIELDS);
  const currentFields = listIntervalFields(values);
  // A field that applies only because it has a value stays while the user retypes it.
  const [initialFields] = useState(() => currentFields.filter((field) => values[field]));
  const labelText = getIntervalNote(values);
  return (
    <>
      {INTERVAL_FIELDS.filter(
        (field) => currentFields.includes(field) || initialFields.includes(field),
      ).map((field) => (
        <IntervalField key={field} control={control} field={field} />
      ))}
      {labelText && (
        <AppText color='muted'>{t('logbook_interval_label_text', { text: labelText })}</AppText>
      )}
    </>
  );
};

const IntervalField = ({ control, field }) => {
  const { t } = useTranslation();
  const { value, onChange } = useFormField(control, field);
  const label = t(`logbook_field_${field}`);
  const clearValue = () => onChange('');

  return (
    <View role='group' aria-label={label} style={styles.field} testID='IntervalField'>
      {INTERVAL_KEYWORDS.includes(value) ? (
        <SelectField
          label={label}
          valueText={formatEntryInterval(t, field, value)}
          onPress={clearValue}
          onClear={clearValue}
        />
      ) : (
        <TextField
          control={control}
          name={field}
          label={label}
          placeholder={t('logbook_interval_unknown')}
          suffix={t(`logbook_unit_${getIntervalUnit(field)}`)}
          inputMode='decimal'
        />
      )}
      {value === '' && (
        <View style={styles.keywords}>
          {OFFERED_KEYWORDS[field].map((keyword) => (
            <Chip
              key={keyword}
              label={formatEntryInterval(t, field, keyword)}
              onPress={() => onChange(keyword)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 8 },
  keywords: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default IntervalFields;

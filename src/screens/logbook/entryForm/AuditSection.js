import upperFirst from 'lodash-es/upperFirst.js';
import Collapsible from '../../../components/Collapsible.js';
import DateField from '../../../components/DateField.js';
import TextField from '../../../components/TextField.js';
import { AUDIT_TEXT_FIELDS } from '../../../domain/logbook/constants.js';
import { parseInterval } from '../../../domain/logbook/formSchemas.js';
import { INTERVAL_FIELDS, listIntervalFields } from '../../../domain/logbook/intervals.js';
import { formatEntryInterval } from '../../../domain/product/formatInterval.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useFormField } from '../../../hooks/useFormField.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import IntervalFields from '../IntervalFields.js';

const WATCHED_FIELDS = [...INTERVAL_FIELDS, 'treatmentKind', 'cropId'];

/** The collapsed fields that auditors ask for. While closed, its header shows the intervals. */
const AuditSection = ({ control, isOpen, onToggle }) => {
  const { t } = useTranslation();
  const values = useFormValues(control, WATCHED_FIELDS);
  const { value: endTime, onChange: setEndTime } = useFormField(control, 'endTime');
  const intervalLines = listIntervalFields(values).map(
    (field) =>
      `${t(`logbook_status_${field}`)}: ${formatEntryInterval(t, field, parseInterval(values[field]))}`,
  );

  return (
    <Collapsible
      title={t('logbook_audit')}
      subtitle={isOpen ? t('logbook_intervals_record_hint') : intervalLines.join('\n')}
      isOpen={isOpen}
      onToggle={onToggle}
      testID='AuditSection'
    >
      <IntervalFields key={values.treatmentKind} control={control} />
      <DateField
        mode='time'
        label={t('logbook_field_endTime')}
        hint={t('logbook_end_time_hint')}
        value={endTime}
        onChange={setEndTime}
        onClear={() => setEndTime('')}
        testID='EndTimeField'
      />
      {AUDIT_TEXT_FIELDS.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`logbook_field_${name}`)}
          testID={`${upperFirst(name)}Input`}
        />
      ))}
    </Collapsible>
  );
};

export default AuditSection;

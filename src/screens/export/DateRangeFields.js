import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../components/ChipGroup.js';
import DateField from '../../components/DateField.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The first and last day of an export, and its shortcuts. Props come from `useExportRange`. */
const DateRangeFields = ({ range, shortcut, shortcuts, setRange, setShortcut }) => {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <DateField
          label={t('export_start_date')}
          value={range.startDate}
          onChange={(startDate) => setRange({ ...range, startDate })}
          style={styles.field}
          testID='ExportStartDateField'
        />
        <DateField
          label={t('export_end_date')}
          value={range.endDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
          style={styles.field}
          testID='ExportEndDateField'
        />
      </View>
      <ChipGroup
        label={t('export_range')}
        options={shortcuts.map((name) => ({
          value: name,
          label: t(`export_range_${name}`),
        }))}
        value={shortcut}
        onChange={setShortcut}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  field: { flexGrow: 1, minWidth: '48%' },
});

export default DateRangeFields;

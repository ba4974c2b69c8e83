import { StyleSheet, View } from 'react-native';
import findKey from 'lodash-es/findKey.js';
import ChipGroup from '../../components/ChipGroup.js';
import DateField from '../../components/DateField.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The two days of `range` (`{startDate, endDate}`), and a chip for each of `shortcutRanges`. */
const DateRangeFields = ({ range, shortcutRanges, onChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <DateField
          label={t('export_start_date')}
          value={range.startDate}
          onChange={(startDate) => onChange({ ...range, startDate })}
          style={styles.field}
          testID='ExportStartDateField'
        />
        <DateField
          label={t('export_end_date')}
          value={range.endDate}
          onChange={(endDate) => onChange({ ...range, endDate })}
          style={styles.field}
          testID='ExportEndDateField'
        />
      </View>
      <ChipGroup
        label={t('export_range')}
        options={Object.keys(shortcutRanges).map((name) => ({
          value: name,
          label: t(`export_range_${name}`),
        }))}
        value={findKey(shortcutRanges, range)}
        onChange={(name) => onChange(shortcutRanges[name])}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  field: { flexGrow: 1, minWidth: '48%' },
});

export default DateRangeFields;

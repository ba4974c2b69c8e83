import { View } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText.js';
import OptionRow from '../../components/OptionRow.js';
import { showToast } from '../../components/ToastHost.js';
import { formatCropName } from '../../domain/logbook/formatCropName.js';
import { toFormValues } from '../../domain/logbook/formChanges.js';
import { createIntervalsSchema } from '../../domain/logbook/formSchemas.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import {
  useFormEntry,
  useRecordIntervals,
  useSimilarUnknownCount,
} from '../../hooks/logbook/useEntries.js';
import { useFormField } from '../../hooks/useFormField.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import FormScreen from './FormScreen.js';
import IntervalFields from './IntervalFields.js';
import RecordBoundary from './RecordBoundary.js';

const resolveIntervals = (values, ...rest) =>
  zodResolver(createIntervalsSchema(values))(values, ...rest);

/** Records the intervals of `entryId` from the container's label. */
const IntervalsFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const entryQuery = useFormEntry(route.params.entryId);
  return (
    <RecordBoundary query={entryQuery} title={t('logbook_intervals_record')}>
      {(entry) => <IntervalsForm entry={entry} />}
    </RecordBoundary>
  );
};

const IntervalsForm = ({ entry }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { t, formatDate, language } = useTranslation();
  const { data: similarCount } = useSimilarUnknownCount(entry.id);
  const { mutateAsync: recordIntervals } = useRecordIntervals();
  const form = useForm({
    resolver: resolveIntervals,
    defaultValues: { ...toFormValues(entry), includesSimilar: true },
  });
  const { value: includesSimilar, onChange: setIncludesSimilar } = useFormField(
    form.control,
    'includesSimilar',
  );

  const handleSaved = () => {
    navigation.goBack();
    showToast({ title: t('logbook_intervals_saved') });
  };

  return (
    <FormScreen
      form={form}
      title={t('logbook_intervals_record')}
      onSave={(intervals) => recordIntervals({ entryId: entry.id, intervals, includesSimilar })}
      onSaved={handleSaved}
      testID='IntervalsForm'
    >
      <View>
        <AppText variant='title' font='bold' role='heading'>
          {entry.tradeName}
        </AppText>
        <AppText color='muted'>
          {joinParts([
            formatDate(entry.date),
            entry.siteName ?? entry.clientName,
            formatCropName(entry, language),
          ])}
        </AppText>
      </View>
      <AppText variant='paragraph'>{t('logbook_intervals_record_hint')}</AppText>
      <IntervalFields control={form.control} />
      {similarCount > 0 && (
        <View style={styles.similar}>
          <OptionRow
            role='checkbox'
            title={t('logbook_intervals_record_similar', { count: similarCount })}
            subtitle={t('logbook_intervals_record_similar_hint')}
            isSelected={includesSimilar}
            onPress={() => setIncludesSimilar(!includesSimilar)}
            testID='IncludeSimilarCheckbox'
          />
        </View>
      )}
    </FormScreen>
  );
};

const createStyles = (theme) => ({
  similar: { backgroundColor: theme.colors.card },
});

export default IntervalsFormScreen;

import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Notice from '../../components/Notice.js';
import { MAX_PDF_ENTRY_COUNT } from '../../domain/export/exportFile.js';
import { formatNumber } from '../../domain/numbers.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/**
 * The message above the export button: the `problem` that blocks the export, else the last
 * attempt's error, else the entry count. Only one shows, because two can cover the form.
 */
const ExportSummary = ({ problem, errorKey, entryCount }) => {
  const { t } = useTranslation();
  if (problem) {
    return (
      <Notice
        kind='warning'
        title={t(`export_${problem}_title`, { max: formatNumber(MAX_PDF_ENTRY_COUNT) })}
        message={t(`export_${problem}_message`)}
      />
    );
  }
  if (errorKey)
    return <Notice kind='error' role='alert' message={t(errorKey)} testID='ExportError' />;
  if (!entryCount) return null;
  return (
    <AppText variant='row' style={styles.count}>
      {t('export_entry_count', { count: entryCount })}
    </AppText>
  );
};

const styles = StyleSheet.create({
  count: { textAlign: 'center' },
});

export default ExportSummary;

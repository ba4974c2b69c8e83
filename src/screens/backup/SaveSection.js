import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Notice from '../../components/Notice.js';
import { useSaveBackup } from '../../hooks/backup/useBackup.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import RowCounts from './RowCounts.js';

/** The date of the last backup, what a new one would hold, and the button that saves it. */
const SaveSection = ({ lastBackupAt, rowCounts }) => {
  const { t, formatDateTime } = useTranslation();
  const save = useSaveBackup();
  return (
    <>
      <Notice
        kind={lastBackupAt ? 'info' : 'warning'}
        title={
          lastBackupAt ? t('backup_last', { date: formatDateTime(lastBackupAt) }) : t('backup_none')
        }
        message={t('backup_save_hint')}
        testID='LastBackup'
      />
      <Card testID='LocalRowCounts'>
        <RowCounts counts={rowCounts} />
      </Card>
      <Button
        icon={Share2}
        label={t('backup_save')}
        isBusy={save.isPending}
        onPress={() =>
          save.mutate({ fileNamePrefix: t('backup_file_name'), title: t('backup_save') })
        }
        testID='SaveBackupButton'
      />
    </>
  );
};

export default SaveSection;

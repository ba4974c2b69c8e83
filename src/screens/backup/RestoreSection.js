import { StyleSheet, View } from 'react-native';
import mapValues from 'lodash-es/mapValues.js';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Notice from '../../components/Notice.js';
import { usePickBackup, useRestoreBackup } from '../../hooks/backup/useBackup.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { describeFileError } from './backupLabels.js';
import RowCounts from './RowCounts.js';

/**
 * Picks a backup file, shows its content, and restores it on confirmation. `onFeedbackLayout` is
 * called when a preview, result or error appears below the button.
 */
const RestoreSection = ({ isMainAction, onFeedbackLayout }) => {
  const { t } = useTranslation();
  const pick = usePickBackup();
  const restore = useRestoreBackup();
  const backup = pick.data;

  const handlePick = () => {
    restore.reset();
    pick.mutate();
  };

  const handleCancel = () => {
    restore.reset();
    pick.reset();
  };

  return (
    <>
      <Button
        variant={isMainAction && !backup ? 'filled' : 'outlined'}
        icon={FolderOpen}
        label={t('backup_pick')}
        isBusy={pick.isPending}
        disabled={restore.isPending}
        onPress={handlePick}
        testID='PickBackupButton'
      />
      {Boolean(backup || pick.error || restore.data) && (
        <View aria-live='polite' onLayout={onFeedbackLayout} style={styles.feedback}>
          {pick.error && (
            <Notice
              kind='error'
              title={t('backup_refused')}
              message={describeFileError(pick.error, t)}
              testID='BackupFileError'
            />
          )}
          {backup && (
            <BackupPreview
              backup={backup}
              isBusy={restore.isPending}
              onCancel={handleCancel}
              onConfirm={() => restore.mutate(backup, { onSuccess: pick.reset })}
            />
          )}
          {restore.error && (
            <Notice kind='error' title={t('backup_refused')} message={t('error_save_message')} />
          )}
          {restore.data && <RestoreResult changeCounts={restore.data} />}
        </View>
      )}
    </>
  );
};

const BackupPreview = ({ backup, isBusy, onCancel, onConfirm }) => {
  const { t, formatDateTime } = useTranslation();
  return (
    <Card testID='BackupPreview'>
      <AppText variant='row' font='bold' role='heading'>
        {t('backup_preview_title', { date: formatDateTime(backup.createdAt) })}
      </AppText>
      <RowCounts counts={mapValues(backup.tables, 'length')} />
      <AppText>{t('backup_merge_hint')}</AppText>
      <ButtonRow>
        <Button variant='outlined' label={t('cancel')} disabled={isBusy} onPress={onCancel} />
        <Button
          label={t('backup_restore')}
          isBusy={isBusy}
          onPress={onConfirm}
          testID='RestoreButton'
        />
      </ButtonRow>
    </Card>
  );
};

const RestoreResult = ({ changeCounts }) => {
  const { t } = useTranslation();
  const hasChanges = Object.values(changeCounts).some((count) => count > 0);
  return (
    <Notice
      kind='success'
      title={t('backup_restored')}
      message={t(hasChanges ? 'backup_restored_changes' : 'backup_restored_nothing')}
      testID='RestoreResult'
    >
      {hasChanges && <RowCounts counts={changeCounts} />}
    </Notice>
  );
};

const styles = StyleSheet.create({
  feedback: { gap: 16 },
});

export default RestoreSection;

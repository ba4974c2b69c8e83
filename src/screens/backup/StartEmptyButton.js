import Button from '../../components/Button.js';
import { useArchiveDamagedData } from '../../hooks/backup/useBackup.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Replaces a damaged user database with an empty one, for a user who has no backup file. */
const StartEmptyButton = () => {
  const confirm = useConfirm();
  const { t } = useTranslation();
  const archive = useArchiveDamagedData();

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: t('backup_start_empty_title'),
      message: t('backup_start_empty_message'),
      confirmLabel: t('backup_start_empty_confirm'),
    });
    if (isConfirmed) archive.mutate();
  };

  return (
    <Button
      variant='text'
      label={t('backup_start_empty')}
      isBusy={archive.isPending}
      onPress={handlePress}
      testID='StartEmptyButton'
    />
  );
};

export default StartEmptyButton;

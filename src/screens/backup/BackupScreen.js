import { useRef } from 'react';
import Notice from '../../components/Notice.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { useBackupStatus } from '../../hooks/backup/useBackup.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import RestoreSection from './RestoreSection.js';
import SaveSection from './SaveSection.js';
import StartEmptyButton from './StartEmptyButton.js';

/** Saves and restores the user's data, and recovers from a damaged user database. */
const BackupScreen = () => {
  const { t } = useTranslation();
  const statusQuery = useBackupStatus();
  const scrollRef = useRef(null);
  return (
    <Screen footer={statusQuery.data?.isDamaged && <StartEmptyButton />} testID='BackupScreen'>
      <ScreenHeader title={t('backup_title')} />
      <QueryBoundary query={statusQuery}>
        {(status) => (
          <ScrollBody ref={scrollRef}>
            {status.isDamaged ? (
              <Notice
                kind='error'
                title={t('backup_damaged_title')}
                message={t('backup_damaged_message')}
                testID='DamagedDataNotice'
              />
            ) : (
              <SaveSection {...status} />
            )}
            <RestoreSection
              isMainAction={status.isDamaged}
              onFeedbackLayout={() => scrollRef.current?.scrollToEnd()}
            />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default BackupScreen;

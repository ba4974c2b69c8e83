import { useMutation } from '@tanstack/react-query';
import { archiveUserDataIfDamaged, getBackupStatus } from '../../services/backup/backupStatus.js';
import { pickBackup } from '../../services/backup/pickBackup.js';
import { restoreBackup } from '../../services/backup/restoreBackup.js';
import { saveBackup } from '../../services/backup/saveBackup.js';
import { useUserMutation, useUserQuery } from '../queries.js';
import { useAppContext } from '../useAppContext.js';
import { useExclusiveMutation } from '../useExclusiveMutation.js';

const STATUS_KEY = ['backupStatus'];

/** The screen shows these mutations' errors. A parsed backup is large, so it is not cached. */
const RESTORE_OPTIONS = { gcTime: 0, meta: { isErrorHandled: true } };

/** Queries `{isDamaged, lastBackupAt, rowCounts}`, afresh on each visit. */
export const useBackupStatus = () => useUserQuery(STATUS_KEY, getBackupStatus, { gcTime: 0 });

/** Returns the mutation that writes and shares a backup. It takes `{fileNamePrefix, title}`. */
export const useSaveBackup = () =>
  useExclusiveMutation(useUserMutation(saveBackup, { invalidates: STATUS_KEY }));

/** Returns the mutation that picks and verifies a file. Its `data` is the backup, or null. */
export const usePickBackup = () => {
  const { files } = useAppContext();
  return useMutation({ mutationFn: () => pickBackup(files), ...RESTORE_OPTIONS });
};

/** Returns the mutation that merges a picked backup. Its `data` holds the counts by table. */
export const useRestoreBackup = () => useUserMutation(restoreBackup, RESTORE_OPTIONS);

/** Returns the mutation that archives a damaged user database and starts an empty one. */
export const useArchiveDamagedData = () => useUserMutation(archiveUserDataIfDamaged);

import { BackupFileError } from '../../domain/backup/BackupFileError.js';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/format.js';
import { parseBackup } from '../../domain/backup/parseBackup.js';
import { createTimeSlicer } from '../createTimeSlicer.js';

/** Reads and verifies the file `{path, size}`. Resolves to the result of `parseBackup`. */
export const readBackupFile = async (files, { path, size }) => {
  if (size > MAX_BACKUP_MEGABYTES * 1e6) {
    throw new BackupFileError('tooLarge', { maxMegabytes: MAX_BACKUP_MEGABYTES });
  }
  return parseBackup(await files.readText(path), createTimeSlicer());
};

/** Opens the file picker and reads the chosen backup. Resolves to null when the user cancels. */
export const pickBackup = async (files) => {
  const file = await files.pickFile();
  return file && readBackupFile(files, file);
};

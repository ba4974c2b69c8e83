import BackupScreen from './BackupScreen.js';

export default {
  Backup: { component: BackupScreen, path: 'backup' },
};

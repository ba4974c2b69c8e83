import { installUserDatabase, pickBackupFile } from '../logbookActions.js';

export default {
  menu: async ({ page, press, fill, closePanel, visit }) => {
    await press('MenuButton');
    await visit('menu', 'Menu');
    await press('MenuLanguage');
    await visit('menu-language', 'BottomPanel');
    await closePanel();
    for (const [routeName, testID] of [
      ['Poisoning', 'Poisoning'],
      ['CatalogUpdate', 'InstalledVersion'],
      ['Backup', 'LastBackup'],
      ['Disclaimer', 'Disclaimer'],
      ['About', 'Coverage'],
      ['Manual', 'ManualRow'],
    ]) {
      await press(`Menu${routeName}`);
      await visit(`menu-${routeName.toLowerCase()}`, testID);
      await press('BackButton');
    }
    await press('MenuManual');
    await press('ManualRow', /band/);
    await visit('manual-page', 'ManualPage');
    await press('BackButton');
    await press('BackButton');
    await press('MenuContact');
    await visit('contact', 'Contact');
    await fill({ ContactNameInput: 'Agroquímica Ficticia' });
    await press('ContactSendButton');
    await visit('contact-error', 'ContactMessageInput');
    await fill({ ContactMessageInput: 'Mensaje ficticio' });
    // The preview's panel is hidden at phone width.
    await page.getByLabel('Mail and phone apps installed').dispatchEvent('click');
    await press('ContactSendButton');
    await visit('contact-no-mail-app', 'ContactAddress');
    await closePanel();
    await press('BackButton');
    await visit('confirmation', 'ConfirmPanel');
  },
  backup: async ({ page, press, closePanel, visit }) => {
    await installUserDatabase(page, Buffer.from('not a SQLite file '.repeat(100)));
    await visit('user-data-damaged', 'EmptyState');
    await press('BackupButton');
    await visit('backup-damaged', 'DamagedDataNotice');
    await press('StartEmptyButton');
    await visit('backup-start-empty', 'ConfirmPanel');
    await closePanel();
    await pickBackupFile(page, {
      name: 'bitacora.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Fecha,Cliente'),
    });
    await visit('backup-refused', 'BackupFileError');
    await pickBackupFile(page, 'test/fixtures/backup-v1.json');
    await visit('backup-confirmation', 'RestoreButton');
    await press('RestoreButton');
    await visit('backup-restored', 'RestoreResult');
  },
};

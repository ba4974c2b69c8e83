import { installLogbook, saveForm } from '../logbookActions.js';
import { buildClient, buildEntry } from '../logbookFactory.js';
import {
  failFileReads,
  failNextFileWrite,
  failSqlStatements,
  installFullDatabase,
  interceptRequest,
  relaunchWithPendingUserDatabase,
  SQL_FRAGMENTS,
  triggerRenderingError,
} from '../screenFaults.js';

export default {
  startup: async ({ page, press, visit }) => {
    const rejectRead = await relaunchWithPendingUserDatabase(page);
    await press('LogbookTab');
    await visit('query-loading', 'Logbook');
    await rejectRead();
    await visit('query-failed', 'EmptyState');
    await press('HomeTab');
    await press('CalculatorShortcut');
    await triggerRenderingError(page);
    await visit('rendering-failed', 'RecoveryScreen');
    const catalogRead = await interceptRequest(page, '**/catalog.db', () => page.reload());
    await visit('startup-loading');
    await catalogRead.fulfill({ body: '' });
    await visit('startup-failed', 'RecoveryScreen');
  },
  reads: async ({ page, press, fill, visit }) => {
    await press('CalculatorShortcut');
    await press('CalculatorProductField');
    await failSqlStatements(page, SQL_FRAGMENTS.product);
    await fill({ SheetSearchInput: 'Clavis' });
    await press('ProductRow', 'Clavis');
    await visit('calculator-product-failed', 'QueryErrorNotice');

    await installLogbook(page, { clients: [buildClient()] });
    await press('ClientRow');
    await press('AddEntryButton');
    await press('NewClientButton');
    await fill({ NameInput: 'Rancho Sur' });
    await failSqlStatements(page, SQL_FRAGMENTS.clients);
    await failSqlStatements(page, SQL_FRAGMENTS.sites);
    await saveForm(page, 'EntryForm');
    await visit('entry-client-failed', 'QueryErrorNotice');
  },
  storage: async ({ page, press, fill, closePanel, visit }) => {
    await installFullDatabase(page, ['clients', 'calcPresets'], {
      clients: [buildClient()],
      entries: [buildEntry()],
    });
    await press('ExportButton');
    await page.getByRole('radio', { name: /^(Todo|All)$/ }).click();
    await failNextFileWrite(page);
    await press('CreateExportButton');
    await visit('export-failed', 'ExportError');
    await failFileReads(page);
    await press('CreateExportButton');
    await visit('report-preview-failed', 'EmptyState');
    await press('BackButton');
    await press('BackButton');

    await press('HomeTab');
    await press('CalculatorShortcut');
    await fill({ DoseInput: '1.5', AreaInput: '12' });
    await press('SavePresetButton');
    await fill({ PresetNameInput: 'Aspersora' });
    await press('ConfirmPresetButton');
    await visit('preset-save-failed', 'PresetSaveError');
    await closePanel();
    await press('BackButton');

    await press('LogbookTab');
    await press('AddClientButton');
    await fill({ NameInput: 'Rancho Norte' });
    await press('SaveButton');
    await visit('save-failed', 'Toast');
  },
};

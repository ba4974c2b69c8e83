import { getVisible } from '../locators.js';
import { addClient, installLogbook, saveForm, typeProduct } from '../logbookActions.js';
import { buildLogbook } from '../logbookFactory.js';

export default {
  presets: async ({ press, fill, closePanel, visit }) => {
    await press('CalculatorShortcut');
    await visit('calculator-empty', 'DoseInput');
    await press('PresetsButton');
    await visit('presets-empty', 'EmptyState');
    await closePanel();
    await fill({ DoseInput: '1,500', AreaInput: '10000.01', TankInput: '200' });
    await visit('calculator-errors', 'DoseInput');
    await fill({ DoseInput: '1.5', AreaInput: '12', SprayInput: '200' });
    await press('SavePresetButton');
    await fill({ PresetNameInput: 'Aspersora' });
    await visit('preset-form', 'PresetNameInput');
    await press('ConfirmPresetButton');
    await press('PresetsButton');
    await visit('presets', 'PresetRow');
    await press('PresetRow');
    await press('DoseUnitField');
    await visit('dose-units', 'DoseUnitPanel');
    await closePanel();
    await press('CalculatorProductField');
    await fill({ SheetSearchInput: 'lannate' });
    await press('ProductRow', 'Lannate');
    await visit('calculator-no-label-dose', 'LabelCard');
    await press('PresetsButton');
    await press('PresetRow');
    await visit('preset-conflict', 'PresetConflict');
  },
  application: async ({ page, press, fill, closePanel, visit }) => {
    await fill({ SearchInput: 'cogollero maiz' });
    await press('ProductRow', 'Decis Forte');
    await press('CalculateDoseButton');
    await visit('calculator', 'DoseInput');
    await fill({ AreaInput: '2.5', SprayInput: '300', TankInput: '200' });
    await visit('calculator-result', 'FullLoads');
    await fill({ DoseInput: '900' });
    await visit('calculator-dose-warning', 'DoseRangeNotice');
    await press('CalculatorUseField');
    await visit('label-uses', 'UseOption');
    await closePanel();
    await fill({ DoseInput: '125' });
    await press('SaveToLogbookButton');
    await visit('entry-form', 'ClientField');
    await press('NewClientButton');
    await fill({ NameInput: 'Rancho Norte' });
    await visit('client-form', 'NameInput');
    await saveForm(page, 'EntryForm');
    await press('NewSiteButton');
    await fill({ NameInput: 'Lote 3', SiteAreaInput: '2.5' });
    await visit('site-form', 'NameInput');
    await saveForm(page, 'EntryForm');
    await press('AuditSection');
    await visit('entry-audit', 'IntervalField');
    await saveForm(page, 'EntryDetail');
    await visit('entry', 'RestrictionRow');
    await press('LogbookTab');
    await visit('logbook', 'SiteCard');
    await press('SiteCardHeader');
    await visit('site', 'SiteDetail', 'Lote 3');
    await press('EntryRow');
    await press('RepeatEntryButton');
    await visit('entry-form-repeated-group', 'RepeatedGroupNotice');
    await fill({ TotalInput: '300', AreaInput: '3' });
    await visit('entry-form-stale-total', 'TotalNotice');
  },
  livestock: async ({ page, openPath, openProduct, press, fill, visit }) => {
    await press('LogbookTab');
    await visit('logbook-empty', 'AddClientButton');
    await addClient(page, 'Sociedad Ganadera Ficticia de los Altos y la Ciénega, S.P.R. de R.L.');
    await visit('client-empty', 'AddEntryButton');
    await openProduct('Endectoplex TF');
    await visit('product-livestock', 'ToxicBand');
    await press('CalculateDoseButton');
    await visit('pest-choice', 'PestOption');
    await press('PestOption');
    await fill({ AreaInput: '40', LiveWeightInput: '350' });
    await visit('calculator-livestock', 'CalculatorResult');
    await press('SaveToLogbookButton');
    await visit('entry-form-livestock', 'TotalInput');
    await press('ClientField');
    await visit('client-picker', 'ClientOption');
    await press('ClientOption');
    await saveForm(page, 'EntryDetail');
    await visit('entry-livestock', 'RestrictionRow');
    await press('LogbookTab');
    await press('ClientRow');
    await press('DeleteButton');
    await visit('client-deletion', 'ConfirmPanel');
    await page.getByRole('dialog').getByRole('button').last().click();
    await getVisible(page, 'AddClientButton').waitFor();
    await press('HomeTab');
    await visit('entry-missing', 'EmptyState');
    await openPath('/export');
    await visit('export-no-clients', 'EmptyState');
  },
  export: async ({ page, press, fill, closePanel, visit }) => {
    await press('LogbookTab');
    await addClient(page, 'Rancho Norte');
    await press('AddEntryButton');
    await press('SaveButton');
    await visit('entry-form-errors', 'ProductField');
    await press('DateField');
    await visit('date-picker', 'DatePickerInput');
    await press('DatePickerConfirm');
    await press('TreatmentKindField');
    await visit('treatment-kinds', 'BottomPanel');
    await closePanel();
    await press('CropField');
    await fill({ SheetSearchInput: 'chile' });
    await visit('crop-picker', 'CropRow');
    await press('CropRow');
    await typeProduct(page, 'Jabón de la casa');
    await fill({ DoseInput: '2', AreaInput: '1.5' });
    await saveForm(page, 'EntryDetail');
    await visit('entry-unknown-intervals', 'RestrictionRow');
    await press('RecordIntervalsButton');
    await visit('intervals-form', 'IntervalField');
    await press('BackButton');
    await press('BackButton');
    await visit('client', 'EntryRow');
    await press('ExportButton');
    await visit('export', 'ExportSummary');
    await press('CreateExportButton');
    await visit('report-preview', 'ShareReportButton');
  },
  clients: async ({ page, press, fill, visit }) => {
    await installLogbook(
      page,
      buildLogbook({ entryCount: 60, clientCount: 6, lastDate: '2020-06-30' }),
    );
    await visit('logbook-many-clients', 'SiteCard');
    await press('ShowAllSitesButton');
    await visit('sites', 'SiteList', 'Lote');
    await press('BackButton');
    await fill({ ClientSearchInput: 'zzzz' });
    await visit('logbook-no-matches', 'EmptyState');
    await fill({ ClientSearchInput: 'rancho' });
    await visit('logbook-search', 'ClientRow');
    await press('ClientRow');
    await press('ExportButton');
    await visit('export-empty-range', 'ExportSummary', /\S/);
  },
};

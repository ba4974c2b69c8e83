import { getVisible } from './locators.js';
import {
  addClient,
  fillInputs,
  installUserDatabase,
  saveForm,
  typeProduct,
} from './logbookActions.js';
import { findProductId, findProductIdWhere } from './realProducts.js';

const LONGEST_NAME_CONDITION = 'length(tradeName) = (SELECT max(length(tradeName)) FROM products)';

const createActions = (page, onScreen) => {
  const locate = (testID, hasText) => getVisible(page, testID).filter({ hasText }).first();
  const openPath = (path) => page.goto(new URL(path, page.url()).href);
  return {
    page,
    openPath,
    openProduct: (tradeName) => openPath(`/product/${findProductId(tradeName)}`),
    press: (testID, hasText) => locate(testID, hasText).click(),
    fill: (textsByTestID) => fillInputs(page, textsByTestID),
    visit: async (name, testID, hasText) => {
      await locate(testID, hasText).scrollIntoViewIfNeeded();
      await onScreen(name);
    },
  };
};

/** Flows that pass through every screen. They use only test ids and catalog names: any language. */
const TOURS = {
  search: async ({ press, fill, visit }) => {
    await visit('home', 'SearchInput');
    await fill({ SearchInput: 'glifozato' });
    await visit('search-no-matches', 'SpellingSuggestion');
    await fill({ SearchInput: 'carbofuran' });
    await visit('search-prohibited', 'ProhibitionNotice');
    await fill({ SearchInput: 'cogollero maiz' });
    await visit('search-use', 'ProductRow', 'Clavis');
    await fill({ SearchInput: 'gusano' });
    await press('SeeAllButton');
    await visit('search-all-matches', 'SearchMatchesScreen');
    await press('BackButton');
    await fill({ SearchInput: 'glifosato' });
    await visit('search-results', 'EntityRow', 'Glifosato');
    await press('EntityRow', 'Glifosato');
    await visit('product-list', 'ProductRow', 'Faena Clásico');
  },
  browse: async ({ press, fill, visit }) => {
    await press('BrowseTab');
    await visit('browse', 'EntityRow');
    await press('FilterButton');
    await visit('filter', 'FilterCount');
    await press('CropFilterField');
    await fill({ SheetSearchInput: 'tomate' });
    await visit('filter-picker', 'FilterPickerSheet', 'Tomate');
  },
  product: async ({ openPath, openProduct, press, visit }) => {
    await openProduct('Faena Fuerte con Transorb 360');
    await visit('product', 'ToxicBand');
    await press('CropField');
    await visit('product-crops', 'CropOption');
    await press('CropOption');
    await visit('product-composition', 'CompositionSection');
    await visit('product-source', 'SourceSection');
    await press('AllResidueLimitsButton');
    await visit('product-residues', 'ResidueSheet');
    await openPath(`/product/${findProductIdWhere(LONGEST_NAME_CONDITION)}`);
    await visit('product-longest-name', 'ToxicBand');
    await openProduct('Lannate');
    await visit('product-danger', 'ToxicBand');
    await press('SameIngredientsButton');
    await visit('same-ingredients', 'ProductRow');
    await openPath('/product/unknown');
    await visit('product-not-found', 'ProductNotFound');
  },
  compare: async ({ press, fill, visit }) => {
    await press('FavouritesTab');
    await visit('favourites-empty', 'EmptyState');
    await press('HomeTab');
    await fill({ SearchInput: 'cogollero maiz' });
    await press('ProductRow', 'Decis Forte');
    await press('FavouriteButton');
    await visit('product-dose', 'DoseText');
    await press('AlternativesButton');
    await visit('alternatives', 'CompareCheckbox');
    await press('CompareCheckbox');
    await press('CompareSelectedButton');
    await visit('compare', 'ComparisonRow');
    await press('FavouritesTab');
    await visit('favourites', 'Favourites', 'Decis Forte');
  },
  application: async ({ page, press, fill, visit }) => {
    await fill({ SearchInput: 'cogollero maiz' });
    await press('ProductRow', 'Decis Forte');
    await press('CalculateDoseButton');
    await visit('calculator', 'DoseInput');
    await fill({ AreaInput: '2.5', SprayInput: '300', TankInput: '200' });
    await visit('calculator-result', 'FullLoads');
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
  },
  livestock: async ({ page, openProduct, press, fill, visit }) => {
    await press('LogbookTab');
    await visit('logbook-empty', 'AddClientButton');
    await addClient(page, 'Sociedad Ganadera Ficticia de los Altos y la Ciénega, S.P.R. de R.L.');
    await visit('client-empty', 'AddEntryButton');
    await openProduct('Endectoplex TF');
    await visit('product-livestock', 'ToxicBand');
    await press('LogApplicationButton');
    await visit('pest-choice', 'PestOption');
    await press('PestOption');
    await fill({ AreaInput: '40', LiveWeightInput: '350' });
    await visit('entry-form-livestock', 'TotalInput');
    await press('ClientField');
    await visit('client-picker', 'ClientOption');
    await press('ClientOption');
    await saveForm(page, 'EntryDetail');
    await visit('entry-livestock', 'RestrictionRow');
  },
  export: async ({ page, press, fill, visit }) => {
    await press('LogbookTab');
    await addClient(page, 'Rancho Norte');
    await press('AddEntryButton');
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
  presets: async ({ press, fill, visit }) => {
    await press('CalculatorShortcut');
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
  },
  menu: async ({ page, openPath, press, fill, visit }) => {
    await press('MenuButton');
    await visit('menu', 'Menu');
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
    await installUserDatabase(page, Buffer.from('not a SQLite file '.repeat(100)));
    await visit('user-data-damaged', 'EmptyState');
    await openPath('/contact');
    await fill({ ContactNameInput: 'Agroquímica Ficticia' });
    await press('ContactSendButton');
    await visit('contact-error', 'ContactMessageInput');
    await press('BackButton');
    await visit('confirmation', 'ConfirmPanel');
  },
};

export const TOUR_NAMES = Object.keys(TOURS);

/** Runs one tour on `page`, a fresh install at Home, and awaits `onScreen(name)` at each stop. */
export const runTour = (tourName, page, onScreen) => TOURS[tourName](createActions(page, onScreen));

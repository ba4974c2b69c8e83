import { screen, waitFor } from '@testing-library/react-native';
import { toLocalDate } from '../../src/domain/dates.js';
import { ROUTES } from '../../src/navigation/routes.js';
import { files } from '../../src/platform/files.js';
import { sqlite } from '../../src/platform/sqlite.js';
import { openUserDatabase } from '../../src/services/database/openUserDatabase.js';
import { buildClient, buildEntry, buildSite } from '../support/logbookFactory.js';
import { findProductId, findUseId } from '../support/realProducts.js';
import { buildFavourite, buildPreset, insertUserData } from '../support/userData.js';
import { findElement, openRoute, pressElement, WAIT_OPTIONS } from './appDriver.js';

const productId = findProductId('Decis Forte');
const otherProductId = findProductId('Clavis');
const useId = findUseId(productId, 'maiz');
const client = buildClient();
const site = buildSite();
const entry = buildEntry({ siteId: site.id, date: toLocalDate(new Date()), preHarvestDays: null });

/** Each route's params, and the testID of an element that appears once its data has loaded. */
const ROUTE_CASES = {
  Home: { testID: 'CatalogVersion' },
  SearchMatches: { params: { kind: 'pest', text: 'gusano' }, testID: 'EntityRow' },
  Browse: { testID: 'IndexRail' },
  Filter: { params: { filter: { cropIds: ['maiz'] } }, testID: 'SelectedValueChip' },
  ProductList: { params: { title: 'Maíz', filter: { cropIds: ['maiz'] } }, testID: 'ProductRow' },
  ProductDetail: { params: { productId, cropId: 'maiz' }, testID: 'SourceSection' },
  Alternatives: { params: { productId, useId }, testID: 'CompareCheckbox' },
  SameIngredients: { params: { productId }, testID: 'CompareCheckbox' },
  Compare: { params: { productId, otherProductId }, testID: 'ComparisonRow' },
  Favourites: { testID: 'RemoveFavouriteButton' },
  Calculator: { params: { productId, useId }, testID: 'LabelCard' },
  Logbook: { testID: 'SiteCard' },
  ClientDetail: { params: { clientId: client.id }, testID: 'EntryRow' },
  ClientForm: { params: { client }, testID: 'NameInput' },
  SiteList: { params: { clientId: client.id }, testID: 'SiteCard' },
  SiteDetail: { params: { clientId: client.id, siteId: site.id }, testID: 'EntryRow' },
  SiteForm: { params: { clientId: client.id, site }, testID: 'SiteAreaInput' },
  EntryDetail: { params: { entryId: entry.id }, testID: 'RestrictionRow' },
  EntryForm: { params: { clientId: client.id, productId, useId }, testID: 'LabelDose' },
  IntervalsForm: { params: { entryId: entry.id }, testID: 'IntervalField' },
  Export: { params: { clientId: client.id }, testID: 'ExportSummary' },
  ReportPreview: {
    params: { file: { path: files.getCachePath('report.pdf') } },
    testID: 'ShareReportButton',
  },
  CatalogUpdate: { testID: 'InstalledVersion' },
  Backup: { testID: 'LastBackup' },
  Menu: { testID: 'MenuLanguage' },
  Manual: { testID: 'ManualRow' },
  ManualPage: { params: { pageId: 'bands' }, testID: 'ManualPage' },
  Contact: { params: { productId }, testID: 'ContactMessageInput' },
  Poisoning: { testID: 'Poisoning' },
  Disclaimer: { testID: 'Disclaimer' },
  About: { testID: 'Coverage' },
};

/** Lists the strings outside a Text element, which a browser draws and a phone rejects. */
const listUnwrappedStrings = () =>
  [screen.toJSON()].flatMap(function listStrings(node) {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStrings);
  });

const expectValidRender = async (testID) => {
  await findElement(testID);
  await waitFor(
    () => expect(screen.UNSAFE_queryByType('ActivityIndicator')).toBeNull(),
    WAIT_OPTIONS,
  );
  expect(listUnwrappedStrings()).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
};

jest.spyOn(console, 'error');
jest.spyOn(console, 'warn');

beforeEach(async () => {
  await insertUserData(await openUserDatabase(sqlite), {
    clients: [client],
    sites: [site],
    logEntries: [entry],
    favourites: [buildFavourite({ productId })],
    calcPresets: [buildPreset()],
  });
});

test.each(Object.keys(ROUTES))('the route %s renders without errors', async (routeName) => {
  const { params, testID } = ROUTE_CASES[routeName];

  await openRoute(routeName, params);

  await expectValidRender(testID);
});

test.each([
  ['Filter', 'CropFilterField', 'EntityRow'],
  ['ProductDetail', 'CropField', 'CropOption'],
  ['ProductDetail', 'AllResidueLimitsButton', 'ResidueSheet'],
  ['Calculator', 'DoseUnitField', 'DoseUnitPanel'],
  ['Calculator', 'PresetsButton', 'PresetRow'],
  ['EntryForm', 'ClientField', 'ClientOption'],
  ['EntryForm', 'ProductField', 'ProductRow'],
  ['Calculator', 'CalculatorUseField', 'UseOption'],
  ['EntryDetail', 'DeleteButton', 'ConfirmPanel'],
])('on %s, the panel of %s renders without errors', async (routeName, buttonTestID, testID) => {
  await openRoute(routeName, ROUTE_CASES[routeName].params);

  await pressElement(buttonTestID);

  await expectValidRender(testID);
});

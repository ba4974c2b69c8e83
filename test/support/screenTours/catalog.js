import { getVisible } from '../locators.js';
import { findProductIdWhere } from '../realProducts.js';

const LONGEST_NAME_CONDITION = 'length(tradeName) = (SELECT max(length(tradeName)) FROM products)';
const COMPANY_SEGMENT_INDEX = 3;

export default {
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
  browse: async ({ page, press, fill, visit }) => {
    await press('BrowseTab');
    await visit('browse', 'EntityRow');
    await getVisible(page, 'BrowseScreen').getByRole('tab').nth(COMPANY_SEGMENT_INDEX).click();
    await visit('browse-companies', 'EntityRow', '3M de México');
    await fill({ BrowseSearchInput: 'zzzz' });
    await visit('browse-no-matches', 'EmptyState');
    await press('FilterButton');
    await visit('filter', 'FilterCount');
    await press('CropFilterField');
    await fill({ SheetSearchInput: 'tomate' });
    await visit('filter-picker', 'FilterPickerSheet', 'Tomate');
    await getVisible(page, 'FilterPickerSheet')
      .getByRole('checkbox', { name: /^Tomat/ })
      .first()
      .click();
    await press('PickerDoneButton');
    await page.getByRole('checkbox', { name: /^(Pecuario|Livestock)$/ }).click();
    await visit('filter-no-matches', 'SelectedValueChip');
    await press('ApplyFilterButton');
    await visit('product-list-empty', 'EmptyState');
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
    await press('ProductRow');
    await press('CompareButton');
    await visit('compare-empty', 'ChooseProductButton');
    await press('ChooseProductButton');
    await fill({ SheetSearchInput: 'decis forte' });
    await visit('product-picker', 'ProductPickerSheet', 'Decis Forte');
    await press('ProductRow', 'Decis Forte');
    await visit('compare-duplicate', 'DuplicateNotice');
    await press('HomeTab');
    await press('HomeTab');
    await press('ProductRow', 'Clavis');
    await press('FavouriteButton');
    await press('BackButton');
    await fill({ SearchInput: '' });
    await visit('home-recent', 'RecentProducts', 'Clavis');
    await press('FavouritesTab');
    await press('FavouritesTab');
    await visit('favourites-comparable', 'CompareModeButton');
    await press('CompareModeButton');
    await press('CompareCheckbox');
    await visit('favourites-selecting', 'CompareCheckbox');
    await press('CompareModeButton');
    await press('RemoveFavouriteButton');
    await visit('favourites-undo', 'Toast', /Deshacer|Undo/);
  },
};

import PagedProductList from '../../components/PagedProductList.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SectionStrip from '../../components/SectionStrip.js';
import { useProductSearch } from '../../hooks/search/useProductSearch.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import EntryList from '../browse/EntryList.js';

/** All the matches of one result group. Params: `kind` and the query `text`. */
const SearchMatchesScreen = ({ route }) => {
  const { kind, text } = route.params;
  const { t } = useTranslation();
  return (
    <Screen testID='SearchMatchesScreen'>
      <ScreenHeader title={t(`search_group_${kind}`)} />
      <SectionStrip title={t('search_results_for', { text: text.trim() })} />
      {kind === 'product' ? <ProductMatches text={text} /> : <EntryList kind={kind} text={text} />}
    </Screen>
  );
};

const ProductMatches = ({ text }) => <PagedProductList pagedProducts={useProductSearch(text)} />;

export default SearchMatchesScreen;

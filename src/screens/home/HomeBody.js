import QueryBoundary from '../../components/QueryBoundary.js';
import { isSearchable } from '../../domain/search/searchQuery.js';
import { useCatalogSearch } from '../../hooks/search/useCatalogSearch.js';
import HomeContent from './HomeContent.js';
import SearchResults from './SearchResults.js';

/** The results of the search `text`, or the home content while there are none. */
const HomeBody = ({ text, onSearch }) => {
  const searchQuery = useCatalogSearch(text);
  const results = searchQuery.data;
  if (searchQuery.isError) return <QueryBoundary query={searchQuery} />;
  if (!results || !isSearchable(results.text)) return <HomeContent onSearch={onSearch} />;
  return <SearchResults results={results} onSearch={onSearch} />;
};

export default HomeBody;

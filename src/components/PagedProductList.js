import { FlashList } from '@shopify/flash-list';
import { useCatalogNavigation } from '../hooks/search/useCatalogNavigation.js';
import ProductRow from './ProductRow.js';
import QueryBoundary from './QueryBoundary.js';

const getProductId = (product) => product.id;

/** Lists the result of `usePagedCatalogQuery` as product rows. Other props go to the FlashList. */
const PagedProductList = ({ pagedProducts: { query, loadNextPage }, ...listProps }) => {
  const { openProduct } = useCatalogNavigation();
  return (
    <QueryBoundary query={query}>
      {(products) => (
        <FlashList
          data={products}
          keyExtractor={getProductId}
          renderItem={({ item }) => <ProductRow product={item} onPress={openProduct} />}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          testID='ProductList'
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
};

export default PagedProductList;

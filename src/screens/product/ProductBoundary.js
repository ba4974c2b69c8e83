import QueryBoundary from '../../components/QueryBoundary.js';
import { useLocalizedProduct } from '../../hooks/product/useLocalizedProduct.js';
import ProductNotFound from './ProductNotFound.js';

/** Renders the loading, error or not-found state of `productId`, and then `children(product)`. */
const ProductBoundary = ({ productId, children }) => (
  <QueryBoundary query={useLocalizedProduct(productId)}>
    {(product) => (product ? children(product) : <ProductNotFound productId={productId} />)}
  </QueryBoundary>
);

export default ProductBoundary;

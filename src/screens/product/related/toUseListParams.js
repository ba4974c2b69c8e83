import { joinParts } from '../../../domain/product/formatProduct.js';

/** Returns the params of the ProductList route that lists every product for a use's crop and pest. */
export const toUseListParams = ({ cropId, cropName, pestId, pestName }) => ({
  title: joinParts([cropName, pestName]),
  filter: { cropIds: [cropId], pestIds: [pestId] },
});

const RESIDUE_LIMITS_SQL = `SELECT residueLimits.*, crops.name AS cropName,
    crops.nameEn AS cropNameEn
  FROM residueLimits
  JOIN crops ON crops.id = residueLimits.cropId
  WHERE ingredientId IN (
    SELECT ingredientId FROM products JOIN recordIngredients USING (recordId) WHERE products.id = ?)
  ORDER BY crops.sortKey, ingredientId, authority, commodity`;

/**
 * Returns the `residueLimits` rows of a product's ingredients, with `cropName` and `cropNameEn`, by
 * crop name.
 */
export const listResidueLimits = (catalog, productId) =>
  catalog.query(RESIDUE_LIMITS_SQL, [productId]);

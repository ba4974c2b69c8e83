/** The statements that index a catalog database, run after its rows are inserted. */
export const CATALOG_INDEX_STATEMENTS = [
  'CREATE INDEX productsByRecord ON products (recordId)',
  'CREATE INDEX productsBySearchKey ON products (searchKey, recordId)',
  'CREATE INDEX recordsByRegistration ON records (registrationKey)',
  'CREATE INDEX recordsByComposition ON records (compositionKey)',
  'CREATE INDEX recordIngredientsByIngredient ON recordIngredients (ingredientId)',
  'CREATE INDEX usesByCrop ON uses (cropId, pestId)',
  'CREATE INDEX usesByPest ON uses (pestId)',
];

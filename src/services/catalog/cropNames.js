/** Loads a Map from each crop id to its English name, which may be null. */
export const loadEnglishCropNames = async (catalog) => {
  const crops = await catalog.query('SELECT id, nameEn FROM crops');
  return new Map(crops.map(({ id, nameEn }) => [id, nameEn]));
};

import { getLocalizedName } from '../search/entityLabels.js';

/** Returns an entry's crop in `language`. A typed or withdrawn crop keeps its stored `cropText`. */
export const formatCropName = ({ cropText, cropNameEn }, language) =>
  getLocalizedName({ name: cropText, nameEn: cropNameEn }, language);

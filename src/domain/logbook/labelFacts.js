import maxBy from 'lodash-es/maxBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { INTERVAL_NEVER, INTERVAL_NO_LIMIT } from '../catalog/constants.js';
import { toDirectionsKey } from '../product/uses.js';
import { formatGroups, getRotationKeys } from '../resistance.js';
import { ROTATION_KEY_SEPARATOR } from './constants.js';

const PASTURE_CROP_ID = 'pastizales-y-potreros';
const KEYWORD_RANKS = { [INTERVAL_NO_LIMIT]: -1, [INTERVAL_NEVER]: Infinity };

/** A concentration inferred from the registration number is approximate, so a record omits it. */
const formatIngredient = (ingredient) => {
  const name = ingredient.printedName ?? ingredient.name;
  return ingredient.concentrationOrigin === 'sheet'
    ? `${name} ${ingredient.concentration} ${ingredient.concentrationUnit}`
    : name;
};

/** Returns the entry columns that preserve a catalog product as it is now. */
export const toProductSnapshot = (product) => ({
  productId: product.id,
  tradeName: product.tradeName,
  registrationNo: product.registrationNo,
  ingredients: product.ingredients.map(formatIngredient).join(' + ') || null,
  resistanceGroups: formatGroups(product.groups),
  rotationKeys: getRotationKeys(product.groups).join(ROTATION_KEY_SEPARATOR) || null,
  toxCategory: product.toxCategory,
  toxPublished: product.toxPublished,
});

/** Lists the uses of `product` (which may be null) on a crop. */
export const listCropUses = (product, cropId) =>
  product?.uses.filter((use) => use.cropId === cropId) ?? [];

/** Lists the uses that an entry may follow: the selected one, else its pest's, else its crop's. */
export const listMatchingUses = (product, { useId, cropId, pestText }) => {
  const cropUses = listCropUses(product, cropId);
  const selectedUse = cropUses.find((use) => use.id === useId);
  if (selectedUse) return [selectedUse];
  const pestUses = cropUses.filter((use) => use.pestName === pestText);
  return pestUses.length > 0 ? pestUses : cropUses;
};

/** Returns the use whose dose applies to an entry, or null when it has none or several may apply. */
export const findLabelUse = (product, entry) => {
  const uses = uniqBy(listMatchingUses(product, entry), toDirectionsKey);
  return uses.length === 1 && uses[0].doseText ? uses[0] : null;
};

/** Returns the use with the longest `field`, or undefined when any of `uses` leaves it unknown. */
const findLongestUse = (uses, field) =>
  uses.every((use) => use[field])
    ? maxBy(uses, (use) => KEYWORD_RANKS[use[field]] ?? Number(use[field]))
    : undefined;

/** Returns an entry's interval columns from the catalog: the longest over `uses`, or null. */
export const readLabelIntervals = (product, uses) => {
  const readLongest = (field, column = field) => findLongestUse(uses, field)?.[column] ?? null;
  return {
    reentryHours: product?.reentryHours ?? null,
    preHarvestDays: readLongest('preHarvestDays'),
    preHarvestText:
      uses.length === 1 ? uses[0].preHarvestText : readLongest('preHarvestDays', 'preHarvestText'),
    grazingDays: readLongest('grazingDays'),
    meatWithdrawalDays: readLongest('meatWithdrawalDays'),
    milkWithdrawalDays: readLongest('milkWithdrawalDays'),
    withdrawalText:
      uses.length === 1
        ? uses[0].withdrawalText
        : readLongest('meatWithdrawalDays', 'withdrawalText'),
  };
};

/** Infers the treatment kind from a catalog product and crop, either of them null, or returns null. */
export const inferTreatmentKind = (product, crop) => {
  if (crop?.kind === 'animal') return 'animals';
  const isGrazed = listCropUses(product, crop?.id).some((use) => use.grazingDays);
  if (isGrazed || crop?.id === PASTURE_CROP_ID) return 'pasture';
  const scopes = product?.scopes ?? [];
  if (crop?.kind === 'plant' || scopes.includes('agricultural')) return 'crop';
  if (scopes.includes('urban')) return 'premises';
  return scopes.includes('livestock') ? 'animals' : null;
};

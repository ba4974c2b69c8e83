/** Product types that have a chip on Home. */
export const MAIN_PRODUCT_TYPES = [
  'herbicide',
  'fungicide',
  'insecticide',
  'acaricide',
  'nematicide',
  'fertilizer',
];

export const PRODUCT_TYPES = [...MAIN_PRODUCT_TYPES, 'other'];

export const USE_SCOPES = ['agricultural', 'urban', 'livestock'];

/** Label band colours, most hazardous first. */
export const TOX_CATEGORIES = ['red', 'yellow', 'blue', 'green', 'none'];

export const CROP_KINDS = ['plant', 'animal', 'site'];

export const PEST_KINDS = ['insect', 'mite', 'fungus', 'weed', 'nematode', 'other'];

export const RESISTANCE_SCHEMES = ['IRAC', 'FRAC', 'HRAC'];

export const AMOUNT_UNITS = ['L', 'mL', 'kg', 'g'];

/** What a label dose is measured against. An `other` dose is displayed and never pre-filled. */
export const DOSE_BASES = ['hectare', 'water', 'liveWeight', 'other'];

/** Interval value for "sin límite" (SL). An interval is decimal text, a keyword or null (unknown). */
export const INTERVAL_NO_LIMIT = 'noLimit';

/** Withdrawal value for a product that must not be used on animals producing that food. */
export const INTERVAL_NEVER = 'never';

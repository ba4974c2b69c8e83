import { INTERVAL_NEVER, INTERVAL_NO_LIMIT } from '../catalog/constants.js';

export const CLIENT_KINDS = ['client', 'ranch', 'company'];

/** What an application treats. It determines which intervals the entry must account for. */
export const TREATMENT_KINDS = ['crop', 'pasture', 'animals', 'premises'];

/** Interval value for "the label gives none", which only the user can record. */
export const INTERVAL_NOT_ON_LABEL = 'notOnLabel';

export const INTERVAL_KEYWORDS = [INTERVAL_NOT_ON_LABEL, INTERVAL_NO_LIMIT, INTERVAL_NEVER];

/** Joins the keys in an entry's `rotationKeys` column. */
export const ROTATION_KEY_SEPARATOR = '|';

export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 300;
export const MAX_NOTES_LENGTH = 2000;

/** The free-text entry columns of the audit section. */
export const AUDIT_TEXT_FIELDS = ['variety', 'equipment', 'weather', 'authorizedBy', 'lotNumber'];

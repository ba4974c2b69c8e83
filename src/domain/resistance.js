import intersection from 'lodash-es/intersection.js';
import intersectionBy from 'lodash-es/intersectionBy.js';
import uniq from 'lodash-es/uniq.js';

/**
 * @typedef {object} ResistanceGroup
 * @property {'IRAC'|'FRAC'|'HRAC'} scheme
 * @property {string} code
 * @property {?string} rotationKey - `IRAC 1` for both 1A and 1B; null for UN and multi-site codes.
 */

/** Returns the scheme and code, such as `IRAC 1A`. */
export const formatGroup = ({ scheme, code }) => `${scheme} ${code}`;

/** Returns the groups as one text, such as `IRAC 1A + IRAC 15`, or null when there is none. */
export const formatGroups = (groups) => groups.map(formatGroup).join(' + ') || null;

/** Returns the distinct rotation keys of `groups`, without the codes that never count as a repeat. */
export const getRotationKeys = (groups) =>
  uniq(groups.map(({ rotationKey }) => rotationKey).filter(Boolean));

/** Returns the rotation keys that two lists of groups have in common. */
const findSharedRotationKeys = (firstGroups, secondGroups) =>
  intersection(getRotationKeys(firstGroups), getRotationKeys(secondGroups));

/**
 * Classifies the change from one product to another: `repeat` when they share a rotation group,
 * `unknown` when an ingredient's group is missing, `exempt` when they share only a UN or multi-site
 * code, and `distinct` when every group is known and none is shared.
 * @param {{groups: ResistanceGroup[], hasAllGroups: boolean}} first - A product.
 * @param {{groups: ResistanceGroup[], hasAllGroups: boolean}} second - Another product.
 */
export const classifyRotation = (first, second) => {
  if (findSharedRotationKeys(first.groups, second.groups).length > 0) return 'repeat';
  if (!first.hasAllGroups || !second.hasAllGroups) return 'unknown';
  const sharesCode = intersectionBy(first.groups, second.groups, formatGroup).length > 0;
  return sharesCode ? 'exempt' : 'distinct';
};

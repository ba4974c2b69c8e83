import groupBy from 'lodash-es/groupBy.js';
import maxBy from 'lodash-es/maxBy.js';
import orderBy from 'lodash-es/orderBy.js';
import sumBy from 'lodash-es/sumBy.js';
import { INTERVAL_NEVER } from '../catalog/constants.js';
import {
  FIELDS_AFTER_REENTRY,
  getIntervalEnd,
  hasIntervalField,
  INTERVAL_FIELDS,
  isNumericInterval,
  listIntervalFields,
  listUnknownFields,
} from './intervals.js';

/**
 * @typedef {object} Restriction - The state of one interval field over a site's entries.
 * @property {string} field - One of `INTERVAL_FIELDS`.
 * @property {'permanent'|'running'|'unknown'|'clear'} state
 * @property {boolean} hasUnknown - When `running`, the true end may be later than `endsAt`.
 * @property {Date} [endsAt] - The latest known end, when `running`.
 * @property {string} [tradeName] - The product that sets a `permanent` or `running` state.
 */

const findLatestEnd = (entries, field) => {
  const ends = entries
    .filter((entry) => isNumericInterval(entry[field]))
    .map((entry) => ({ endsAt: getIntervalEnd(entry, field), tradeName: entry.tradeName }));
  return maxBy(ends, ({ endsAt }) => endsAt.getTime());
};

const getRestriction = (field, { latestEnds, unknownFields, undatedEntries }, now) => {
  const permanentEntry = undatedEntries.find((entry) => entry[field] === INTERVAL_NEVER);
  if (permanentEntry) {
    return { field, state: 'permanent', hasUnknown: false, tradeName: permanentEntry.tradeName };
  }
  const fields = FIELDS_AFTER_REENTRY.includes(field) ? [field, 'reentryHours'] : [field];
  const hasUnknown = fields.some((name) => unknownFields.has(name));
  const latestEnd = maxBy(
    fields.map((name) => latestEnds.get(name)),
    (end) => end?.endsAt.getTime(),
  );
  if (latestEnd?.endsAt > now) return { field, state: 'running', hasUnknown, ...latestEnd };
  return { field, state: hasUnknown ? 'unknown' : 'clear', hasUnknown };
};

/**
 * Computes the status of one site at `now`.
 * @param {object} source - `datedEntries`, whose numeric intervals may be running;
 *   `undatedEntries`, which have an unknown or permanent interval and each stand for `entryCount`
 *   similar entries; and the latest entry's `treatmentKind` and `cropId`, null without entries.
 * @param {Date} now - The current time.
 * @returns {{restrictions: Restriction[], unknownEntries: object[], unknownCount: number}}
 */
export const getSiteStatus = (source, now) => {
  const { datedEntries, undatedEntries, treatmentKind, cropId } = source;
  const currentFields = treatmentKind ? listIntervalFields({ treatmentKind, cropId }) : [];
  const entries = [...datedEntries, ...undatedEntries];
  const fields = INTERVAL_FIELDS.filter(
    (field) =>
      currentFields.includes(field) || entries.some((entry) => hasIntervalField(entry, field)),
  );
  const latestEnds = new Map(fields.map((field) => [field, findLatestEnd(datedEntries, field)]));
  const unknownFields = new Set(undatedEntries.flatMap(listUnknownFields));
  const restrictions = fields
    .map((field) => getRestriction(field, { latestEnds, unknownFields, undatedEntries }, now))
    .filter(({ field, state }) => state !== 'clear' || currentFields.includes(field));
  const unknownEntries = undatedEntries.filter((entry) => listUnknownFields(entry).length > 0);
  return {
    restrictions,
    unknownEntries: orderBy(unknownEntries, 'date', 'desc'),
    unknownCount: sumBy(unknownEntries, 'entryCount'),
  };
};

/** Returns a key that identifies a site, or the entries of a client that have no site. */
export const getSiteKey = ({ clientId, siteId }) => `${clientId}/${siteId ?? ''}`;

const isRunning = ({ state }) => state === 'running';

const isEntryBarred = ({ restrictions }) =>
  restrictions.some(
    (restriction) => restriction.field === 'reentryHours' && isRunning(restriction),
  );

/** Tells whether a site has an interval that is running or unknown. */
export const hasOpenInterval = (site) => site.unknownCount > 0 || site.restrictions.some(isRunning);

/**
 * Adds its status at `now` to each site of `getStatusRows`. Sites that nobody may enter come first,
 * then those with another open interval, each by latest application.
 */
export const buildSiteStatuses = ({ sites, datedEntries, undatedEntries }, now) => {
  const datedBySite = groupBy(datedEntries, getSiteKey);
  const undatedBySite = groupBy(undatedEntries, getSiteKey);
  const statuses = sites.map((site) => {
    const source = {
      datedEntries: datedBySite[getSiteKey(site)] ?? [],
      undatedEntries: undatedBySite[getSiteKey(site)] ?? [],
      treatmentKind: site.treatmentKind,
      cropId: site.cropId,
    };
    return { ...site, ...getSiteStatus(source, now) };
  });
  return orderBy(
    statuses,
    [isEntryBarred, hasOpenInterval, (site) => site.lastEntryDate ?? ''],
    ['desc', 'desc', 'desc'],
  );
};

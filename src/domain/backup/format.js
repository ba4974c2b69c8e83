import { z } from 'zod';
import { presetRowSchema } from '../dose/presets.js';
import { clientRowSchema, entryRowSchema, siteRowSchema } from '../logbook/rowSchemas.js';

export const BACKUP_FORMAT = 'fitoteca-backup';

/** Increment when a migration changes a backed-up column. See docs/user-data.md. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;

const favouriteRowSchema = z.object({
  productId: z.string().min(1),
  tradeName: z.string().min(1),
  registrationNo: z.string().nullable(),
  addedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const recentViewRowSchema = z.object({
  productId: z.string().min(1),
  viewedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const describeTable = (schema, idColumn, references = {}) => ({
  schema,
  idColumn,
  references,
  columns: Object.keys(schema.shape),
});

/** The user tables in a backup, each after those that it references. Derived columns are omitted. */
export const BACKUP_TABLES = {
  clients: describeTable(clientRowSchema, 'id'),
  sites: describeTable(siteRowSchema, 'id', { clientId: 'clients' }),
  logEntries: describeTable(entryRowSchema, 'id', { clientId: 'clients', siteId: 'sites' }),
  calcPresets: describeTable(presetRowSchema, 'id'),
  favourites: describeTable(favouriteRowSchema, 'productId'),
  recentViews: describeTable(recentViewRowSchema, 'productId'),
};

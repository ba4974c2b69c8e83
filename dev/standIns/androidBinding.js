import { MAX_SQL_VARIABLES } from '../../src/services/database/sql.js';

/** Tells whether `sql` is an INSERT, UPDATE or DELETE statement. */
export const isWriteStatement = (sql) => /^\s*(insert|update|delete)\b/i.test(sql);

/**
 * Converts `params` as react-native-sqlite-storage does on Android: only write statements bind
 * typed values; all others bind strings, with null as the empty string.
 */
export const bindLikeAndroid = (sql, params) => {
  if (params.length > MAX_SQL_VARIABLES) {
    throw new Error(`too many SQL variables: ${params.length} exceeds ${MAX_SQL_VARIABLES}`);
  }
  return isWriteStatement(sql) ? params : params.map((value) => String(value ?? ''));
};

import { useUserMutation, useUserQuery } from '../queries.js';

export const LOGBOOK_KEY = 'logbook';

/** A `useUserQuery` that every logbook mutation refetches. */
export const useLogbookQuery = (key, fetchData, options) =>
  useUserQuery([LOGBOOK_KEY, ...key], fetchData, options);

/** A `useUserMutation` that refetches the logbook queries. */
export const useLogbookMutation = (writeData, options) =>
  useUserMutation(writeData, { invalidates: [LOGBOOK_KEY], ...options });

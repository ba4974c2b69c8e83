import { useUserMutation, useUserQuery } from '../queries.js';

export const LOGBOOK_KEY = 'logbook';

/**
 * A `useUserQuery` that every logbook mutation refetches. Its data is dropped with its last screen,
 * so a reopened screen never starts from an outdated status or outdated form values.
 */
export const useLogbookQuery = (key, fetchData, options) =>
  useUserQuery([LOGBOOK_KEY, ...key], fetchData, { gcTime: 0, ...options });

/** A `useUserQuery` that an open form reads once: the form's own save does not refetch it. */
export const useFormQuery = (key, fetchData) =>
  useUserQuery(['logbookForm', ...key], fetchData, { gcTime: 0 });

/** A `useUserMutation` that refetches the logbook queries. */
export const useLogbookMutation = (writeData, options) =>
  useUserMutation(writeData, { invalidates: [LOGBOOK_KEY], ...options });

/** A `useLogbookMutation` whose errors the submitting form presents. */
export const useFormMutation = (writeData) =>
  useLogbookMutation(writeData, { meta: { isErrorHandled: true } });

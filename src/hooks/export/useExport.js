import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { countExportEntries, getFullRange } from '../../services/export/exportEntries.js';
import { createExportFile } from '../../services/export/createExportFile.js';
import { useLogbookQuery } from '../logbook/logbookQueries.js';
import { useAppContext } from '../useAppContext.js';
import { useExclusiveMutation } from '../useExclusiveMutation.js';
import { useTranslation } from '../useTranslation.js';

/** Queries `countExportEntries`. The previous result is placeholder data while `filter` changes. */
export const useExportCount = (filter) =>
  useLogbookQuery(['exportCount', filter], ({ userDb }) => countExportEntries(userDb, filter), {
    enabled: Boolean(filter.clientId),
    placeholderData: keepPreviousData,
  });

/** Queries `getFullRange`. */
export const useFullRange = (clientId) =>
  useLogbookQuery(['fullRange', clientId], ({ userDb }) => getFullRange(userDb, clientId), {
    enabled: Boolean(clientId),
  });

/** Returns the `createExportFile` mutation, in the current language. The caller shows its error. */
export const useCreateExportFile = () => {
  const context = useAppContext();
  const translator = useTranslation();
  const mutation = useMutation({
    mutationFn: (request) => createExportFile(context, request, translator),
    meta: { isErrorHandled: true },
  });
  return useExclusiveMutation(mutation);
};

/** Returns the mutation that opens the share sheet. Cancelling succeeds; the caller shows errors. */
export const useShareFile = () => {
  const { share } = useAppContext();
  return useMutation({
    mutationFn: (file) => share.shareFile(file),
    meta: { isErrorHandled: true },
  });
};

import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { getExportSummary } from '../../services/export/exportEntries.js';
import { createExportFile } from '../../services/export/createExportFile.js';
import { useLogbookQuery } from '../logbook/logbookQueries.js';
import { useAppContext } from '../useAppContext.js';
import { useTranslation } from '../useTranslation.js';

/** Queries `getExportSummary`. The previous result is placeholder data while `filter` changes. */
export const useExportSummary = (filter) =>
  useLogbookQuery(['exportSummary', filter], ({ userDb }) => getExportSummary(userDb, filter), {
    enabled: Boolean(filter.clientId),
    placeholderData: keepPreviousData,
  });

/** Returns the `createExportFile` mutation, in the current language. The caller shows its error. */
export const useCreateExportFile = () => {
  const context = useAppContext();
  const translator = useTranslation();
  return useMutation({
    mutationFn: (request) => createExportFile(context, request, translator),
    meta: { isErrorHandled: true },
  });
};

/** Returns the mutation that opens the share sheet. Cancelling succeeds; the caller shows errors. */
export const useShareFile = () => {
  const { share } = useAppContext();
  return useMutation({
    mutationFn: (file) => share.shareFile(file),
    meta: { isErrorHandled: true },
  });
};

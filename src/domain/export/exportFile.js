import { splitWords } from '../text.js';

export const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

/** About 150 pages. On Android the PDF library abandons a conversion after 30 seconds. */
export const MAX_PDF_ENTRY_COUNT = 1000;

const MAX_CLIENT_NAME_LENGTH = 40;

/** Returns a file name of ASCII letters, digits and hyphens, whatever `clientName` contains. */
export const buildExportFileName = ({ clientName, startDate, endDate, format }, t) => {
  const clientWords = splitWords(clientName.slice(0, MAX_CLIENT_NAME_LENGTH));
  return `${[t('export_file_prefix'), ...clientWords, startDate, endDate].join('-')}.${format}`;
};

/** Returns why an export is refused, `reversedRange`, `noEntries` or `pdfLimit`, or else null. */
export const findExportProblem = ({ startDate, endDate, format, entryCount }) => {
  if (startDate > endDate) return 'reversedRange';
  if (entryCount === 0) return 'noEntries';
  if (format === 'pdf' && entryCount > MAX_PDF_ENTRY_COUNT) return 'pdfLimit';
  return null;
};

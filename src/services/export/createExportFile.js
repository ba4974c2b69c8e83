import { buildCsvHeader, buildCsvRecords } from '../../domain/export/csv.js';
import {
  buildExportFileName,
  findExportProblem,
  MIME_TYPES,
} from '../../domain/export/exportFile.js';
import { buildReportHtml } from '../../domain/export/report.js';
import { formatCropName } from '../../domain/logbook/formatCropName.js';
import { loadEnglishCropNames } from '../catalog/cropNames.js';
import { getClient } from '../logbook/clients.js';
import { countExportEntries, readEntryBatches } from './exportEntries.js';

/** `readEntryBatches` with each `cropText` in `language`. */
const readLocalizedBatches = async ({ userDb, catalog }, filter, language, onBatch) => {
  const cropNamesEn = await loadEnglishCropNames(catalog);
  const localizeEntry = (entry) => {
    const cropNameEn = cropNamesEn.get(entry.cropId);
    const cropText = formatCropName({ cropText: entry.cropText, cropNameEn }, language);
    return cropText === entry.cropText ? entry : { ...entry, cropText };
  };
  await readEntryBatches(userDb, filter, (entries) => onBatch(entries.map(localizeEntry)));
};

const writeCsv = async (context, { filter, fileName }, { t, language }) => {
  const { files } = context;
  const path = files.getCachePath(fileName);
  await files.writeText(path, buildCsvHeader(t));
  await readLocalizedBatches(context, filter, language, (entries) =>
    files.appendText(path, buildCsvRecords(entries, t)),
  );
  return path;
};

const writePdf = async (context, { filter, fileName, clientName }, translator) => {
  const entries = [];
  await readLocalizedBatches(context, filter, translator.language, (batch) =>
    entries.push(...batch),
  );
  const report = { ...filter, clientName, entries, createdAt: context.clock.now() };
  return context.pdf.createPdf({ html: buildReportHtml(report, translator), fileName });
};

const WRITERS = { csv: writeCsv, pdf: writePdf };

/**
 * Writes a client's entries to a file in the cache directory.
 * @param {object} context - The app context.
 * @param {object} request - An `ExportFilter` with a `format`, `csv` or `pdf`.
 * @param {object} translator - The result of `createTranslator`.
 * @returns {Promise<{path: string, mimeType: string, title: string}>} The argument of `shareFile`.
 */
export const createExportFile = async (context, { format, ...filter }, translator) => {
  const entryCount = await countExportEntries(context.userDb, filter);
  const problem = findExportProblem({ ...filter, format, entryCount });
  if (problem) throw new RangeError(`Export refused: ${problem} (entryCount ${entryCount})`);

  const { name: clientName } = await getClient(context.userDb, filter.clientId);
  const fileName = buildExportFileName({ ...filter, clientName, format }, translator.t);
  const path = await WRITERS[format](context, { filter, fileName, clientName }, translator);
  return { path, mimeType: MIME_TYPES[format], title: fileName };
};

import { readSources } from './readSources.js';
import { buildRecords } from './records/buildRecords.js';
import { buildProducts } from './records/products.js';
import { buildResidueLimits } from './records/residueLimits.js';
import { createReport } from './report/createReport.js';
import { summarizeCatalog } from './report/summarizeCatalog.js';
import { buildTables } from './tables/buildTables.js';
import { createVocabularies } from './vocabulary/createVocabularies.js';

/**
 * Compiles the source tables in `sourcesDirectory`. The same sources give the same result. Throws
 * `SourceError` for a cell that an editor must correct.
 * @returns {{tables: Object<string, object[]>, report: object}} The catalog's tables of row objects,
 *   and the input of `formatReport`.
 */
export const compileCatalog = (sourcesDirectory) => {
  const sources = readSources(sourcesDirectory);
  const report = createReport();
  const vocabularies = createVocabularies(sources, report);
  const records = buildRecords(sources, vocabularies, report);
  const tables = buildTables({
    products: buildProducts(records, sources, report),
    residueLimits: buildResidueLimits(sources.residueLimits, vocabularies, report),
    prohibitionRows: sources.prohibited,
  });
  return { tables, report: { ...report.entries, ...summarizeCatalog(tables) } };
};

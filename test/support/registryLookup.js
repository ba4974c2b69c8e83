import escape from 'lodash-es/escape.js';

const PAGE_SIZE = 20;

/** Creates a fictitious record of the regulator's lookup, keyed by its labels. */
export const buildLookupRecord = (index, overrides = {}) => ({
  Registro: `RSCO-INAC-9999-X${String(index).padStart(5, '0')}-009-010`,
  Empresa: 'EMPRESA FICTICIA, S.A. DE C.V.',
  'Ingrediente activo': 'CIPERMETRINA',
  'Categoría toxicológica': '4',
  'Nombre comercial': `FICTICIO ${index}`,
  Usos: 'APLICACIÓN FOLIAR EN LOS CULTIVOS DE: MAÍZ Y SORGO.*****',
  Vigencia: 'INDETERMINADA',
  ...overrides,
});

const renderRecord = (record) => {
  const fields = Object.entries(record).map(
    ([label, value]) => `<strong>${label}: </strong><br>${escape(value)}<br><br>`,
  );
  return `<div class="modal-body"><p>\n${fields.join('\n')}\n</p></div>`;
};

/** Renders the lookup page of `records` that starts at `offset`. */
export const renderLookupPage = (records, offset) => {
  const pageRecords = records.slice(offset, offset + PAGE_SIZE);
  const range = `Registros ${offset + 1} a ${offset + pageRecords.length} de ${records.length}`;
  return `<!DOCTYPE html><h1>Consulta de Registros</h1><span>${range}</span><a href="#">2</a>
${pageRecords.map(renderRecord).join('\n')}`;
};

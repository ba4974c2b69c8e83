import { SourceError } from '../../read/SourceError.js';
import { toProductId, toRegistrationKey } from '../keys.js';
import { createCellError } from '../sourceCells.js';

const isFromSheet = ({ record }) => record.sourceKind === 'manufacturerSheet';

/** Returns the ids under which the editor's tables can name `product`: by either spelling. */
const listReferenceIds = ({ id, tradeName, identityName, record }) =>
  tradeName === identityName ? [id] : [id, toProductId(tradeName, record.registrationNo)];

/** Lists each trade name once per registration. A sheet replaces the registry's entry for its name. */
const listDistinctProducts = (records, report) => {
  const productsById = new Map();
  for (const record of records) {
    for (const name of record.names) {
      const product = {
        ...name,
        id: toProductId(name.identityName, record.registrationNo),
        record,
      };
      const previous = productsById.get(product.id);
      if (previous && isFromSheet(previous)) {
        const reason = `"${name.tradeName}" is the same product as row ${previous.record.row.rowNumber}; keep one row`;
        throw createCellError(record.row, 'trade_name', reason);
      }
      if (previous && !isFromSheet(product)) {
        report.addOmission(record.row, 'a repeat of a trade name; the name is listed once');
      } else {
        productsById.set(product.id, product);
      }
    }
  }
  return [...productsById.values()];
};

/** A withdrawal without a trade name covers every name of its registration. */
const applyWithdrawals = (products, withdrawalRows, report) => {
  const getTarget = (row) =>
    row.trade_name
      ? toProductId(row.trade_name, row.registration_no)
      : (toRegistrationKey(row.registration_no) ?? '');
  const rowsByTarget = new Map(withdrawalRows.map((row) => [getTarget(row), row]));
  const unmatchedRows = new Set(rowsByTarget.values());

  const remainingProducts = [];
  for (const product of products) {
    const rows = [...listReferenceIds(product), product.record.registrationKey]
      .map((target) => rowsByTarget.get(target))
      .filter(Boolean);
    rows.forEach((row) => unmatchedRows.delete(row));
    if (rows.length > 0) {
      report.addOmission(product.record.row, `${product.tradeName}: withdrawn (${rows[0].reason})`);
    } else {
      remainingProducts.push(product);
    }
  }

  const [unmatchedRow] = unmatchedRows;
  if (unmatchedRow) {
    const reason = 'no product has this trade_name and registration_no; correct or delete the row';
    throw createCellError(unmatchedRow, 'trade_name', reason);
  }
  return remainingProducts;
};

/** Follows the renames back from `row` to the id that the product had first. */
const findFirstId = (row, renamesByNewId) => {
  const visitedRows = new Set();
  let firstId;
  for (let rename = row; rename; rename = renamesByNewId.get(firstId)) {
    if (visitedRows.has(rename)) {
      const reason = 'the renames lead back to this name, which already has its id; delete them';
      throw createCellError(row, 'trade_name', reason);
    }
    visitedRows.add(rename);
    firstId = toProductId(rename.old_trade_name, rename.old_registration_no);
  }
  return firstId;
};

const applyRenames = (products, renameRows, report) => {
  const getNewId = (row) => toProductId(row.trade_name, row.registration_no);
  const getOldId = (row) => toProductId(row.old_trade_name, row.old_registration_no);
  // A correction of case, accents or punctuation leaves the id as it was.
  const effectiveRows = renameRows.filter((row) => getNewId(row) !== getOldId(row));
  const renamesByNewId = new Map(effectiveRows.map((row) => [getNewId(row), row]));
  const usedIds = new Set(products.map(({ id }) => id));

  const knownIds = new Set([...products.flatMap(listReferenceIds), ...effectiveRows.map(getOldId)]);
  for (const row of effectiveRows.filter((rename) => !knownIds.has(getNewId(rename)))) {
    const message = `no product is "${row.trade_name}" with this registration_no`;
    report.addWarning(row, 'trade_name', `${message}; correct or delete the row`);
  }

  return products.map((product) => {
    const row = listReferenceIds(product)
      .map((id) => renamesByNewId.get(id))
      .find(Boolean);
    if (!row) return product;
    const firstId = findFirstId(row, renamesByNewId);
    if (firstId !== product.id && usedIds.has(firstId)) {
      const reason = `another product still has the id of "${row.old_trade_name}"; correct the name in registry.csv or sheets.csv too`;
      throw createCellError(row, 'old_trade_name', reason);
    }
    usedIds.add(firstId);
    return { ...product, id: firstId };
  });
};

/** Returns `{id, tradeName, record}` for each product, after withdrawals and renames. */
export const buildProducts = (records, { withdrawn, renames }, report) => {
  const products = applyWithdrawals(listDistinctProducts(records, report), withdrawn, report);
  if (products.length === 0) {
    throw new SourceError({ fileName: 'registry.csv', reason: 'the sources give no product' });
  }
  return applyRenames(products, renames, report);
};

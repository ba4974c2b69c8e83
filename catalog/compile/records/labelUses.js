import groupBy from 'lodash-es/groupBy.js';
import { parseDose } from '../parse/dose.js';
import { parsePreHarvest, parseWithdrawal } from '../parse/intervals.js';

const CROP_KINDS_BY_SCOPE = { agricultural: 'plant', urban: 'site', livestock: 'animal' };

const READABLE_EXAMPLES = {
  dose: '"0.5-1.5 L/ha", "1500 mL/200 L" or "1 mL/50 kg de peso"',
  preharvest_days: '"7", "SL" or "90 para grano; 47 para forraje"',
  withdrawal: '"Carne: 28 días. Leche: 72 horas"',
};
const VALUE_COLUMNS = Object.keys(READABLE_EXAMPLES);

const reportTextOnly = (row, columnName, report) => {
  const message = `"${row[columnName]}" is shown as text and never pre-filled`;
  report.addWarning(
    row,
    columnName,
    `${message}; if it allows, write it like ${READABLE_EXAMPLES[columnName]}`,
  );
};

const readDose = (row, report) => {
  if (!row.dose) return {};
  const dose = parseDose(row.dose);
  if (dose.doseBasis === 'other') reportTextOnly(row, 'dose', report);
  return { doseText: row.dose, ...dose };
};

const readPreHarvest = (row, report) => {
  if (!row.preharvest_days) return {};
  const intervals = parsePreHarvest(row.preharvest_days);
  if (intervals.preHarvestDays === null && intervals.grazingDays === null) {
    reportTextOnly(row, 'preharvest_days', report);
  }
  return intervals;
};

const readWithdrawal = (row, report) => {
  if (!row.withdrawal) return {};
  const intervals = parseWithdrawal(row.withdrawal);
  if (intervals.meatWithdrawalDays === null && intervals.milkWithdrawalDays === null) {
    reportTextOnly(row, 'withdrawal', report);
  }
  return { withdrawalText: row.withdrawal, ...intervals };
};

/** Two doses or intervals for one treatment are a mistyped row, or a wrong synonym in a vocabulary. */
const reportContradictions = (sheet, uses, report) => {
  const usesByTreatment = groupBy(uses, ({ crop, pest, row }) =>
    JSON.stringify([crop.id, pest?.id, row.timing, row.method]),
  );
  for (const [firstUse, ...otherUses] of Object.values(usesByTreatment)) {
    for (const { row, crop } of otherUses) {
      const columnName = VALUE_COLUMNS.find((name) => row[name] !== firstUse.row[name]);
      if (!columnName) continue;
      const message = `row ${firstUse.row.rowNumber} gives another value for the same use; both are shown`;
      report.addConflict(row, columnName, `${sheet.tradeName}, ${crop.name}: ${message}`);
    }
  }
};

/** Parses a sheet's use rows. A row that repeats another under a synonym of its crop is omitted. */
export const buildLabelUses = (sheet, { crops, pests }, report) => {
  const usesByContent = new Map();
  for (const row of sheet.useRows) {
    const crop = crops.resolve(row, CROP_KINDS_BY_SCOPE[sheet.scopes[0]]);
    const pest = pests.resolve(row, crop);
    const columns = {
      pestName: row.pest_common,
      ...readDose(row, report),
      timing: row.timing,
      method: row.method,
      ...readPreHarvest(row, report),
      ...readWithdrawal(row, report),
    };
    const content = JSON.stringify([crop.id, pest?.id, columns]);
    const original = usesByContent.get(content);
    if (original) {
      report.addOmission(
        row,
        `${sheet.tradeName}, ${row.crop}: repeats row ${original.row.rowNumber}`,
      );
    } else {
      usesByContent.set(content, { row, crop, pest, columns });
    }
  }
  const uses = [...usesByContent.values()];
  reportContradictions(sheet, uses, report);
  return uses;
};

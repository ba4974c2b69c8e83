import { parseDose } from '../parse/dose.js';
import { parsePreHarvest, parseWithdrawal } from '../parse/intervals.js';

const CROP_KINDS_BY_SCOPE = { agricultural: 'plant', urban: 'site', livestock: 'animal' };

const readDose = (row, report) => {
  if (!row.dose) return {};
  const dose = parseDose(row.dose);
  if (dose.doseBasis === 'other') {
    report.addWarning(
      row,
      'dose',
      `"${row.dose}" is shown as text and never pre-filled; a calculable dose reads like ` +
        '"0.5-1.5 L/ha", "1500 mL/200 L" or "1 mL/50 kg de peso"',
    );
  }
  return { doseText: row.dose, ...dose };
};

const readPreHarvest = (row, report) => {
  if (!row.preharvest_days) return {};
  const intervals = parsePreHarvest(row.preharvest_days);
  if (intervals.preHarvestDays === null && intervals.grazingDays === null) {
    report.addWarning(
      row,
      'preharvest_days',
      `"${row.preharvest_days}" is shown as text and counts as unknown; an interval reads like ` +
        '"7", "SL" or "90 para grano; 47 para forraje"',
    );
  }
  return intervals;
};

const readWithdrawal = (row, report) => {
  if (!row.withdrawal) return {};
  const intervals = parseWithdrawal(row.withdrawal);
  if (intervals.meatWithdrawalDays === null && intervals.milkWithdrawalDays === null) {
    report.addWarning(
      row,
      'withdrawal',
      `"${row.withdrawal}" is shown as text and counts as unknown; a withdrawal reads like ` +
        '"Carne: 28 días. Leche: 72 horas"',
    );
  }
  return { withdrawalText: row.withdrawal, ...intervals };
};

/** Parses a sheet's use rows. A row that repeats another under a synonym of its crop is omitted. */
export const buildLabelUses = (sheet, { crops, pests }, report) => {
  const usesByContent = new Map();
  for (const row of sheet.useRows) {
    const crop = crops.resolve(row, CROP_KINDS_BY_SCOPE[sheet.scopes[0]]);
    const pest = pests.resolve(row);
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
  return [...usesByContent.values()];
};

import fc from 'fast-check';
import {
  parsePreHarvest,
  parseReentryHours,
  parseWithdrawal,
} from '../../../catalog/compile/parse/intervals.js';

describe('parsePreHarvest', () => {
  test.each([
    ['7', '7'],
    ['0', '0'],
    ['7,0', '7'],
    ['14 Días', '14'],
    ['24 horas', '1'],
    ['2 semanas', '14'],
    ['SL', 'noLimit'],
    ['S. L.', 'noLimit'],
    ['Sin límite', 'noLimit'],
  ])('%s is %s, with no text', (text, preHarvestDays) => {
    expect(parsePreHarvest(text)).toEqual({
      preHarvestDays,
      grazingDays: null,
      preHarvestText: null,
    });
  });

  test.each([
    ['90 para grano; 47 para forraje', '90'],
    ['45 para forraje y 75 para grano', '75'],
    ['Grano: 30 días. Forraje: 7 días', '30'],
    ['SL; 7 en invernadero', '7'],
    ['7 a 14', '14'],
  ])('%s keeps its text and counts as %s', (text, preHarvestDays) => {
    expect(parsePreHarvest(text)).toMatchObject({ preHarvestDays, preHarvestText: text });
  });

  test('a grazing interval is not a pre-harvest interval', () => {
    expect(parsePreHarvest('7 (entrada del ganado)')).toEqual({
      preHarvestDays: null,
      grazingDays: '7',
      preHarvestText: null,
    });
  });

  test.each([
    '3 meses',
    '3 (meses)',
    'Antes de la 4a hoja',
    '7 para grano; consultar para forraje',
    '14 (no alimentar ganado)',
    '-7',
    '14/07/2026',
  ])('%s keeps its text and stays unknown', (text) => {
    expect(parsePreHarvest(text)).toEqual({
      preHarvestDays: null,
      grazingDays: null,
      preHarvestText: text,
    });
  });

  test('compound text counts with its longest value in any order', () => {
    const property = fc.property(fc.array(fc.nat(365), { minLength: 1 }), (values) => {
      const text = values.map((days) => `${days} para grano`).join('; ');
      expect(parsePreHarvest(text).preHarvestDays).toBe(String(Math.max(...values)));
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('parseWithdrawal', () => {
  test.each([
    ['28 días antes del sacrificio', '28', null],
    ['28 días antes del sacrificio. No se recomienda en bovinos lecheros', '28', 'never'],
    [
      'Carne: 122 días después de la última aplicación. No usar en vacas en producción de leche para consumo humano',
      '122',
      'never',
    ],
    ['Carne: 28 días. No usar en animales productores de leche para consumo humano', '28', 'never'],
    ['Carne 28 días, leche 72 horas', '28', '3'],
    ['Carne: 28 días; Leche: no usar', '28', 'never'],
    ['Carne y leche: 0 días', '0', '0'],
    ['No usar en vacas lecheras 28 días antes del parto', null, null],
    ['28 días', null, null],
  ])('%s', (text, meatWithdrawalDays, milkWithdrawalDays) => {
    expect(parseWithdrawal(text)).toEqual({ meatWithdrawalDays, milkWithdrawalDays });
  });
});

describe('parseReentryHours', () => {
  test.each([
    ['0', '0'],
    ['12', '12'],
    ['12 hrs.', '12'],
    ['2 días', '48'],
    ['SL', 'noLimit'],
    ['Cuando seque', null],
  ])('%s is %s', (text, expectedHours) => {
    expect(parseReentryHours(text)).toBe(expectedHours);
  });
});

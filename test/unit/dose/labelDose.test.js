import { applyLabelUse, EMPTY_CALCULATOR_FORM } from '../../../src/domain/dose/calculatorForm.js';
import { checkDoseRange, getLabelPrefill } from '../../../src/domain/dose/labelDose.js';

const buildUse = (
  doseMin,
  doseMax,
  doseAmountUnit,
  doseBasis = 'hectare',
  doseBasisQuantity = '1',
) => ({ doseMin, doseMax, doseAmountUnit, doseBasis, doseBasisQuantity, cropKind: 'plant' });

describe('getLabelPrefill', () => {
  test.each([
    ['300 mL/200 L', buildUse('300', '300', 'mL', 'water', '200'), '150', 'mL/100L', 'ha'],
    ['1 L/300 L', buildUse('1', '1', 'L', 'water', '300'), '1', 'L/300L', 'ha'],
    ['2 mL/L', buildUse('2', '2', 'mL', 'water'), '2', 'mL/L', 'ha'],
    ['400–600 mL/ha', buildUse('400', '600', 'mL'), '400', 'mL/ha', 'ha'],
    ['1 mL/50 kg', buildUse('1', '1', 'mL', 'liveWeight', '50'), '1', 'mL/50kg', 'head'],
  ])('pre-fills %s', (_labelText, use, dose, doseUnit, treatedUnit) => {
    expect(getLabelPrefill(use)).toEqual({ dose, doseUnit, treatedUnit });
  });

  test.each([
    ['animal', 'head'],
    ['site', 'm2'],
  ])('measures a dilution for cropKind %s in %s', (cropKind, expected) => {
    const use = { ...buildUse('2', '2', 'mL', 'water'), cropKind };
    expect(getLabelPrefill(use).treatedUnit).toBe(expected);
  });

  test.each(['other', null])('pre-fills nothing for doseBasis %s', (doseBasis) => {
    expect(getLabelPrefill({ doseBasis })).toBeNull();
  });
});

describe('checkDoseRange', () => {
  test.each([
    ['0.5', 'L/ha', 'within'],
    ['0.4', 'L/ha', 'within'],
    ['600', 'mL/ha', 'within'],
    ['0.06', 'mL/m2', 'within'],
    ['500', 'L/ha', 'above'],
    ['600.001', 'mL/ha', 'above'],
    ['0.5', 'mL/ha', 'below'],
    ['500', 'g/ha', 'dimensionMismatch'],
    ['500', 'mL/100L', 'notConvertible'],
  ])('%s %s against 400–600 mL/ha is %s', (dose, doseUnit, expected) => {
    expect(checkDoseRange(buildUse('400', '600', 'mL'), { dose, doseUnit }).status).toBe(expected);
  });

  test('converts a dilution to a dose per hectare', () => {
    const application = {
      dose: '100',
      doseUnit: 'mL/100L',
      treatedQuantity: '2',
      treatedUnit: 'ha',
      waterL: '3000',
    };
    expect(checkDoseRange(buildUse('0.5', '1', 'L'), application)).toMatchObject({
      status: 'above',
      equivalentDose: '1.5',
    });
  });

  test('converts a dose per hectare to a dilution', () => {
    const application = {
      dose: '0.45',
      doseUnit: 'L/ha',
      treatedQuantity: '3',
      treatedUnit: 'ha',
      waterL: '900',
    };
    expect(checkDoseRange(buildUse('300', '300', 'mL', 'water', '200'), application)).toMatchObject(
      { status: 'within', equivalentDose: '150' },
    );
  });
});

describe('applyLabelUse', () => {
  const typedValues = {
    ...EMPTY_CALCULATOR_FORM,
    dose: '9',
    treatedQuantity: '12',
    sprayVolume: '200',
    tankL: '15',
  };

  test('replaces only the dose when the treated unit still applies', () => {
    expect(applyLabelUse(typedValues, buildUse('400', '600', 'mL'))).toEqual({
      ...typedValues,
      dose: '400',
      doseUnit: 'mL/ha',
    });
  });

  test('does not reinterpret hectares as animals', () => {
    expect(applyLabelUse(typedValues, buildUse('1', '1', 'mL', 'liveWeight', '50'))).toMatchObject({
      treatedUnit: 'head',
      treatedQuantity: '',
      sprayVolume: '',
    });
  });

  test('selects m² for premises while the form is empty', () => {
    const use = { ...buildUse('10', '10', 'mL', 'water'), cropKind: 'site' };
    expect(applyLabelUse(EMPTY_CALCULATOR_FORM, use).treatedUnit).toBe('m2');
  });

  test('clears the previous dose when the label dose is not parsed', () => {
    expect(applyLabelUse(typedValues, { doseBasis: 'other' }).dose).toBe('');
  });
});

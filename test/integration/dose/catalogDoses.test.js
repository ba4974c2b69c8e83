import {
  applyLabelUse,
  EMPTY_CALCULATOR_FORM,
  parseCalculatorForm,
} from '../../../src/domain/dose/calculatorForm.js';
import { checkDoseRange } from '../../../src/domain/dose/labelDose.js';
import { toApplication } from '../../../src/domain/dose/mix.js';
import { createTestContext } from '../../support/testContext.js';

const TYPED_FIELDS = { treatedQuantity: '3', liveWeightKg: '350', sprayVolume: '200' };

const getPrefillStatus = (use) => {
  const inputs = parseCalculatorForm({
    ...applyLabelUse(EMPTY_CALCULATOR_FORM, use),
    ...TYPED_FIELDS,
  });
  return checkDoseRange(use, toApplication(inputs)).status;
};

test('every parsed dose in the catalog pre-fills a valid form within its own range', async () => {
  const { catalog } = await createTestContext();
  const uses = await catalog.query(
    `SELECT uses.*, crops.kind AS cropKind FROM uses JOIN crops ON crops.id = cropId
      WHERE doseBasis <> 'other'`,
  );
  expect(uses.length).toBeGreaterThan(1000);
  expect(uses.filter((use) => getPrefillStatus(use) !== 'within')).toEqual([]);
});

import {
  parseCalculatorForm,
  toPresetFormValues,
} from '../../../src/domain/dose/calculatorForm.js';
import { isPresetConflicting, presetRowSchema } from '../../../src/domain/dose/presets.js';
import { createPreset, deletePreset, listPresets } from '../../../src/services/presets/presets.js';
import { createTestContext } from '../../support/testContext.js';

const INPUTS = {
  dose: '0.075',
  doseUnit: 'L/ha',
  treatedQuantity: '1500',
  treatedUnit: 'ha',
  liveWeightKg: null,
  sprayVolume: '300',
  tankL: '15',
};

let context;

const savePreset = (name, selection = {}) =>
  createPreset(context, { name, inputs: INPUTS, selection });
const listNames = async () => (await listPresets(context)).map(({ name }) => name);

beforeEach(async () => {
  context = await createTestContext();
});

test('a preset gives back the same inputs after a relaunch', async () => {
  await savePreset('Mochila');
  await context.close();
  const [preset] = await listPresets(await createTestContext({ directory: context.directory }));
  expect(parseCalculatorForm(toPresetFormValues(preset))).toEqual(INPUTS);
});

test('presets are listed in Spanish alphabetical order', async () => {
  for (const name of ['Zanja', 'Ñame', 'árboles', 'Nogal']) await savePreset(name);
  expect(await listNames()).toEqual(['árboles', 'Nogal', 'Ñame', 'Zanja']);
});

test('deleting a preset keeps the others', async () => {
  const preset = await savePreset('Mochila');
  await savePreset('Tambo');
  await deletePreset(context, preset.id);
  expect(await listNames()).toEqual(['Tambo']);
});

test('presetRowSchema covers every stored column', async () => {
  await savePreset('Mochila', { productId: 'a', useId: '1', tradeName: 'Producto Ficticio' });
  const [preset] = await listPresets(context);
  expect(presetRowSchema.parse(preset)).toEqual(preset);
});

test.each([
  { dose: '0' },
  { tankL: '1,5' },
  { doseUnit: 'oz/acre' },
  { doseUnit: 'mL/0L' },
  { treatedUnit: 'head' },
  { treatedQuantity: '10001' },
])('presetRowSchema refuses %j', async (columns) => {
  const preset = await savePreset('Mochila');
  expect(presetRowSchema.safeParse({ ...preset, ...columns }).success).toBe(false);
});

test.each([
  [{ productId: 'a', useId: '1' }, {}, false],
  [{ productId: 'a', useId: '1' }, { productId: 'a' }, false],
  [{ productId: 'a', useId: '1' }, { productId: 'a', useId: '1' }, false],
  [{ productId: 'a', useId: '1' }, { productId: 'a', useId: '2' }, true],
  [{ productId: 'a' }, { productId: 'b' }, true],
  [{}, { productId: 'b' }, true],
])('a preset for %j conflicts with %j: %s', async (savedSelection, selection, expected) => {
  expect(isPresetConflicting(await savePreset('Mochila', savedSelection), selection)).toBe(
    expected,
  );
});

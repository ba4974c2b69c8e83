import sortBy from 'lodash-es/sortBy.js';
import { presetRowSchema } from '../../domain/dose/presets.js';
import { toSortKey } from '../../domain/text.js';
import { generateId } from '../database/generateId.js';
import { insertRows } from '../database/sql.js';

/** Lists the calculator presets in alphabetical order. */
export const listPresets = async ({ userDb }) => {
  const presets = await userDb.query('SELECT * FROM calcPresets ORDER BY createdAt');
  return sortBy(presets, (preset) => toSortKey(preset.name));
};

/** Stores parsed calculator `inputs` under `name`, with the product that their dose belongs to. */
export const createPreset = async ({ userDb, clock }, { name, inputs, selection }) => {
  const timestamp = clock.now().toISOString();
  const preset = presetRowSchema.parse({
    ...inputs,
    id: await generateId(userDb),
    name,
    productId: selection.productId ?? null,
    useId: selection.useId ?? null,
    tradeName: selection.tradeName ?? null,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  await insertRows(userDb, 'calcPresets', Object.keys(preset), [Object.values(preset)]);
  return preset;
};

/** Deletes the preset with `presetId`. */
export const deletePreset = ({ userDb }, presetId) =>
  userDb.execute('DELETE FROM calcPresets WHERE id = ?', [presetId]);

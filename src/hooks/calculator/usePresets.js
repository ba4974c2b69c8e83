import { createPreset, deletePreset, listPresets } from '../../services/presets/presets.js';
import { useUserMutation, useUserQuery } from '../queries.js';
import { useExclusiveMutation } from '../useExclusiveMutation.js';

const PRESETS_KEY = ['presets'];

/** Queries the calculator presets. */
export const usePresets = () => useUserQuery(PRESETS_KEY, listPresets);

/** Returns the `createPreset` mutation. The caller shows its error. */
export const useCreatePreset = () =>
  useExclusiveMutation(
    useUserMutation(createPreset, { invalidates: PRESETS_KEY, meta: { isErrorHandled: true } }),
  );

/** Returns the `deletePreset` mutation. */
export const useDeletePreset = () => useUserMutation(deletePreset, { invalidates: PRESETS_KEY });

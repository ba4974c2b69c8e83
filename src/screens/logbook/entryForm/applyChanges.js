import isEqual from 'lodash-es/isEqual.js';

/** Sets several fields of `form` (the result of `useForm`) and clears their errors. */
export const applyChanges = (form, changes) => {
  for (const [name, value] of Object.entries(changes)) {
    // `setValue` re-renders the field's watchers even when the value is unchanged.
    if (!isEqual(form.getValues(name), value)) form.setValue(name, value, { shouldDirty: true });
    if (form.getFieldState(name).invalid) form.clearErrors(name);
  }
};

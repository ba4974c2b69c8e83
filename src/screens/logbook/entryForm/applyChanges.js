/** Sets several fields of `form` (the result of `useForm`) and clears their errors. */
export const applyChanges = (form, changes) => {
  for (const [name, value] of Object.entries(changes)) {
    form.setValue(name, value, { shouldDirty: true });
    if (form.getFieldState(name).invalid) form.clearErrors(name);
  }
};

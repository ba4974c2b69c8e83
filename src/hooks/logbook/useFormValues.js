import zipObject from 'lodash-es/zipObject.js';
import { useWatch } from 'react-hook-form';

/** Watches the form fields `names` and returns their values by name. */
export const useFormValues = (control, names) =>
  zipObject(names, useWatch({ control, name: names, exact: true }));

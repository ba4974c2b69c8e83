import { useWatch } from 'react-hook-form';
import { parseCalculatorForm } from '../../domain/dose/calculatorForm.js';
import { parseDoseFields } from '../../domain/dose/doseFields.js';
import { toApplication } from '../../domain/dose/mix.js';

/**
 * Parses the calculator's form on every keystroke. `inputs` is null unless the whole form is valid;
 * `application` then holds the dose fields that are.
 */
export const useCalculatorInputs = (control) => {
  const values = useWatch({ control });
  const inputs = parseCalculatorForm(values);
  return { inputs, application: inputs ? toApplication(inputs) : parseDoseFields(values) };
};

import { useController } from 'react-hook-form';
import { decodeMessage } from '../domain/formFields.js';
import { useTranslation } from './useTranslation.js';

/** Binds a react-hook-form field: `{value, onChange, onBlur, inputRef, error}`, error translated. */
export const useFormField = (control, name) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: inputRef } = field;
  const message = fieldState.error && decodeMessage(fieldState.error.message);
  return { value, onChange, onBlur, inputRef, error: message && t(message.key, message.params) };
};

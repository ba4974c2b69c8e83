import { createContext, useContext } from 'react';

export const TranslationContext = createContext(null);

/** Returns the result of `createTranslator` for the active language, plus `setLanguage`. */
export const useTranslation = () => useContext(TranslationContext);

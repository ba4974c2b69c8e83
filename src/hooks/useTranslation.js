import { createContext, useContext } from 'react';

export const TranslationContext = createContext(null);

/** Returns `{t, language, formatDate, formatDateTime, setLanguage}`. See `createTranslator`. */
export const useTranslation = () => useContext(TranslationContext);

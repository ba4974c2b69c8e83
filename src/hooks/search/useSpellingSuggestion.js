import { useEffect, useState } from 'react';
import { keepPreviousData } from '@tanstack/react-query';
import { suggestSpelling } from '../../services/search/suggestSpelling.js';
import { useCatalogQuery } from '../queries.js';

/** A suggestion costs several searches, so it waits for a pause in typing. */
const DEBOUNCE_MS = 200;

/** Returns the likely spelling of `text`, if there is one. */
export const useSpellingSuggestion = (text) => {
  const [debouncedText, setDebouncedText] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useCatalogQuery(
    ['spelling', debouncedText],
    (catalog) => suggestSpelling(catalog, debouncedText),
    { enabled: debouncedText !== null, placeholderData: keepPreviousData },
  ).data;
};

import { useMemo, useState } from 'react';
import { useQuery } from '@tanstack/react-query';
import { createTranslator, resolveLanguage } from '../i18n/translator.js';
import { createAppContext } from '../services/appContext.js';

const LANGUAGE_KEY = 'language';

/** Opens the stores once and resolves the language. `context` is undefined until they are open. */
export const useAppStartup = (services) => {
  const {
    data: context,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['appContext'],
    queryFn: () => createAppContext(services),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  const [selectedLanguage, setSelectedLanguage] = useState(null);
  const language = resolveLanguage(
    selectedLanguage ?? context?.settings.get(LANGUAGE_KEY) ?? services.appInfo.locale,
  );

  const translation = useMemo(
    () => ({
      ...createTranslator(language),
      setLanguage: async (newLanguage) => {
        setSelectedLanguage(newLanguage);
        await context.settings.set(LANGUAGE_KEY, newLanguage);
      },
    }),
    [context, language],
  );

  return { context, translation, hasFailed: isError, retry: refetch };
};

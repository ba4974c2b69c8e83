import dayjs from 'dayjs';
import 'dayjs/locale/es.js';
import { I18n } from 'i18n-js';
import memoize from 'lodash-es/memoize.js';
import { formatNumber } from '../domain/numbers.js';
import en from './locales/en/index.js';
import es from './locales/es/index.js';

export const LANGUAGES = ['es', 'en'];
const DEFAULT_LANGUAGE = 'es';

/** Formats of the dates that give only a year or a month, by the length of their ISO text. */
const PARTIAL_DATE_FORMATS = { 4: 'YYYY', 7: 'MMM YYYY' };

/** Returns the supported language of a locale tag such as `en-US`, or Spanish. */
export const resolveLanguage = (locale) =>
  LANGUAGES.find((language) => language === locale?.split(/[-_]/)[0]) ?? DEFAULT_LANGUAGE;

/**
 * Creates the string and date formatters of `language`. Given `count`, `t` selects the `one` or
 * `other` form and provides `%{countText}` with thousands grouped.
 */
export const createTranslator = (language) => {
  const i18n = new I18n(
    { es, en },
    { locale: language, defaultLocale: DEFAULT_LANGUAGE, enableFallback: true },
  );
  const translateKey = memoize((key) => i18n.t(key));
  const formatWithPattern = (date, pattern) => dayjs(date).locale(language).format(pattern);

  return {
    language,
    t: (key, params) =>
      params
        ? i18n.t(key, { countText: formatNumber(params.count), ...params })
        : translateKey(key),
    formatDate: (date) =>
      formatWithPattern(date, PARTIAL_DATE_FORMATS[date.length] ?? 'D MMM YYYY'),
    formatLongDate: (date) => formatWithPattern(date, translateKey('long_date_format')),
    formatDateTime: (date) => formatWithPattern(date, 'D MMM YYYY, HH:mm'),
  };
};

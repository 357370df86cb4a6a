import type { Locale } from 'expo-localization';

/** Each language's name in that language, in the order of the picker. */
export const LANGUAGE_NAMES = {
  en: 'English',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  da: 'Dansk',
  de: 'Deutsch',
  es: 'Español',
  fil: 'Filipino',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  nb: 'Norsk',
  pt: 'Português',
  fi: 'Suomi',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  hi: 'हिन्दी',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as readonly Language[];
export const FALLBACK_LANGUAGE: Language = 'en';

type SystemLocale = Pick<Locale, 'languageTag' | 'regionCode'>;

/** Legacy and macrolanguage codes that the systems still report. */
const LANGUAGE_ALIASES: Partial<Record<string, Language>> = {
  no: 'nb',
  nn: 'nb',
  tl: 'fil',
  in: 'id',
};
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

export function findLanguage(tag: string | null | undefined): Language | undefined {
  return LANGUAGES.find((language) => language === tag);
}

function matchLanguage(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (code !== 'zh') {
    return LANGUAGE_ALIASES[code] ?? findLanguage(code);
  }
  // The script subtag precedes the region and overrides it, as in zh-Hans-HK.
  return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0]) ? 'zh-Hant' : 'zh-Hans';
}

/** The first supported language in the system's preference list. */
export function resolveSystemLanguage(systemLocales: readonly SystemLocale[]): Language {
  const matches = systemLocales.map(({ languageTag }) => matchLanguage(languageTag));
  return matches.find((language) => language !== undefined) ?? FALLBACK_LANGUAGE;
}

/**
 * The locale for strings, numbers and dates, such as `de-CH`: the language that `languageSetting`
 * selects, with the region that the system lists for that language.
 */
export function resolveLocale(
  languageSetting: string | null,
  systemLocales: readonly SystemLocale[]
): string {
  const language = findLanguage(languageSetting) ?? resolveSystemLanguage(systemLocales);
  const regionCode = systemLocales.find(
    ({ languageTag }) => matchLanguage(languageTag) === language
  )?.regionCode;
  return regionCode ? `${language}-${regionCode}` : language;
}

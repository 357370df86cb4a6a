import { resolveLocale, resolveSystemLanguage } from './languages';

function createLocales(...languageTags: string[]) {
  return languageTags.map((languageTag) => ({
    languageTag,
    regionCode: /-([A-Z]{2})$/.exec(languageTag)?.[1] ?? null,
  }));
}

describe('resolveSystemLanguage', () => {
  it.each([
    ['zh', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-Hant', 'zh-Hant'],
    ['zh-Hant-CN', 'zh-Hant'],
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh_MO', 'zh-Hant'],
    ['no-NO', 'nb'],
    ['nn-NO', 'nb'],
    ['nb', 'nb'],
    ['tl-PH', 'fil'],
    ['fil-PH', 'fil'],
    ['fi-FI', 'fi'],
    ['in-ID', 'id'],
    ['pt-BR', 'pt'],
    ['es-419', 'es'],
  ])('maps %s to %s', (languageTag, expected) => {
    expect(resolveSystemLanguage(createLocales(languageTag))).toBe(expected);
  });

  it('takes the first supported language of the preference list', () => {
    expect(resolveSystemLanguage(createLocales('pl-PL', 'sv-SE', 'de-DE'))).toBe('sv');
  });

  it('falls back to English when no language is supported', () => {
    expect(resolveSystemLanguage(createLocales('pl-PL', 'cs-CZ'))).toBe('en');
  });
});

describe('resolveLocale', () => {
  it("adds the system's region to the system's language", () => {
    expect(resolveLocale(null, createLocales('de-CH'))).toBe('de-CH');
  });

  it('does not add the region of another language to the setting', () => {
    expect(resolveLocale('fr', createLocales('de-CH'))).toBe('fr');
  });

  it('follows the system when the setting is not a supported language', () => {
    expect(resolveLocale('xx', createLocales('ja-JP'))).toBe('ja-JP');
  });
});

import { LANGUAGES, type Language } from './languages';
import { translations } from './translations';

function flattenStrings(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`)
  );
}

function loadStrings(language: Language): Map<string, string> {
  return new Map(flattenStrings(translations[language] ?? {}));
}

function getPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const englishStrings = loadStrings('en');

describe.each(LANGUAGES)('%s', (language) => {
  const strings = loadStrings(language);

  // CLDR versions disagree on which languages have `one`, and a missing form falls back to English.
  it('has the English keys, including both plural forms', () => {
    expect([...strings.keys()].sort()).toEqual([...englishStrings.keys()].sort());
  });

  it('has the English placeholders in every string', () => {
    for (const [key, text] of strings) {
      const englishText = englishStrings.get(key);
      expect([key, getPlaceholders(text)]).toEqual([key, getPlaceholders(englishText)]);
    }
  });

  it('has no blank string', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

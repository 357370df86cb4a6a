import { LANGUAGES } from './languages';

beforeAll(() => {
  // As on Hermes.
  Reflect.deleteProperty(Intl, 'PluralRules');
  require('./pluralRules');
});

it.each([
  ['en', 0, 'other'],
  ['de-CH', 1, 'one'],
  ['fr', 0, 'one'],
  ['ja', 1, 'other'],
  ['fil', 2, 'one'],
])('selects in %s for a count of %d the form %s', (locale, count, expected) => {
  expect(new Intl.PluralRules(locale).select(count)).toBe(expected);
});

it.each(LANGUAGES)('selects in %s only the two forms that the locale files have', (language) => {
  const rules = new Intl.PluralRules(language);
  const forms = new Set(Array.from({ length: 120 }, (_, count) => rules.select(count)));
  expect(['one', 'other']).toEqual(expect.arrayContaining([...forms]));
});

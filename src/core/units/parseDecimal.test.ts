import fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

test.each([
  ['a full stop', '1.5'],
  ['a comma', '1,5'],
  ['surrounding spaces', ' \u00a01.5\r\n'],
  ['spaces at the mark', '1 , 5'],
  ['a plus sign', '+1.5'],
  ['a trailing zero', '1.50'],
  ['full-width digits', '１．５'],
  ['an ideographic full stop', '1。5'],
  ['Thai digits', '๑.๕'],
  ['Devanagari digits', '१.५'],
  ['Arabic-Indic digits', '١٫٥'],
  ['Persian digits', '۱٫۵'],
  ['invisible marks', '\ufeff\u200e1.5'],
])('parses 1.5 with %s', (_, text) => {
  expect(parseDecimal(text)).toEqual({ status: 'ok', value: 1.5 });
});

test.each([
  [',5', 0.5],
  ['4.', 4],
  ['0,125', 0.125],
])('parses "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: 'ok', value });
});

test.each([
  ['', 'empty'],
  [' \u3000', 'empty'],
  ['.', 'notANumber'],
  ['-', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['Infinity', 'notANumber'],
  ['4²', 'notANumber'],
  ['1½', 'notANumber'],
  ['-1,5', 'negative'],
  ['−2', 'negative'],
  ['1,500', 'ambiguous'],
  ['1.234,5', 'ambiguous'],
  ['1 5', 'ambiguous'],
])('"%s" is %s', (text, status) => {
  expect(parseDecimal(text)).toEqual({ status });
});

test('a number too large for a double is refused', () => {
  expect(parseDecimal('9'.repeat(400))).toEqual({ status: 'notANumber' });
});

test('parses what Intl formats in any supported numbering system', () => {
  const locale = fc.constantFrom('en', 'de', 'th-u-nu-thai', 'hi-u-nu-deva', 'ar-u-nu-arab', 'fa');
  fc.assert(
    fc.property(fc.nat(9999), locale, (tenths, tag) => {
      const value = tenths / 10;
      expect(parseDecimal(value.toLocaleString(tag))).toEqual({ status: 'ok', value });
    }),
    { seed: 1 }
  );
});

test('no text gives a negative or non-finite value', () => {
  const text = fc.string({ unit: fc.constantFrom(...'019.,-+e ๕５') });
  fc.assert(
    fc.property(text, (input) => {
      const parsed = parseDecimal(input);
      return parsed.status !== 'ok' || (parsed.value >= 0 && Number.isFinite(parsed.value));
    }),
    { seed: 1, numRuns: 1000 }
  );
});

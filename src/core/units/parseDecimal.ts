type ParsedDecimal =
  | { readonly status: 'ok'; readonly value: number }
  | { readonly status: 'empty' | 'notANumber' | 'negative' | 'ambiguous' };

/** Arabic-Indic, Persian, Devanagari and Thai digits. NFKC already converts full-width ones. */
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u0e50-\u0e59]/g;
const NATIVE_ZERO_CODES = [0x0e50, 0x0966, 0x06f0, 0x0660];
/** Full stop, comma, the Arabic decimal separator and comma, and the ideographic marks. */
const DECIMAL_MARK = /\s?[.,\u066b\u060c\u3001\u3002]\s?/g;
/** Zero-width characters, direction marks and the byte order mark, which arrive by pasting. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** NFKC would turn "4²" into "42". */
const SUPERSCRIPT_OR_SUBSCRIPT = /[\u00b2\u00b3\u00b9\u2070-\u2089]/;
const SIGNED_DIGITS = /^(?:\+|([-\u2010-\u2015\u2212]))? ?([\d. ]+)$/;
const PLAIN_DECIMAL = /^\d*(?:\.\d*)?$/;
/** "1,500" is 1.5 in German and 1500 in English. */
const THOUSANDS_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;

/**
 * Parses a non-negative number as people type it. The result is `ambiguous` when a mark or space
 * could be a digit group separator, as in "1,500", "1.2.3" and "1 5".
 */
export function parseDecimal(text: string): ParsedDecimal {
  const normalized = normalizeText(text);
  if (normalized === '') {
    return { status: 'empty' };
  }
  const match = SIGNED_DIGITS.exec(normalized);
  if (!match || !/\d/.test(normalized) || SUPERSCRIPT_OR_SUBSCRIPT.test(text)) {
    return { status: 'notANumber' };
  }
  const [, minusSign, digits] = match;
  if (minusSign) {
    return { status: 'negative' };
  }
  if (!PLAIN_DECIMAL.test(digits) || THOUSANDS_GROUP.test(digits)) {
    return { status: 'ambiguous' };
  }
  const value = Number(digits);
  return Number.isFinite(value) ? { status: 'ok', value } : { status: 'notANumber' };
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NATIVE_DIGITS, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .replace(DECIMAL_MARK, '.')
    .trim();
}

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - Math.max(...NATIVE_ZERO_CODES.filter((zeroCode) => zeroCode <= code)));
}

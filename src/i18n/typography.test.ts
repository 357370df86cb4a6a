import type * as Fontkit from 'fontkit';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
import { translations } from './translations';
import { getTypography, WORDMARK_FONT_FAMILY } from './typography';

// fontkit is an ES module that uses `import.meta`, which Node's loader supports and Jest's does not.
const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
const { openSync }: typeof Fontkit = nodeRequire('fontkit');

const FONT_PACKAGES: Record<string, string> = {
  BeVietnamPro: 'be-vietnam-pro',
  Orbitron: 'orbitron',
  Poppins: 'poppins',
  Prompt: 'prompt',
};

function findMissingGlyphs(fontFamily: string, text: string): string[] {
  const [name, weight] = fontFamily.split('_');
  const font = openSync(
    require.resolve(`@expo-google-fonts/${FONT_PACKAGES[name]}/${weight}/${fontFamily}.ttf`)
  ) as Fontkit.Font;
  return [...new Set(text)].filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
  );
}

/** Without the spaces and format characters, which need no glyph. */
function getVisibleText(language: Language): string {
  return (LANGUAGE_NAMES[language] + JSON.stringify(translations[language] ?? {})).replace(
    /[\s\p{Cf}]/gu,
    ''
  );
}

describe.each(LANGUAGES.filter((language) => getTypography(language).regular.fontFamily))(
  '%s',
  (language) => {
    const typography = getTypography(language);

    it.each(['regular', 'medium', 'semibold'] as const)(
      'has every character in the %s font',
      (weight) => {
        expect(
          findMissingGlyphs(typography[weight].fontFamily ?? '', `${getVisibleText(language)}±·–`)
        ).toEqual([]);
      }
    );

    it('has every capital in the display font', () => {
      const capitals = getVisibleText(language).toLocaleUpperCase(language).replace(/\P{L}/gu, '');
      expect(findMissingGlyphs(typography.display.fontFamily ?? '', capitals)).toEqual([]);
    });
  }
);

it.each(['da', 'nb', 'tr'] as const)('avoids Orbitron in %s', (language) => {
  expect(getTypography(language).display.fontFamily).not.toBe(WORDMARK_FONT_FAMILY);
});

import {create, type Font, type Glyph} from 'fontkit';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

// The `imports` of package.json say where each file is.
const open = (file: string) =>
  create(
    readFileSync(createRequire(import.meta.url).resolve(`#fonts/${file}.ttf`)),
  ) as Font;

const family = (name: string) => ({
  normal: open(`${name}-Regular`),
  bold: open(`${name}-Bold`),
});

/** PDFKit takes an open font. Given a file, it would parse it for each PDF, and take four times as long. */
const FAMILIES = [family('Inter'), family('NotoSansSC')] as const;

export interface Lettering {
  fontSize: number;
  bold?: boolean;
  characterSpacing?: number;
}

interface Letter {
  shown: string;
  font: Font;
  glyph: Glyph;
  /** In the font's own units. */
  advance: number;
  /** In ems. */
  width: number;
}

type Weight = 'normal' | 'bold';

/** No one font has every script. A character that neither has is shown as a box. */
function findLetter(shown: string, weight: Weight): Letter {
  const code = shown.codePointAt(0) ?? 0;
  const font = FAMILIES.map(one => one[weight]).find(one =>
    one.hasGlyphForCodePoint(code),
  );
  if (!font) return findLetter('□', weight);
  const glyph = font.glyphForCodePoint(code);
  const advance = glyph.advanceWidth;
  return {shown, font, glyph, advance, width: advance / font.unitsPerEm};
}

// fontkit searches its tables for each character, which is most of the time that a long text takes.
const found: Record<Weight, Map<number, Letter>> = {
  normal: new Map(),
  bold: new Map(),
};

function lettersOf(text: string, weight: Weight) {
  const letters: Letter[] = [];
  for (const character of text) {
    const code = character.codePointAt(0) ?? 0;
    let letter = found[weight].get(code);
    if (!letter)
      found[weight].set(code, (letter = findLetter(character, weight)));
    letters.push(letter);
  }
  return letters;
}

const UNSEEN = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

const shownLetters = (text: string, {bold}: Lettering) =>
  lettersOf(
    text.normalize().replaceAll('\t', ' ').replace(UNSEEN, ''),
    bold ? 'bold' : 'normal',
  );

/** One line of text, in runs of one font each. */
export function inFonts(text: string, style: Lettering) {
  const runs: {text: string; font: Font}[] = [];
  for (const {shown, font} of shownLetters(text, style)) {
    const last = runs.at(-1);
    if (last?.font === font) last.text += shown;
    else runs.push({text: shown, font});
  }
  return runs;
}

/** How wide one line of text is, in points. Kerning is left out, since it is slow to work out and changes little. */
export function widthOf(text: string, style: Lettering) {
  const {fontSize, characterSpacing = 0} = style;
  return shownLetters(text, style).reduce(
    (all, {width}) => all + width * fontSize + characterSpacing,
    0,
  );
}

/** Like fontkit's GlyphRun, for letters that are set one after another. */
class PlainRun {
  readonly glyphs;
  readonly positions;

  constructor(letters: Letter[]) {
    this.glyphs = letters.map(({glyph}) => glyph);
    this.positions = letters.map(({advance}) => ({
      xAdvance: advance,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
  }

  get advanceWidth() {
    return this.positions.reduce((all, {xAdvance}) => all + xAdvance, 0);
  }
}

/** Each font without its kerning and ligatures. */
export const UNSHAPED = new Map<Font, Font>(
  FAMILIES.flatMap(fonts =>
    (['normal', 'bold'] as const).map(weight => [
      fonts[weight],
      Object.assign(Object.create(fonts[weight]), {
        layout: (text: string) => new PlainRun(lettersOf(text, weight)),
      }),
    ]),
  ),
);

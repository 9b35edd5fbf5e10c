import {create, type Font} from 'fontkit';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import type {TFontDictionary} from 'pdfmake/interfaces';

// The `imports` of package.json say where each file is.
const open = (file: string) =>
  create(
    readFileSync(createRequire(import.meta.url).resolve(`#fonts/${file}.ttf`)),
  ) as Font;

const family = (name: string) => ({
  normal: open(`${name}-Regular`),
  bold: open(`${name}-Bold`),
});

const families = {latin: family('Inter'), chinese: family('NotoSansSC')};

/** pdfmake hands these to PDFKit, which takes an open font. Given a file, it would parse it for each PDF, and take four times as long. */
export const fonts = families as unknown as TFontDictionary;

const FAMILIES = ['latin', 'chinese'] as const;

const familyWith = (character: string) =>
  FAMILIES.find(name =>
    families[name].normal.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );

/** Text in runs of one font each, since no one font has every script. A character that neither has is shown as a box. */
export function inFonts(text: string) {
  const runs: {text: string; font: keyof typeof families}[] = [];
  const visible = text
    .normalize()
    .replaceAll('\t', ' ')
    .replace(/(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, '');
  for (const character of visible) {
    const known = character === '\n' ? 'latin' : familyWith(character);
    const run = {text: known ? character : '□', font: known ?? 'latin'};
    const last = runs.at(-1);
    if (last?.font === run.font) last.text += run.text;
    else runs.push(run);
  }
  return runs;
}

/** How wide one line of text is, in points. Kerning is left out, since it is slow to work out and changes little. */
export const widthOf = (
  text: string,
  {fontSize, bold}: {fontSize: number; bold?: boolean},
) =>
  inFonts(text).reduce((width, run) => {
    const font = families[run.font][bold ? 'bold' : 'normal'];
    const advance = font
      .glyphsForString(run.text)
      .reduce((all, glyph) => all + glyph.advanceWidth, 0);
    return width + (advance * fontSize) / font.unitsPerEm;
  }, 0);

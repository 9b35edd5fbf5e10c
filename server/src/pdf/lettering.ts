import type {ContentText, Style} from 'pdfmake/interfaces';
import {inFonts} from './fonts';

export const COLORS = {
  ink: '#0F172A',
  muted: '#5B6B82',
  accent: '#4F46E5',
  bad: '#BE123C',
  band: '#F1F5F9',
  rule: '#E2E8F0',
};

// A column is as wide as its longest word, so one that cannot break would push the others off the page.
const LONG_WORD = /(\S{19,})/;

export const text = (words: string, style: Style = {}): ContentText => ({
  text: words
    .split(LONG_WORD)
    .flatMap((part, index) =>
      inFonts(part).map(run =>
        index % 2 ? {...run, wordBreak: 'break-all' as const} : run,
      ),
    ),
  ...style,
});

export const muted = (words: string, style?: Style) =>
  text(words, {color: COLORS.muted, ...style});

/** The small capitals over a column or a block. */
export const caption = (words: string, style?: Style) =>
  muted(words.toUpperCase(), {
    bold: true,
    fontSize: 7.5,
    characterSpacing: 0.4,
    ...style,
  });

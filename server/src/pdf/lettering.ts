import type {Content} from './blocks';
import {sizeToFit, wrap} from './fitting';
import type {TextStyle} from './marks';

export const COLORS = {
  ink: '#0F172A',
  muted: '#5B6B82',
  accent: '#4F46E5',
  bad: '#BE123C',
  band: '#F1F5F9',
  rule: '#E2E8F0',
};

export const BODY = {fontSize: 9, color: COLORS.ink};
/** The small capitals over a column or a block. */
export const CAPTION = {
  fontSize: 7.5,
  color: COLORS.muted,
  bold: true,
  characterSpacing: 0.4,
};
const LINE_HEIGHT = 1.35;

/** Text that may not wrap, such as a figure, is made smaller if it has to be. */
export type Style = Partial<TextStyle> & {noWrap?: boolean};

export const text =
  (words: string, {noWrap, ...given}: Style = {}): Content =>
  w => {
    const style = {...BODY, ...given};
    const h = style.fontSize * LINE_HEIGHT;
    if (noWrap) style.fontSize = sizeToFit(words, w, style);
    const lines = noWrap ? [words] : words ? wrap(words, w, style) : [];
    return {
      height: lines.length * h,
      marks: lines.map((line, index) => ({
        x: 0,
        y: index * h,
        w,
        h,
        text: line.trimEnd(),
        style,
      })),
    };
  };

export const muted = (words: string, style?: Style) =>
  text(words, {color: COLORS.muted, ...style});

export const caption = (words: string, style?: Style) =>
  text(words.toUpperCase(), {...CAPTION, ...style});

import type {Language} from '../text/languages';
import {blocksOf, gap, text, type Slip} from './blocks';
import {slipLabels} from './labels';
import type {SlipPage} from './paper';
import {typeset, type Paper} from './typeset';

export const MOST_COPIES = 5;
export const LONGEST_HEADER = 200;

/** What every slip of this phone is printed on. */
export interface Stationery extends Paper {
  language: Language;
  company: string;
  header: string;
  footer: string;
}

export function layOut(slip: Slip, stationery: Stationery): SlipPage {
  const header = stationery.header.trim();
  const footer = stationery.footer.trim();
  return typeset(
    blocksOf(
      text(stationery.company, {center: true, bold: true}),
      header && text(header, {center: true}),
      gap,
      text(slip.title.toUpperCase(), {center: true, bold: true}),
      slip.blocks,
      footer && [gap, text(footer, {center: true})],
    ),
    stationery,
  );
}

/** The page once for each copy, marked "Copy 1/2". A lone copy needs no mark. */
export function copiesOf(
  page: SlipPage,
  count: number,
  stationery: Stationery,
): SlipPage[] {
  if (count === 1) return [page];
  return Array.from({length: count}, (_, index) => {
    const mark = slipLabels[stationery.language].copy(index + 1, count);
    const {lines} = typeset([text(mark, {center: true})], stationery);
    return {...page, lines: [...page.lines, ...lines]};
  });
}

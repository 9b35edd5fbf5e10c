import type {Language} from '../text/languages';
import {blocksOf, gap, text, type Slip} from './blocks';
import {slipLabels} from './labels';
import type {SlipPage} from './paper';
import {typeset, type Paper} from './typeset';

/** What every slip of this phone is printed on. */
export interface PageSetup extends Paper {
  language: Language;
  company: string;
  header: string;
  footer: string;
}

export function layOut(slip: Slip, pageSetup: PageSetup): SlipPage {
  const header = pageSetup.header.trim();
  const footer = pageSetup.footer.trim();
  return typeset(
    blocksOf(
      text(pageSetup.company, {center: true, bold: true}),
      header && text(header, {center: true}),
      slip.taxNumber &&
        text(`${slipLabels[pageSetup.language].taxNumber} ${slip.taxNumber}`, {
          center: true,
        }),
      gap,
      text(slip.title.toUpperCase(), {center: true, bold: true}),
      slip.blocks,
      footer && [gap, text(footer, {center: true})],
    ),
    pageSetup,
  );
}

/** The page once for each copy, marked "Copy 1/2". A lone copy needs no mark. */
export function copiesOf(
  page: SlipPage,
  count: number,
  pageSetup: PageSetup,
): SlipPage[] {
  if (count === 1) return [page];
  return Array.from({length: count}, (_, index) => {
    const mark = slipLabels[pageSetup.language].copy(index + 1, count);
    const {lines} = typeset([text(mark, {center: true})], pageSetup);
    return {...page, lines: [...page.lines, ...lines]};
  });
}

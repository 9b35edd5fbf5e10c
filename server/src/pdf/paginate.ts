import type {Block} from './blocks';
import {moved, type Mark} from './marks';

export interface Passage extends Block {
  /** Room above it, except at the top of a page. */
  gap?: number;
  /** Stands above the first passage that has it, and again on each new page. */
  heading?: Block;
}

/** What fits of a block in so much room, and the rest of it. */
function split({height, marks}: Block, room: number): [Block, Block] {
  const fits = ({y, h}: Mark) => y + h <= room;
  const rest = marks.filter(mark => !fits(mark));
  const top = rest.reduce((least, {y}) => Math.min(least, y), height);
  return [
    {height: room, marks: marks.filter(fits)},
    {height: height - top, marks: moved(rest, 0, -top)},
  ];
}

/** Each page's marks. A passage is split only if no page could hold it whole. */
export function paginate(passages: Iterable<Passage>, pageHeight: number) {
  let page: Mark[] = [];
  const pages = [page];
  let y = 0;
  let lastHeading: Block | undefined;

  function place({height, marks}: Block) {
    for (const mark of moved(marks, 0, y)) page.push(mark);
    y += height;
  }

  function turnPage() {
    pages.push((page = []));
    y = 0;
  }

  for (const {gap = 0, heading, ...whole} of passages) {
    if (whole.marks.length === 0) continue;
    let block = whole;
    const isNew = heading !== lastHeading;
    lastHeading = heading;
    const above = gap + (isNew ? (heading?.height ?? 0) : 0);
    if (y > 0 && y + above + block.height > pageHeight) turnPage();
    if (y > 0) y += gap;
    if (heading && (isNew || y === 0)) place(heading);
    while (y + block.height > pageHeight) {
      const [part, rest] = split(block, pageHeight - y);
      if (rest.height === block.height || rest.marks.length === 0) break;
      place(part);
      turnPage();
      if (heading) place(heading);
      block = rest;
    }
    place(block);
  }
  return pages;
}

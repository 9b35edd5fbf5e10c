import './printDialog.css';
import {runsOf} from '@stockslip/app/src/printing/textRuns';
import {barsPath} from '@stockslip/core/productLabels/bars';
import {
  BAR_DOTS,
  COLUMNS,
  DOTS_PER_COLUMN,
  type BarsLine,
  type PageLine,
  type SlipPage,
  type TextLine,
} from '@stockslip/core/slips/paper';
import {qrPath} from '@stockslip/core/slips/qrPath';

// As a thermal printer draws them.
const MM_PER_COLUMN = 1.5;
const MM_PER_MODULE = 0.5;
const MM_PER_DOT = MM_PER_COLUMN / DOTS_PER_COLUMN;

const MM_PER_PIXEL = 25.4 / 96;
/** That of A4. A longer page would be shrunk to fit an office printer's sheet. */
const LONGEST_PAGE_MM = 297;

const SVG = 'http://www.w3.org/2000/svg';

/** Strings among the children become text, never markup. */
function element(className: string, children: (Node | string)[]) {
  const made = Object.assign(document.createElement('div'), {className});
  for (const child of children) made.append(child);
  return made;
}

function textLine(line: TextLine) {
  const pitch = MM_PER_COLUMN * (line.large ? 2 : 1);
  const runs = runsOf(line).map(({text, column, wide}) => {
    const run = element(wide ? 'run wide' : 'run', [text]);
    run.style.left = `${column * pitch}mm`;
    return run;
  });
  const drawn = element('line', runs);
  drawn.classList.toggle('bold', line.bold);
  drawn.classList.toggle('large', line.large);
  return drawn;
}

/** A path of that many modules across and down, drawn at that size. */
function drawing(path: string, modules: number[], [width, height]: number[]) {
  const picture = document.createElementNS(SVG, 'svg');
  picture.setAttribute('viewBox', `0 0 ${modules.join(' ')}`);
  picture.setAttribute('preserveAspectRatio', 'none');
  picture.style.width = `${width}mm`;
  picture.style.height = `${height}mm`;
  picture
    .appendChild(document.createElementNS(SVG, 'path'))
    .setAttribute('d', path);
  return picture;
}

function qrCode(data: string) {
  const {path, side} = qrPath(data);
  const size = side * MM_PER_MODULE;
  return drawing(path, [side, side], [size, size]);
}

const bars = ({modules, moduleDots}: BarsLine) =>
  drawing(
    barsPath(modules),
    [modules.length, 1],
    [modules.length * moduleDots * MM_PER_DOT, BAR_DOTS * MM_PER_DOT],
  );

function drawLine(line: PageLine) {
  if (line.kind === 'text') return textLine(line);
  return line.kind === 'bars' ? bars(line) : qrCode(line.data);
}

function copyOf({width, lines}: SlipPage) {
  const copy = element('copy', lines.map(drawLine));
  copy.style.width = `${COLUMNS[width] * MM_PER_COLUMN}mm`;
  return copy;
}

const printout = element('printout', []);
const paper = new CSSStyleSheet();
document.adoptedStyleSheets.push(paper);

function clear() {
  printout.remove();
  printout.replaceChildren();
  paper.replaceSync('');
}

/** Opens the print dialog with the copies in place of the app, each on a page as long as itself. */
export async function printInDialog(pages: SlipPage[]) {
  // Without its own font, the slip prints in the system's.
  await Promise.allSettled(
    ['IBMPlexMono-Regular', 'IBMPlexMono-Bold'].map(font =>
      document.fonts.load(`1em ${font}`),
    ),
  );
  const copies = pages.map(copyOf);
  printout.replaceChildren(...copies);
  document.body.append(printout);

  const tallest = Math.max(...copies.map(copy => copy.offsetHeight + 1));
  const length = Math.min(Math.ceil(tallest * MM_PER_PIXEL), LONGEST_PAGE_MM);
  paper.replaceSync(
    `@page {size: ${pages[0]?.width}mm ${length}mm; margin: 0}`,
  );

  await document.fonts.ready;
  window.print();
  // A phone's dialog goes on drawing the page after `afterprint`, so the slip stays until the user is back.
  for (const type of ['pointerdown', 'keydown'])
    window.addEventListener(type, clear, {once: true, capture: true});
}

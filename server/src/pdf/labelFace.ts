import {barsOf, darkRuns} from '@stockslip/core/productLabels/bars';
import type {ProductLabel} from '@stockslip/core/productLabels/label';
import type {LabelSheet} from '@stockslip/core/productLabels/sheets';
import {qrModules} from '@stockslip/core/slips/qrModules';
import {linesToFit, sizeToFit} from './fitting';
import {widthOf, type Lettering} from './fonts';
import type {Box, Mark} from './marks';
import {POINTS_PER_MM} from './pages';

const LINE_HEIGHT = 1.2;
/** Office printers feed a sheet up to a millimetre or two out of true. */
const MARGIN = 1.8 * POINTS_PER_MM;
/** From the narrowest that GS1 allows to a little over its nominal size. */
const MODULE = {least: 0.264 * POINTS_PER_MM, most: 0.4 * POINTS_PER_MM};

const lineAt = (
  x: number,
  y: number,
  text: string,
  style: Lettering,
): Mark => ({
  x,
  y,
  w: widthOf(text, style),
  h: style.fontSize * LINE_HEIGHT,
  text,
  style: {...style, color: 'black'},
});

/** Name, price and note, from the top of the box down. Also gives where they end. */
function wording({name, price, note}: ProductLabel, box: Box, size: number) {
  const lines: Mark[] = [];
  let {y} = box;
  function add(text: string, style: Lettering) {
    const fitted = {...style, fontSize: sizeToFit(text, box.w, style)};
    const x = box.x + (box.w - widthOf(text, fitted)) / 2;
    lines.push(lineAt(x, y, text, fitted));
    y += fitted.fontSize * LINE_HEIGHT;
  }

  const nameStyle = {fontSize: size, bold: true};
  for (const line of linesToFit(name, box.w, 2, nameStyle))
    add(line, nameStyle);

  const priceStyle = {fontSize: 1.8 * size, bold: true};
  const noteStyle = {fontSize: 0.85 * size};
  const priceWidth = widthOf(`${price} `, priceStyle);
  const both = priceWidth + widthOf(note, noteStyle);
  if (price && both <= box.w) {
    const x = box.x + (box.w - both) / 2;
    // Nearly a whole em of a line is above its baseline.
    const lowered = 0.96 * (priceStyle.fontSize - noteStyle.fontSize);
    lines.push(
      lineAt(x, y, price, priceStyle),
      lineAt(x + priceWidth, y + lowered, note, noteStyle),
    );
    y += priceStyle.fontSize * LINE_HEIGHT;
  } else {
    if (price) add(price, {...priceStyle, fontSize: 1.4 * size});
    add(note, noteStyle);
  }
  return {lines, bottom: y};
}

function barcodeIn(box: Box, rows: boolean[][]): Mark {
  const {w, h} = box;
  const boxes = rows.flatMap((row, index) =>
    darkRuns(row).map(({start, length}) => ({
      x: (start * w) / row.length,
      y: (index * h) / rows.length,
      w: (length * w) / row.length,
      h: h / rows.length,
    })),
  );
  return {...box, boxes, color: 'black'};
}

/** Where everything stands on one label. A code too long for bars is a QR code beside the words. */
export function faceOf(label: ProductLabel, sheet: LabelSheet): Mark[] {
  const width = sheet.width * POINTS_PER_MM;
  const height = sheet.height * POINTS_PER_MM;
  const box = {
    x: MARGIN,
    y: MARGIN,
    w: width - 2 * MARGIN,
    h: height - 2 * MARGIN,
  };
  const size = Math.max(5.5, height / 11.5);
  const {barcode} = label;
  const bars = barcode ? barsOf(barcode) : undefined;

  function centred(room: Box, fontSize: number) {
    const spare = room.y + room.h - wording(label, room, fontSize).bottom;
    return wording(label, {...room, y: room.y + spare / 2}, fontSize).lines;
  }

  if (!barcode) return centred(box, 1.3 * size);

  if (!bars || bars.length * MODULE.least > width) {
    const side = Math.min(height, width / 2);
    const square = {x: width - side, y: (height - side) / 2, w: side, h: side};
    return [
      ...centred({...box, w: square.x - MARGIN}, size),
      barcodeIn(square, qrModules(barcode)),
    ];
  }

  const {lines, bottom} = wording(label, box, size);
  const caption = {fontSize: sizeToFit(barcode, box.w, {fontSize: 0.8 * size})};
  const captionTop = box.y + box.h - caption.fontSize * LINE_HEIGHT;
  const w = Math.min(width, bars.length * MODULE.most);
  const y = bottom + 1;
  return [
    ...lines,
    lineAt(
      (width - widthOf(barcode, caption)) / 2,
      captionTop,
      barcode,
      caption,
    ),
    barcodeIn({x: (width - w) / 2, y, w, h: captionTop - y}, [bars]),
  ];
}

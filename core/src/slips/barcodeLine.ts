import {barsOf} from '../productLabels/bars';
import {
  COLUMNS,
  DOTS_PER_COLUMN,
  type PageLine,
  type PaperWidth,
} from './paper';

/** A dot is an eighth of a millimetre. Bars of one dot blur into each other. */
const MODULE_DOTS = [3, 2];

/** A code as the widest bars that the paper has room for, or else as a QR code. */
export function barcodeLine(data: string, width: PaperWidth): PageLine {
  const modules = barsOf(data);
  const room = COLUMNS[width] * DOTS_PER_COLUMN;
  const moduleDots =
    modules && MODULE_DOTS.find(dots => modules.length * dots <= room);
  return moduleDots
    ? {kind: 'bars', data, modules, moduleDots}
    : {kind: 'qr', data};
}

import {COLUMNS, type PaperWidth} from '@stockslip/core/slips/paper';
import {useWindowDimensions} from 'react-native';
import {useLayout} from '../../hooks/useLayout';

export const GUTTER = 16;
const MARGIN = 14;
/** A tablet must fit the widest paper beside its printer's card. */
const WIDEST_CELL = {phone: 8, tablet: 7, desk: 11};

/** How large the printer's paper is drawn: each column's `cell`, and the style of the whole `strip`. */
export function usePaperSize(paper: PaperWidth) {
  const {width, scale, fontScale} = useWindowDimensions();
  const columns = COLUMNS[paper];
  const fitting = Math.min(
    (width - 2 * (GUTTER + MARGIN)) / columns,
    WIDEST_CELL[useLayout()] * fontScale,
  );
  // Whole pixels, or the rounding of each letter would add up along a line.
  const cell = Math.floor(fitting * scale) / scale;
  const strip = {width: columns * cell + 2 * MARGIN, paddingLeft: MARGIN};
  return {columns, cell, strip};
}

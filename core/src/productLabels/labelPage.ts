import {barcode, blocksOf, text} from '../slips/blocks';
import {typeset, type Paper} from '../slips/typeset';
import type {ProductLabel} from './label';

/** A label on the slip printer. It has no letterhead, since it is stuck on a shelf or a case. */
export const labelPage = (label: ProductLabel, paper: Paper) =>
  typeset(
    blocksOf(
      text(label.name, {center: true, bold: true}),
      label.price && text(label.price, {center: true, bold: true, large: true}),
      text(label.note, {center: true}),
      label.barcode && [
        barcode(label.barcode),
        text(label.barcode, {center: true}),
      ],
    ),
    paper,
  );

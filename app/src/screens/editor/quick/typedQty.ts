import * as field from '@stockslip/core/checks/fields';
import {meaningsOf} from '../../../components/inputs/decimalText';

/** The quantity that a text means so far: '0' while it is blank, and undefined if it can be none. */
export function typedQty(text: string, decimalSign: string) {
  const [meaning, another] = meaningsOf(text.replace(/[.,]$/, '') || '0', {
    decimalSign,
  });
  // More figures than these are a barcode.
  if (!meaning || another || /\d{7}/.test(meaning)) return undefined;
  return field.qty.safeParse(meaning).success ? meaning : undefined;
}

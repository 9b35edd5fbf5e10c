import {GS1_SEPARATOR} from '@stockslip/core/batches/gs1';

/** A scanner that types sends the mark that ends a GS1 field as Ctrl+], for which a browser enters nothing. */
export const isSeparator = ({ctrlKey, altKey, key}: KeyboardEvent) =>
  ctrlKey && !altKey && key === ']';

export function typeSeparator(field: HTMLInputElement) {
  const end = field.value.length;
  field.setRangeText(GS1_SEPARATOR, end, end, 'end');
  field.dispatchEvent(new Event('input', {bubbles: true}));
}

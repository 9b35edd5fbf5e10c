import type {Charset} from './paper';

export interface TextStyle {
  bold?: boolean;
  center?: boolean;
  /** Twice as wide and twice as tall. */
  large?: boolean;
  /** In place of the printer's chosen character set, so that a test print can try each. */
  charset?: Charset;
}

export interface RowStyle {
  bold?: boolean;
  /** Sets a detail in from the line above it. */
  indent?: boolean;
}

export type Block =
  | ({kind: 'text'; text: string} & TextStyle)
  | ({kind: 'row'; label: string; value: string} & RowStyle)
  | {kind: 'table'; head: string[]; rows: string[][]}
  | {kind: 'signature'; label: string}
  | {kind: 'qr'; data: string}
  | {kind: 'barcode'; data: string}
  | {kind: 'rule'}
  | {kind: 'gap'};

/**
 * What a slip says, whatever the paper. It is plain data, so a screen can pass
 * it on. The layout adds the company, header, footer and copy mark around it.
 */
export interface Slip {
  title: string;
  /** The company's, which then stands under its name. */
  taxNumber?: string | null;
  blocks: Block[];
}

/** Wraps between words, and starts a new line at each line break. */
export const text = (content: string, style: TextStyle = {}): Block => ({
  kind: 'text',
  text: content,
  ...style,
});

/** A label that wraps, and a value at the right edge. */
export const row = (
  label: string,
  value: string,
  style: RowStyle = {},
): Block => ({
  kind: 'row',
  label,
  value,
  ...style,
});

/** Names in the first column and figures in the rest. A long name takes the line above its figures. */
export const table = (head: string[], rows: string[][]): Block => ({
  kind: 'table',
  head,
  rows,
});

export const signature = (label: string): Block => ({kind: 'signature', label});
export const qr = (data: string): Block => ({kind: 'qr', data});
export const barcode = (data: string): Block => ({kind: 'barcode', data});
export const rule: Block = {kind: 'rule'};
export const gap: Block = {kind: 'gap'};

/** Leaves out what does not apply, so that a slip can say `note && text(note)`. */
export const blocksOf = (
  ...parts: (Block | Block[] | false | '' | null | undefined)[]
): Block[] => parts.flatMap(part => part || []);

export const MOST_COPIES = 5;
export const LONGEST_HEADER = 200;

export const CHARSETS = [
  'cp437',
  'cp850',
  'cp858',
  'cp1252',
  'gbk',
  'gb18030',
  'utf8',
  'cp866',
] as const;
export type Charset = (typeof CHARSETS)[number];

export const PAPER_WIDTHS = [58, 80] as const;
/** In millimetres. */
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

export const COLUMNS: Record<PaperWidth, number> = {58: 32, 80: 48};
export const DOTS_PER_COLUMN = 12;
/** How high a barcode's bars are: 10 mm. */
export const BAR_DOTS = 80;

/** Already wrapped, and aligned with spaces, so that whatever shows it has nothing left to decide. */
export interface TextLine {
  kind: 'text';
  text: string;
  charset: Charset;
  bold: boolean;
  large: boolean;
}

export interface BarsLine {
  kind: 'bars';
  data: string;
  /** From the left, margins included. True is dark. */
  modules: boolean[];
  moduleDots: number;
}

export type PageLine = TextLine | BarsLine | {kind: 'qr'; data: string};

/** One copy of a slip, laid out. The preview, the printer's bytes and the shared text all come from it. */
export interface SlipPage {
  width: PaperWidth;
  lines: PageLine[];
  /** False when the character set lacks some of the slip's characters. */
  whole: boolean;
}

export const pageText = ({lines}: SlipPage) =>
  lines.flatMap(line => (line.kind === 'text' ? line.text : [])).join('\n');

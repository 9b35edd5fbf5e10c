export const CHARSETS = [
  'cp437',
  'cp850',
  'cp858',
  'cp1252',
  'gbk',
  'gb18030',
  'utf8',
] as const;
export type Charset = (typeof CHARSETS)[number];

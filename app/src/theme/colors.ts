const constant = {
  brand: '#6366F1',
  /** The brand colour, darkened until white text on it has a contrast of 4.5. */
  primary: '#5B5EEA',
  onPrimary: '#FFFFFF',
  danger: '#E11D48',
  online: '#86EFAC',
  scrim: '#020617',
  paper: '#FFFFFF',
  onPaper: '#000000',
};

const dark = {
  ...constant,
  canvas: '#0F172A',
  surface: '#1E293B',
  raised: '#334155',
  chosen: '#283056',
  ink: '#F1F5F9',
  muted: '#94A3B8',
  line: '#1E3A8A',
  accent: '#A5B4FC',
  good: '#34D399',
  bad: '#FB7185',
  caution: '#FBBF24',
};

export type Palette = typeof dark;

const light: Palette = {
  ...constant,
  canvas: '#F8FAFC',
  surface: '#FFFFFF',
  raised: '#F1F5F9',
  chosen: '#F1F3FF',
  ink: '#0F172A',
  muted: '#64748B',
  line: '#DBEAFE',
  accent: '#4F46E5',
  good: '#047857',
  bad: '#BE123C',
  caution: '#B45309',
};

export const palettes = {dark, light};

export type Scheme = keyof typeof palettes;

/** The colours that text and icons may take. */
export type Tone =
  'ink' | 'muted' | 'accent' | 'good' | 'bad' | 'caution' | 'onPrimary';

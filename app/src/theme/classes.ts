import type {Tone} from './colors';

export const classes = (...names: (string | false | null | undefined)[]) =>
  names.filter(Boolean).join(' ');

// Tailwind finds classes by reading the source, so each is spelled out.
export const toneClasses: Record<
  Tone,
  Record<'text' | 'fill' | 'tint' | 'outline', string>
> = {
  ink: {
    text: 'text-ink',
    fill: 'bg-ink',
    tint: 'bg-ink/15',
    outline: 'border-ink/30 bg-ink/5',
  },
  muted: {
    text: 'text-muted',
    fill: 'bg-muted',
    tint: 'bg-muted/15',
    outline: 'border-muted/30',
  },
  accent: {
    text: 'text-accent',
    fill: 'bg-brand',
    tint: 'bg-accent/15',
    outline: 'border-accent/30 bg-accent/5',
  },
  good: {
    text: 'text-good',
    fill: 'bg-good',
    tint: 'bg-good/15',
    outline: 'border-good/30 bg-good/5',
  },
  bad: {
    text: 'text-bad',
    fill: 'bg-bad',
    tint: 'bg-bad/15',
    outline: 'border-bad/30 bg-bad/5',
  },
  caution: {
    text: 'text-caution',
    fill: 'bg-caution',
    tint: 'bg-caution/15',
    outline: 'border-caution/30 bg-caution/5',
  },
  onPrimary: {
    text: 'text-onPrimary',
    fill: 'bg-onPrimary',
    tint: 'bg-scrim/20',
    outline: 'border-onPrimary/30 bg-onPrimary/5',
  },
};

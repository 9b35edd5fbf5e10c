import nativewind from 'nativewind/preset';
import type {Config} from 'tailwindcss';
import {palettes} from './src/theme/colors';
import {fonts} from './src/theme/fonts';

export default {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [nativewind],
  darkMode: 'class',
  // On a phone each weight is a font file of its own, so `font-bold` names a family.
  corePlugins: {fontWeight: false},
  theme: {
    extend: {
      // A phone takes only the first. A browser would draw in a serif until the font came.
      fontFamily: Object.fromEntries(
        Object.entries(fonts).map(([name, family]) => [
          name,
          [family, name.startsWith('mono') ? 'monospace' : 'sans-serif'],
        ]),
      ),
      colors: Object.fromEntries(
        Object.keys(palettes.dark).map(name => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
      ),
      borderRadius: {card: '20px', control: '14px', sheet: '32px'},
    },
  },
} satisfies Config;

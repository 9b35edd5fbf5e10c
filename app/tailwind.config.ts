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
      fontFamily: fonts,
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

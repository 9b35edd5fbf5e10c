import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {APP_PATH} from '@stockslip/core/api/browser';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const require = createRequire(import.meta.url);

const TEXT_FONTS = ['Inter-Regular', 'Inter-SemiBold', 'Inter-Bold'];
const ICONS = '@react-native-vector-icons/ionicons';

/** Of Inter's many features, the app uses only these. */
const SMALL_FORM = {
  targetFormat: 'woff2',
  keepFeatures: ['kern', 'calt', 'tnum'],
  noHinting: true,
} as const;

const span = (first: number, last: number) =>
  Array.from({length: last - first + 1}, (_, at) => first + at);

/** Latin-1, punctuation, currency signs, arrows and the minus. */
const COMMON_SIGNS = [
  ...span(0x20, 0xff),
  ...span(0x2009, 0x203a),
  ...span(0x20a0, 0x20bf),
  ...span(0x2190, 0x2195),
  0x2212,
];

function iconsNamedIn(code: string) {
  const glyphs: Record<string, number> = require(
    `${ICONS}/glyphmaps/Ionicons.json`,
  );
  // A name before a colon and a number is the table of all icons.
  const quoted = new Set(code.match(/(?<=["'`])[a-z-]+(?=["'`](?!:\d{5}))/g));
  return Object.entries(glyphs).flatMap(([name, sign]) =>
    quoted.has(name) || quoted.has(name.replace(/-outline$/, '')) ? sign : [],
  );
}

/**
 * Cuts Inter and the icons down to the signs that the app's own screens use. A browser
 * fetches a whole font, from fonts.css, only when it meets some other sign.
 */
export const smallFonts = (): Plugin => ({
  name: 'small-fonts',
  enforce: 'post',
  async generateBundle(_, bundle) {
    const emit = (name: string, ending: string, source: string | Buffer) => {
      const hash = createHash('sha256').update(source).digest('hex');
      const fileName = `assets/${name}-${hash.slice(0, 8)}.${ending}`;
      this.emitFile({type: 'asset', fileName, source});
      return APP_PATH + fileName;
    };

    async function fontFace(family: string, folder: string, signs: number[]) {
      const whole = await readFile(require.resolve(`${folder}/${family}.ttf`));
      const small = await subsetFont(
        whole,
        String.fromCodePoint(...signs),
        SMALL_FORM,
      );
      const range = signs.map(sign => `U+${sign.toString(16)}`).join();
      return `@font-face{font-family:${family};src:url(${emit(family, 'woff2', small)});unicode-range:${range}}`;
    }

    const code = Object.values(bundle)
      .map(file => (file.type === 'chunk' ? file.code : ''))
      .join();
    const faces = await Promise.all([
      ...TEXT_FONTS.map(family =>
        fontFace(family, '@stockslip/app/assets/fonts', COMMON_SIGNS),
      ),
      fontFace('Ionicons', `${ICONS}/fonts`, iconsNamedIn(code)),
    ]);

    // Of two faces that both have a sign, the later is used.
    const link = `<link rel="stylesheet" href="${emit('fonts', 'css', faces.join(''))}">`;
    const page = bundle['index.html'];
    if (page?.type === 'asset')
      page.source = String(page.source).replace('</head>', `${link}</head>`);
  },
});

import type {BuildOptions} from 'esbuild';

/** What any bundle of the server's code needs in order to run. */
export const bundling: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  legalComments: 'external',
  // A dependency's misspelt manifest is nothing that an operator can act on.
  logOverride: {'package.json': 'silent'},
  // Some bundled libraries use these, as CommonJS code may.
  define: {
    __filename: 'import.meta.filename',
    __dirname: 'import.meta.dirname',
  },
  // The bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: "import {createRequire as requireFor} from 'node:module'; const require = requireFor(import.meta.url);",
  },
};

import {cp, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {build} from 'esbuild';
import manifest from './package.json' with {type: 'json'};

const source = join(import.meta.dirname, 'src');
const outdir = process.argv[2] ?? join(import.meta.dirname, 'dist');

await build({
  entryPoints: {
    main: join(source, 'main.ts'),
    checkBooks: join(source, 'checkBooks.ts'),
    inviteOwner: join(source, 'inviteOwner.ts'),
    booksWorker: join(source, 'heavy/worker.ts'),
    importWorker: join(source, 'imports/worker.ts'),
    pdfWorker: join(source, 'pdf/worker.ts'),
  },
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Node keeps the whole text in memory. Names stay, for the log's stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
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
});

const migrations = join(outdir, 'migrations');
await rm(migrations, {recursive: true, force: true});
await cp(join(source, 'db/migrations'), migrations, {recursive: true});

for (const font of Object.keys(manifest.imports))
  await cp(new URL(import.meta.resolve(font)), join(outdir, font.slice(1)));
// fontkit's Unicode tables are read from beside the code that uses them.
await cp(
  new URL('data.trie', import.meta.resolve('unicode-properties')),
  join(outdir, 'data.trie'),
);

// With this the folder runs wherever it is copied.
await writeFile(
  join(outdir, 'package.json'),
  JSON.stringify({type: 'module', imports: {'#fonts/*': './fonts/*'}}),
);

import {cp, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {build} from 'esbuild';
import {bundling} from './bundling';
import manifest from './package.json' with {type: 'json'};

const source = join(import.meta.dirname, 'src');
const outdir = process.argv[2] ?? join(import.meta.dirname, 'dist');

await build({
  ...bundling,
  entryPoints: {
    main: join(source, 'main.ts'),
    checkBooks: join(source, 'checkBooks.ts'),
    inviteOwner: join(source, 'inviteOwner.ts'),
    booksWorker: join(source, 'heavy/worker.ts'),
    importWorker: join(source, 'imports/worker.ts'),
    pdfWorker: join(source, 'pdf/worker.ts'),
  },
  outdir,
  // Node keeps the whole text in memory. Names stay, for the log's stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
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

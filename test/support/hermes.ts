import {fileURLToPath} from 'node:url';
import {createContext, runInContext} from 'node:vm';
import {build} from 'esbuild';

const root = fileURLToPath(new URL('../..', import.meta.url));

const REMOVE_WHAT_HERMES_LACKS = `
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
  delete globalThis.WebAssembly;
  globalThis.global = globalThis.window = globalThis.self = globalThis;
`;

/**
 * Loads files, with the packages that Metro would pick, in a context that has
 * none of Node's globals and only the parts of Intl that Hermes has. The engine
 * is still V8. Gives each file's exports by its path.
 */
export async function loadAsOnHermes(files: string[]) {
  const {outputFiles} = await build({
    stdin: {
      contents: `globalThis.loaded = {${files.map(file => `'${file}': require('./${file}')`)}};`,
      resolveDir: root,
    },
    bundle: true,
    write: false,
    platform: 'browser',
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    define: {'process.env.NODE_ENV': '"production"'},
  });

  const context = createContext({
    console,
    setTimeout,
    clearTimeout,
    TextEncoder,
  });
  runInContext(REMOVE_WHAT_HERMES_LACKS + outputFiles[0].text, context);
  return {
    loaded: context.loaded,
    evaluate: (code: string) => runInContext(code, context),
  };
}

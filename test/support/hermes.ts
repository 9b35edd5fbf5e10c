import {fileURLToPath} from 'node:url';
import {createContext, runInContext} from 'node:vm';
import {build} from 'esbuild';

const root = fileURLToPath(new URL('../..', import.meta.url));

const AS_ON_HERMES = `unknownZones => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
  delete globalThis.WebAssembly;

  const withOptions = (Format, adjust) => new Proxy(Format, {
    construct: (_, [locale, options = {}]) => new Format(locale, adjust(options)),
  });
  Intl.NumberFormat = withOptions(Intl.NumberFormat, options =>
    options.currencyDisplay === 'narrowSymbol' ? {...options, currencyDisplay: 'symbol'} : options);
  Intl.DateTimeFormat = withOptions(Intl.DateTimeFormat, options => {
    if (unknownZones.includes(options.timeZone)) throw new RangeError('Invalid timezone name!');
    return options;
  });
}`;

/**
 * A context that has none of Node's globals and only the parts of Intl that
 * Hermes has, which takes its time zones from the phone. The engine is still V8.
 */
export function hermesContext(globals: object, unknownZones: string[] = []) {
  const context = createContext({TextEncoder, atob, btoa, ...globals});
  runInContext(AS_ON_HERMES, context)(unknownZones);
  return context;
}

/** Loads files there, with the packages that Metro would pick. Gives each file's exports by its path. */
export async function loadAsOnHermes(files: string[], unknownZones?: string[]) {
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

  const context = hermesContext(
    {console, setTimeout, clearTimeout},
    unknownZones,
  );
  runInContext(
    `globalThis.global = globalThis.window = globalThis.self = globalThis; ${outputFiles[0].text}`,
    context,
  );
  return {
    loaded: context.loaded,
    evaluate: (code: string) => runInContext(code, context),
  };
}

import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium, type BrowserContextOptions} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap(name =>
        PATH.split(delimiter).map(folder => join(folder, name)),
      );
  const found = candidates.find(existsSync);
  if (!found)
    throw new Error(
      'The browser tests cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH to the program.',
    );
  return found;
}

const DISABLED_FEATURES = [
  // Even headless, each new phone would spend a second drawing an address bar's menus.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, which keeps Chromium steady and off the internet.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const chromiumOptions = (
  args: string[] = [],
  disabled: string[] = [],
) => ({
  executablePath: findChromium(),
  // Hinting changes the width of text, and phones do not hint.
  args: [
    '--font-render-hinting=none',
    `--disable-features=${[...DISABLED_FEATURES, ...disabled].join()}`,
    ...args,
  ],
});

/** These suit pages that last for seconds, and so are not for the benchmark. */
const THRIFTY_ARGS = [
  '--disable-gpu',
  // Optimising the code would take longer than running it.
  '--js-flags=--no-opt --no-maglev --no-flush-bytecode --single-threaded-gc --min-semi-space-size=32',
];
const WASTEFUL_FEATURES = [
  'RenderDocument',
  // It parses a script again as it arrives, though the process has it compiled.
  'ScriptStreaming',
  'SpareRendererForSitePerProcess',
];

export const launchChromium = (args: string[] = []) =>
  chromium.launch(
    chromiumOptions([...THRIFTY_ARGS, ...args], WASTEFUL_FEATURES),
  );

/**
 * A Chromium with one new profile, which goes when it is closed. A context of
 * `launchChromium` is a private window, where each of SQLite's reads and
 * writes crosses to another process.
 */
export const launchProfile = (options: BrowserContextOptions) =>
  chromium.launchPersistentContext('', {
    ...chromiumOptions(THRIFTY_ARGS, WASTEFUL_FEATURES),
    ...options,
  });

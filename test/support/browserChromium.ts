import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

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

export const chromiumOptions = (args: string[] = []) => ({
  executablePath: findChromium(),
  // Hinting changes the width of text, and phones do not hint.
  args: [
    '--font-render-hinting=none',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    ...args,
  ],
});

export const launchChromium = (args?: string[]) =>
  chromium.launch(chromiumOptions(args));

import type {Language} from '@stockslip/core/text/languages';
import {readFile} from 'node:fs/promises';
import type {Browser, BrowserContextOptions} from 'playwright-core';
import {beforeAll, expect, inject, onTestFinished, vi} from 'vitest';
import {launchChromium} from './browserChromium';
import {LOCALES} from './browserPhone';
import {startProcess, type ServerProcess} from './builtServer';
import {startTab, type Tab} from './webTab';

interface ComputerOptions extends BrowserContextOptions {
  language?: Language;
  /** Another server than the file's, or another name for it. */
  at?: Pick<ServerProcess, 'url' | 'mailbox'>;
}

const BUILD_MS = 600_000;

async function releaseIsBuilt() {
  const outcome = await vi.waitUntil(
    () => readFile(inject('releaseOutcome'), 'utf8').catch(() => ''),
    {timeout: BUILD_MS, interval: 200},
  );
  if (outcome !== 'built') throw new Error(outcome);
}

/** The built server and a Chromium, running from a file's first test to its last. */
export function releaseForFile(chromiumArgs?: string[]) {
  const server = {} as ServerProcess;
  let browser: Browser;
  beforeAll(releaseIsBuilt, BUILD_MS);
  beforeAll(async () => {
    const starting = startProcess(
      inject('releaseFolder'),
      inject('databaseUrl'),
    );
    browser = await launchChromium(chromiumArgs);
    Object.assign(server, await starting);
    return () => Promise.all([browser.close(), server.stop()]);
  });

  /**
   * A new browser profile for the length of one test. An error in any of its tabs,
   * a breach of the content security policy or a request to another host fails the test.
   */
  async function openComputer({
    language = 'en',
    at = server,
    ...options
  }: ComputerOptions = {}) {
    const context = await browser.newContext({
      viewport: {width: 360, height: 640},
      locale: LOCALES[language],
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
      ...options,
    });
    context.setDefaultTimeout(30_000);
    await context.addInitScript(() =>
      addEventListener('securitypolicyviolation', event =>
        console.error(`${event.violatedDirective} forbids ${event.blockedURI}`),
      ),
    );

    const tabs: Tab[] = [];
    onTestFinished(async ({task}) => {
      const name = task.name.replace(/\W+/g, '-').slice(0, 100);
      for (const [number, tab] of tabs.entries())
        if (task.result?.state === 'fail' && !tab.page.isClosed())
          await tab.screenshot(`failed/${name}-${number}`);
      await context.close();
      expect(tabs.flatMap(tab => tab.errors)).toEqual([]);
    });

    async function openTab(path = '/') {
      const tab = await startTab(context, at.url + path, at.mailbox, language);
      tabs.push(tab);
      return tab;
    }
    return {context, openTab};
  }

  return {server, openComputer};
}

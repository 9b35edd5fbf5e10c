import {expect, inject, onTestFinished} from 'vitest';
import type {ApiClient} from '../../dev/apiClient';
import {launchChromium} from './browserChromium';
import {startPhone, type PhoneOptions} from './browserPhone';
import {startServer} from './server';

/** Each worker has its own Chromium and its own real server on PostgreSQL, which end with it. */
export const [browser, server] = await Promise.all([
  launchChromium(),
  startServer(inject('databaseUrl')),
]);

/**
 * A phone for the length of one test: `openPhone(shop.sales)` is signed in, and
 * `openPhone(server)` is not. An error in its page fails the test, and a failed
 * test leaves a screenshot.
 */
export async function openPhone(
  user: Pick<ApiClient, 'url' | 'tokens'>,
  options?: PhoneOptions,
) {
  const phone = await startPhone(browser, inject('pageUrl'), user, options);
  onTestFinished(async ({task}) => {
    if (task.result?.state === 'fail')
      await phone.screenshot(
        `failed/${task.name.replace(/\W+/g, '-').slice(0, 100)}`,
      );
    await phone.close();
    expect(phone.errors).toEqual([]);
  });
  return phone;
}

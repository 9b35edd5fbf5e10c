import {expect, inject, onTestFinished} from 'vitest';
import type {ApiClient} from '../../dev/apiClient';
import {startOn, type PhoneOptions} from './browserPhone';
import {lendHandsets} from './handsets';
import {startServer} from './server';

/** Each worker has its own handsets and its own real server on PostgreSQL, which end with it. */
export const server = await startServer(inject('databaseUrl'));

const handsets = lendHandsets();

/**
 * A phone for the length of one test: `openPhone(shop.sales)` is signed in, and
 * `openPhone(server)` is not. An error in its page fails the test, and a failed
 * test leaves a screenshot.
 */
export async function openPhone(
  user: Pick<ApiClient, 'url' | 'tokens'>,
  options?: PhoneOptions,
) {
  const page = await handsets.borrow(options);
  const phone = await startOn(page, inject('pageUrl'), user, {
    ...options,
    unlit: true,
  });
  onTestFinished(async ({task}) => {
    const failed = task.result?.state === 'fail';
    if (failed)
      await phone.screenshot(
        `failed/${task.name.replace(/\W+/g, '-').slice(0, 100)}`,
      );
    const errors = [...phone.errors];
    await handsets.giveBack(page, failed);
    expect(errors).toEqual([]);
  });
  return phone;
}

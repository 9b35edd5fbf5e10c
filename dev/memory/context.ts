import type {Page} from '@stockslip/core/api/paging';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {Caller} from '@stockslip/server/auth/caller';
import type {Context} from '@stockslip/server/context';
import {readCursor, writeCursor} from '@stockslip/server/db/cursor';
import {z} from 'zod';
import type {MemoryCompany} from './company';

export interface MemoryContext extends Pick<
  Context,
  'serve' | 'clock' | 'senders'
> {
  companies: Map<string, MemoryCompany>;
  companyOf(caller: Caller): MemoryCompany;
}

export const notSupported = () =>
  new Refusal(
    'not_supported',
    'The in-memory server does not have this. The server on PostgreSQL does.',
  );

export function pageOf<Item>(
  all: Item[],
  {limit, cursor}: {limit: number; cursor?: string},
): Page<Item> {
  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  const end = start + limit;
  return {
    items: all.slice(start, end),
    next: end < all.length ? writeCursor(end) : null,
  };
}

import type {Page} from '@stockslip/core/api/paging';
import {MOST_PER_PAGE} from '@stockslip/core/api/paging';
import type {RequestOf} from '@stockslip/core/api/route';
import type {Routes} from '@stockslip/core/api/routes';
import {createApiClient} from '../apiClient';

/** A running server, and the way to the sign-in codes that it sends. */
export interface Target {
  url: string;
  readCode(address: string): string | Promise<string>;
}

export async function signIn(
  {url, readCode}: Target,
  address: string,
  inviteCode?: string,
) {
  const visitor = createApiClient(url);
  await visitor.sendCode({body: {address}});
  const body = {address, code: await readCode(address), inviteCode};
  return createApiClient(url, await visitor.signIn({body}));
}

/** Signs in to that address's company, creating it the first time. */
export async function openCompany(
  target: Target,
  address: string,
  body: RequestOf<Routes['createCompany']>['body'],
) {
  const api = await signIn(target, address);
  const me = await api.me();
  if (me.company) return {api, company: me.company};
  const {company, ...tokens} = await api.createCompany({body});
  return {api: createApiClient(target.url, tokens), company};
}

export async function allPages<Item>(
  list: (request: {
    query: {limit: number; cursor?: string};
  }) => Promise<Page<Item>>,
  limit = MOST_PER_PAGE,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({query: {limit, cursor}});
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

import type {ApiError} from '@stockslip/core/api/errors';
import {MOST_PER_PAGE, type Page} from '@stockslip/core/api/fields';
import {pathOf, type ReplyOf, type RequestOf} from '@stockslip/core/api/route';
import {routes, type RouteName, type Routes} from '@stockslip/core/api/routes';

export type Client = <Name extends RouteName>(
  name: Name,
  request: RequestOf<Routes[Name]>,
) => Promise<ReplyOf<Routes[Name]>>;

/** A running server, and the way to the sign-in codes that it sends. */
export interface Target {
  url: string;
  readCode(address: string): Promise<string>;
}

export class Refused extends Error {}

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

export function connect(url: string, accessToken?: string): Client {
  return async (name, request) => {
    const route = routes[name];
    const {params, query = {}, body} = request as Parts;
    const address = new URL(url + pathOf(route, params));
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined) address.searchParams.set(key, String(value));
    }
    const response = await fetch(address, {
      method: route.method,
      headers: {
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const reply = JSON.parse((await response.text()) || 'null');
    if (response.ok) return reply;
    const {code, message}: ApiError = reply.error;
    throw new Refused(`${route.method} ${route.path}: ${code}: ${message}`);
  };
}

export async function signIn(
  {url, readCode}: Target,
  address: string,
  inviteCode?: string,
) {
  const call = connect(url);
  await call('sendCode', {body: {address}});
  const code = await readCode(address);
  const tokens = await call('signIn', {body: {address, code, inviteCode}});
  return connect(url, tokens.accessToken);
}

/** Signs in as that address's company, creating it the first time. */
export async function openCompany(
  target: Target,
  address: string,
  body: RequestOf<Routes['createCompany']>['body'],
) {
  const call = await signIn(target, address);
  const {company} = await call('me', {});
  if (company) return {call, company};
  const created = await call('createCompany', {body});
  return {
    call: connect(target.url, created.accessToken),
    company: created.company,
  };
}

export async function allPages<Item>(
  list: (request: {
    query: {limit: number; cursor?: string};
  }) => Promise<Page<Item>>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({query: {limit: MOST_PER_PAGE, cursor}});
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

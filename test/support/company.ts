import {randomBytes, randomUUID} from 'node:crypto';
import type {RequestOf} from '@stockslip/core/api/route';
import type {Routes} from '@stockslip/core/api/routes';
import type {Role} from '@stockslip/core/roles/roles';
import {createApiClient, type ApiClient} from '../../dev/apiClient';
import type {Mailbox} from '../../dev/mailbox';

interface Reachable {
  url: string;
  mailbox: Pick<Mailbox, 'codeFor'>;
}

export const newAddress = () => `${randomUUID()}@example.com`;

/** A signed-out client that seems to come from a network of its own, so that tests share no sign-in limit. */
export function newVisitor(url: string) {
  const group = () => randomBytes(2).toString('hex');
  return createApiClient(url, undefined, {
    'x-forwarded-for': `2001:db8:${group()}:${group()}::1`,
  });
}

/** Signs in by a code, as a person would. */
export async function signIn(
  {url, mailbox}: Reachable,
  address = newAddress(),
  inviteCode?: string,
) {
  const visitor = newVisitor(url);
  await visitor.sendCode({body: {address}});
  const body = {address, code: mailbox.codeFor(address), inviteCode};
  return createApiClient(url, await visitor.signIn({body}));
}

/** Invites someone, and gives the client of their phone. */
export async function addStaff(owner: ApiClient, name: string, roles: Role[]) {
  const {id, inviteCode} = await owner.createStaff({body: {name, roles}});
  const tokens = await newVisitor(owner.url).signIn({body: {inviteCode}});
  return Object.assign(createApiClient(owner.url, tokens), {staffId: id});
}

/** Invites another owner, who joins with an address and so can sign in again. */
export async function addOwner(
  server: Reachable,
  owner: ApiClient,
  name: string,
) {
  const {id, inviteCode} = await owner.createStaff({
    body: {name, roles: ['owner']},
  });
  return Object.assign(await signIn(server, newAddress(), inviteCode), {
    staffId: id,
  });
}

export type TestCompany = Awaited<ReturnType<typeof newCompany>>;

/** A fresh company, with a client for each role. */
export async function newCompany(
  server: Reachable,
  settings: Partial<RequestOf<Routes['createCompany']>['body']> = {},
) {
  const address = newAddress();
  const founder = await signIn(server, address);
  const {company, ...tokens} = await founder.createCompany({
    body: {
      name: 'Harbour Wholesale',
      currency: 'USD',
      timeZone: 'UTC',
      ownerName: 'Olivia',
      ...settings,
    },
  });
  const owner = createApiClient(server.url, tokens);
  const {staff} = await owner.me();
  return {
    company,
    address,
    owner: Object.assign(owner, {staffId: staff!.id}),
    sales: await addStaff(owner, 'Sam', ['sales']),
    warehouse: await addStaff(owner, 'Wen', ['warehouse']),
    bookkeeper: await addStaff(owner, 'Bea', ['bookkeeper']),
  };
}

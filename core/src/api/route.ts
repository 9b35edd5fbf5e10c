import type {z} from 'zod';
import {can, type Permission} from '../roles/permissions';
import {onlyReads, type Roles} from '../roles/roles';

/**
 * Who may call a route: anyone, anyone signed in (with a company or not), any
 * active staff member, or staff who hold a permission.
 */
export type Access = 'public' | 'user' | 'staff' | Permission;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Set where the role that is needed also depends on what is asked for. */
  narrowedBy?: 'document type' | 'partner kind' | 'report';
  /** It changes only how the caller signs in, and nothing of the company's. */
  personal?: true;
  /** It is a POST only because its question is long, so no device is told of a change. */
  changesNothing?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The most bytes of a JSON body, where the usual is too few. */
  bodyLimit?: number;
  /** The body is a file's bytes, up to this many. */
  uploadLimit?: number;
  /** The reply is a file's bytes. */
  download?: true;
  /** It may take as long as a file does. */
  slow?: true;
  /** It waits for a mail server. */
  mails?: true;
  reply?: z.ZodType;
  /** 200 unless stated. */
  status?: 201 | 202 | 204;
}

export const defineRoutes = <const Routes extends Record<string, Route>>(
  routes: Routes,
) => routes;

type Part = 'params' | 'query' | 'body';
type Upload<R> = R extends {uploadLimit: number} ? {body: Uint8Array} : unknown;

/** What a caller sends. */
export type RequestOf<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
} & Upload<R>;

/** What a handler gets, once checked. */
export type ParsedOf<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
} & Upload<R>;

export type ReplyOf<R extends Route> = R extends {download: true}
  ? Uint8Array
  : R extends {reply: z.ZodType}
    ? z.output<R['reply']>
    : void;

export const admits = (access: Access, roles: Roles) =>
  access === 'public' ||
  access === 'user' ||
  access === 'staff' ||
  can(roles, access);

/** Whoever only reads is refused every route that changes the company, whatever its `access` says. */
export const refusesReader = (
  {method, access, personal}: Route,
  roles: Roles,
) =>
  method !== 'GET' &&
  access !== 'public' &&
  access !== 'user' &&
  !personal &&
  onlyReads(roles);

export const pathOf = (route: Route, params: Record<string, string> = {}) =>
  route.path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );

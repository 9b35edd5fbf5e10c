import type {Tokens} from '@stockslip/core/api/auth';
import {
  pathOf,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@stockslip/core/api/route';
import {routes, type RouteName, type Routes} from '@stockslip/core/api/routes';
import type {ApiError} from '@stockslip/core/checks/refusal';

/** A reply other than 2xx. */
export class ApiFailure extends Error {
  readonly status: number;
  readonly code: ApiError['code'];
  readonly error: ApiError;

  constructor(name: RouteName, status: number, error: ApiError) {
    super(`${name}: ${status} ${error.code}: ${error.message}`);
    this.status = status;
    this.code = error.code;
    this.error = error;
  }
}

export interface LooseRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Makes optional each part that would be valid empty. */
type Relaxed<Parts> = Partial<Parts> & {
  [P in keyof Parts as object extends Parts[P] ? never : P]: Parts[P];
};

type Method<R extends Route, Parts = Relaxed<RequestOf<R>>> = (
  ...request: object extends Parts ? [request?: Parts] : [request: Parts]
) => Promise<ReplyOf<R>>;

type Methods = {[Name in RouteName]: Method<Routes[Name]>};

export interface ApiClient extends Methods {
  url: string;
  tokens?: Tokens;
  /** Sends anything to a route, and gives the reply whatever its status. */
  send(name: RouteName, request?: LooseRequest): Promise<Response>;
}

function encode(body: unknown) {
  if (body === undefined) return undefined;
  return body instanceof Uint8Array
    ? {type: 'application/octet-stream', content: new Uint8Array(body)}
    : {type: 'application/json', content: JSON.stringify(body)};
}

/** A method for each route. It renews its tokens when they expire, and throws `ApiFailure`. */
export function createApiClient(
  url: string,
  tokens?: Tokens,
  headers: Record<string, string> = {},
): ApiClient {
  function sendOnce(
    name: RouteName,
    {params, query = {}, body}: LooseRequest = {},
  ) {
    const route: Route = routes[name];
    const target = new URL(client.url + pathOf(route, params));
    for (const [key, value] of Object.entries(query))
      if (value != null) target.searchParams.set(key, String(value));
    const payload = encode(body);
    return fetch(target, {
      method: route.method,
      body: payload?.content,
      headers: {
        ...(payload && {'content-type': payload.type}),
        ...(client.tokens && {
          authorization: `Bearer ${client.tokens.accessToken}`,
        }),
        ...headers,
      },
    });
  }

  async function send(name: RouteName, request?: LooseRequest) {
    const response = await sendOnce(name, request);
    if (
      response.status !== 401 ||
      routes[name].access === 'public' ||
      !client.tokens
    )
      return response;
    const {refreshToken} = client.tokens;
    const renewal = await sendOnce('refresh', {body: {refreshToken}});
    if (!renewal.ok) return renewal;
    client.tokens = (await renewal.json()) as Tokens;
    return sendOnce(name, request);
  }

  async function call(name: RouteName, request?: LooseRequest) {
    const route: Route = routes[name];
    const response = await send(name, request);
    if (!response.ok) {
      const {error} = (await response.json()) as {error: ApiError};
      throw new ApiFailure(name, response.status, error);
    }
    if (route.download) return new Uint8Array(await response.arrayBuffer());
    return route.reply && response.json();
  }

  const methods = Object.fromEntries(
    (Object.keys(routes) as RouteName[]).map(name => [
      name,
      (request?: LooseRequest) => call(name, request),
    ]),
  ) as Record<RouteName, unknown> as Methods;
  const client: ApiClient = {...methods, url, tokens, send};
  return client;
}

import {
  APP_HEADER,
  NEEDS_HEADER,
  OLDEST_SERVER,
  RELEASE,
} from '@stockslip/core/api/releases';
import {
  pathOf,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@stockslip/core/api/route';
import {routes, type RouteName, type Routes} from '@stockslip/core/api/routes';
import type {ApiError} from '@stockslip/core/checks/refusal';
import type {AxiosInstance, AxiosResponse} from 'axios';
import type {Failure} from './failure';
import type {GetToken} from './tokenInterceptors';

export type Reply<Name extends RouteName> = ReplyOf<Routes[Name]>;

/** A route's `params`, `query` and `body`, or nothing where it has none. */
export type Request<Name extends RouteName> = keyof RequestOf<
  Routes[Name]
> extends never
  ? void
  : RequestOf<Routes[Name]>;

export interface Call<Name extends RouteName = RouteName> {
  name: Name;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export const call = <Name extends RouteName>(
  name: Name,
  request?: Request<Name>,
): Call<Name> => ({name, ...request});

const NO_REPLY: Failure = {code: 'offline', status: null};
const TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 300_000;

/** One HTTP exchange. It rejects only with a Failure. */
export async function exchange<Name extends RouteName>(
  http: AxiosInstance,
  {address, getToken}: {address: string; getToken?: GetToken},
  {name, params, query, body}: Call<Name>,
): Promise<Reply<Name>> {
  const route: Route = routes[name];
  const upload = body instanceof Uint8Array;
  const type = upload ? 'application/octet-stream' : 'application/json';

  const response = await http
    .request({
      baseURL: address,
      method: route.method,
      url: pathOf(route, params),
      params: query,
      // axios would send the whole buffer behind a view.
      data: upload ? body.slice().buffer : body,
      headers: {
        'Content-Type': body !== undefined && type,
        [APP_HEADER]: RELEASE,
        [NEEDS_HEADER]: OLDEST_SERVER,
      },
      getToken,
      responseType: route.download ? 'arraybuffer' : undefined,
      timeout:
        upload || route.download || route.slow ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      // Anything that is not an Error is already a Failure, from getting the token.
      throw error instanceof Error ? NO_REPLY : error;
    });

  if (!succeeded(route, response)) throw failureOf(route, response);
  return route.reply
    ? response.data
    : ((route.download ? new Uint8Array(response.data) : null) as Reply<Name>);
}

/** A Wi-Fi login page answers 200 too, and must not pass for a posted document. */
function succeeded(route: Route, {status, headers, data}: AxiosResponse) {
  if (status >= 300) return false;
  if (route.download)
    return !String(headers['content-type']).startsWith('text/html');
  return route.reply
    ? typeof data === 'object'
    : status === (route.status ?? 200);
}

function failureOf(route: Route, response: AxiosResponse): Failure {
  const {status} = response;
  if (status === 413) return {code: 'too_large', message: 'Too large', status};
  // A 5xx at sign-in is shown as itself, or the user would think that the server's address was wrong.
  const signingIn = route === routes.sendCode || route === routes.signIn;
  const error = refusalIn(response);
  if (error?.code === 'app_too_old')
    return {code: 'offline', status, tooOld: 'app'};
  if (error?.code === 'server_too_old')
    return {code: 'offline', status, tooOld: 'server'};
  const isFinal =
    status < 500 ||
    error?.code === 'not_supported' ||
    error?.code === 'mail_not_sent';
  return error && (isFinal || signingIn)
    ? {...error, status}
    : {code: 'offline', status};
}

function refusalIn({
  data,
  headers,
  config,
}: AxiosResponse): ApiError | undefined {
  if (!String(headers['content-type']).startsWith('application/json'))
    return undefined;
  const body =
    config.responseType === 'arraybuffer'
      ? JSON.parse(String.fromCharCode(...new Uint8Array(data)))
      : data;
  return body?.error?.code ? body.error : undefined;
}

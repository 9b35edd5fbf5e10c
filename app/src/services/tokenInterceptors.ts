import type {AxiosInstance} from 'axios';

/** Gives an access token: a renewed one, if the server has refused the last. */
export type GetToken = (refused?: string) => Promise<string>;

declare module 'axios' {
  interface AxiosRequestConfig {
    getToken?: GetToken;
    sentToken?: string;
    refusedToken?: string;
  }
}

/** Sends each request that has `getToken` with a bearer token, and once more if that one is refused. */
export function addTokenInterceptors(http: AxiosInstance) {
  http.interceptors.request.use(async config => {
    config.sentToken = await config.getToken?.(config.refusedToken);
    if (config.sentToken)
      config.headers.setAuthorization(`Bearer ${config.sentToken}`);
    return config;
  });

  http.interceptors.response.use(response => {
    const {status, headers, config} = response;
    // A Wi-Fi login page may answer 401 too.
    const refused =
      status === 401 &&
      String(headers['content-type']).startsWith('application/json');
    return refused && config.sentToken && !config.refusedToken
      ? http.request({...config, refusedToken: config.sentToken})
      : response;
  });
}

import {Agent, request} from 'node:http';
import {pathOf} from '@stockslip/core/api/route';
import {routes} from '@stockslip/core/api/routes';

const agent = new Agent({keepAlive: true});

/** Calls a route for a fraction of what fetch costs, where the caller shares a machine with a busy server. */
export const sendPlainly = ({url, tokens}, name, {params, query, body} = {}) =>
  new Promise((resolve, reject) => {
    const {method} = routes[name];
    const path =
      pathOf(routes[name], params) +
      (query ? `?${new URLSearchParams(query)}` : '');
    const isFile = body instanceof Uint8Array;
    const headers = {authorization: `Bearer ${tokens.accessToken}`};
    if (body)
      headers['content-type'] = isFile
        ? 'application/octet-stream'
        : 'application/json';
    request(url + path, {method, headers, agent}, response => {
      const chunks = [];
      response.on('data', chunk => chunks.push(chunk)).on('error', reject);
      response.on('end', () =>
        resolve({status: response.statusCode, bytes: Buffer.concat(chunks)}),
      );
    })
      .on('error', reject)
      .end(isFile ? body : JSON.stringify(body));
  });

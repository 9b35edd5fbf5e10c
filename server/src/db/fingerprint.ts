import {hash} from 'node:crypto';

/** What is stored of a request, to tell its repeat from another use of its id. */
export const fingerprintOf = (content: string | object) =>
  hash(
    'sha256',
    typeof content === 'string' ? content : JSON.stringify(content),
    'base64url',
  );

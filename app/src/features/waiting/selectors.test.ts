import {expect, test} from 'vitest';
import {selectHasUnposted, selectHasWaiting} from './selectors';

const owner = {server: 'https://shop.example', companyId: 'c', staffId: 's'};
const me = {company: {id: 'c'}, staff: {id: 's', roles: ['owner']}};

test.each([
  ['nothing', [], false],
  ['a closing', [{owner}], true],
  ['someone else’s closing', [{owner: {...owner, staffId: 'other'}}], false],
])('with no drafts and %s waiting', (_, waiting, has) => {
  const state = {
    session: {address: owner.server, me},
    drafts: {entries: {}},
    closings: {waiting},
  };
  expect([selectHasUnposted(state), selectHasWaiting(state)]).toEqual([
    has,
    has,
  ]);
});

import {expect, test, vi} from 'vitest';
import {addressOf, destinationOf} from './addresses';
import {directory} from './directory';

// The path functions are core's. The rest of the package needs a phone or a browser.
vi.mock('@react-navigation/native', () => import('@react-navigation/core'));

const id = '0b0e8a3c-5d0a-4a57-9d53-3c1c6d1f7a10';

test('each screen’s address leads back to that screen', () => {
  const samples = {id, draftId: id, partnerId: id};
  const special = {
    Report: {name: 'dashboard'},
    Import: {kind: 'cards'},
    BulkChange: {kind: 'prices'},
    SpecialPrices: {kind: 'customer', id},
    History: {id, name: 'Tea'},
  };
  for (const name of Object.keys(directory).filter(
    name => name !== 'NotFound',
  )) {
    const address = addressOf({name, params: special[name] ?? samples});
    expect(destinationOf(address, ['owner']).name).toBe(name);
  }
});

test.each([
  {name: 'History', params: {id, name: '50% off / 茶 & more? #1+2'}},
  {
    name: 'Documents',
    params: {q: 'a&b=c', type: 'sale', sort: 'total', open: id},
  },
  {
    name: 'Activity',
    params: {open: '0-7', at: `activity/${id}?name=50%25%20off`},
  },
  {
    name: 'Statement',
    params: {partnerId: id, side: 'payable', preset: 'lastMonth'},
  },
  {
    name: 'Report',
    params: {
      name: 'dashboard',
      from: '2027-01-01',
      to: '2027-01-31',
      filters: {partnerId: id, warehouseId: id},
    },
  },
])('$name keeps its params whole', destination => {
  expect(destinationOf(addressOf(destination), ['owner'])).toEqual(destination);
});

test('what belongs to the moment stays out of an address', () => {
  const print = params => addressOf({name: 'PrintPreview', params});
  expect(print({documentId: id, justPosted: true})).toBe(
    `print?documentId=${id}`,
  );
  expect(print({slip: {title: 'Day end'}})).toBeUndefined();
});

test.each([
  'nowhere',
  'not-found',
  'print',
  'products/7',
  'products/%E0%A4%A',
  'reports/constructor',
  'reports/dashboard?from=2027-02-30',
  'reports/dashboard?filters=x',
  'settings/import/staff',
])('%s is not found', address => {
  expect(destinationOf(address, ['owner'])).toEqual({
    name: 'NotFound',
    params: {address, refused: false},
  });
});

test.each([
  'members',
  'activity',
  'reports/dashboard',
  'settings/import/cards',
])('%s is refused to warehouse staff', address => {
  expect(destinationOf(address, ['warehouse']).params).toEqual({
    address,
    refused: true,
  });
});

import {expect, test} from 'vitest';
import {readServerAddress} from './serverAddress';

test.each([
  [' Stock.Example.com ', 'https://stock.example.com'],
  ['https://stock.example.com/', 'https://stock.example.com'],
  ['example.com:8443/Shop/api//', 'https://example.com:8443/Shop/api'],
  ['HTTP://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('"%s" is %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test.each([
  '',
  'https://',
  'ftp://example.com',
  'ana@example.com',
  'my shop',
  'example.com?a=1',
])('"%s" is no address', typed => {
  expect(readServerAddress(typed)).toBeUndefined();
});

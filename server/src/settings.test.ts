import {expect, test} from 'vitest';
import {readSettings, serverSettings} from './settings';

const good = {
  DATABASE_URL: 'postgres://shop:hunter2@127.0.0.1/stockslip',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Stockslip <books@example.com>',
};
const read = changes => readSettings(serverSettings, {...good, ...changes});

test('it listens on loopback unless told otherwise, and blank means unset', () => {
  expect(read({PORT: '', HOST: ''})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
  });
});

test('SMS alone is enough', () => {
  const SMS_URL = 'http://127.0.0.1:9000/sms?key=1';
  expect(read({SMTP_URL: '', MAIL_FROM: '', SMS_URL})).toMatchObject({SMS_URL});
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://shop:hunter2@127.0.0.1/x'],
  ['TOKEN_SECRET', ''],
  ['TOKEN_SECRET', 'hunter2'],
  ['SMTP_URL', ''],
  ['SMTP_URL', '127.0.0.1:25'],
  ['MAIL_FROM', ''],
  ['MAIL_FROM', 'nobody'],
  ['SMS_URL', 'nowhere'],
  ['SMS_URL', 'http://shop:hunter2@127.0.0.1/'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['SIGN_UP', 'yes'],
  ['SMS_PER_DAY', '0'],
  ['PHOTO_MB', '1GB'],
  ['RATE_LIMIT', '0'],
  ['POOL_SIZE', '2.5'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s gets one line that names it, without the value', (name, value) => {
  expect(() => read({[name]: value})).toThrow(
    new RegExp(`^${name} (?!.*hunter2).*must .*$`),
  );
});

test('all that are missing are named at once', () => {
  expect(() => readSettings(serverSettings, {})).toThrow(
    /^DATABASE_URL .*\nTOKEN_SECRET .*\nSMTP_URL or SMS_URL/,
  );
});

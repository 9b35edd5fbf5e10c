import {rawTimeZones} from '@vvo/tzdb';
import {expect, test} from 'vitest';
import {zonesMatching} from './timeZones';
import {ZONE_PLACES} from './zonePlaces';

const found = (query, present = 'America/New_York') =>
  zonesMatching(query, present, 'en').map(({value}) => value);

test.each([
  ['北京', 'Asia/Shanghai'],
  ['Beijing', 'Asia/Shanghai'],
  ['pekin', 'Asia/Shanghai'],
  ['肯尼亚', 'Africa/Nairobi'],
  ['Calcutta', 'Asia/Kolkata'],
  ['gmt+5:45', 'Asia/Kathmandu'],
  ['UTC', 'UTC'],
])('%s finds %s first', (query, zone) => {
  expect(found(query)[0]).toBe(zone);
});

test('a country is found in each language', () => {
  for (const name of ['Spain', 'España', 'espana', '西班牙'])
    expect(found(name)).toEqual(
      expect.arrayContaining(['Europe/Madrid', 'Atlantic/Canary']),
    );
});

test('the zones of the present country come first', () => {
  expect(found('', 'Europe/Madrid').slice(0, 3)).toContain('Atlantic/Canary');
});

test('every zone with names of its own is in the database', () => {
  const names = rawTimeZones.map(({name}) => name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(ZONE_PLACES)));
});

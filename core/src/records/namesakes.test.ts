import {expect, test} from 'vitest';
import {areNamesakes} from './namesakes';

test.each([
  [{name: 'café  NEREA', phone: '020 7946 0018'}, true],
  [{name: 'Cafe Nerea', phone: '0044 (20) 7946-0018'}, true],
  [{name: 'Café Nerea', phone: null}, true],
  [{name: 'Café Nerea', phone: '020 7946 0019'}, false],
  [{name: 'Café Nerea 2', phone: '020 7946 0018'}, false],
])('%j could be taken for Café Nerea: %s', (other, alike) => {
  const nerea = {name: 'Café Nerea', phone: '+44 20 7946 0018'};
  expect(areNamesakes(nerea, other)).toBe(alike);
  expect(areNamesakes(other, nerea)).toBe(alike);
});

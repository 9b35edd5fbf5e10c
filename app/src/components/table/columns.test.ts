import {expect, test} from 'vitest';
import {fitColumns, sizeColumns, widthOfAll, type Column} from './columns';

const column = (
  title: string,
  text: string,
  kind: Column<null>['kind'] = 'figure',
) => ({key: title, title, kind, text: () => text});

const taxByRate = sizeColumns(
  [
    column('Tipo', 'Zero-rated 0 %', 'name'),
    column('Ventas netas', '20.290,06'),
    column('Repercutido', '1.704,75'),
    column('Compras netas', '22.061,56'),
    column('Soportado', '2.302,21'),
    column('A ingresar', '597,46 a\u00a0favor'),
  ],
  [null],
  undefined,
  1,
);

test('figures close up to fit a tablet, and no further than shows them whole', () => {
  expect(widthOfAll(taxByRate)).toBeGreaterThan(670);
  expect(widthOfAll(fitColumns(taxByRate, 670))).toBeCloseTo(670);
  expect(fitColumns(taxByRate, 300).map(({width}) => width)).toEqual([
    150, 92, 117, 92, 99, 90,
  ]);
});

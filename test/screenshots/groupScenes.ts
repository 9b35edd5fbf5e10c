import type {Phone} from '../support/browserPhone';
import {goTo, inSheet, row, scene, scrollTo, tap, type Step} from './scene';

const choose =
  (name: string): Step =>
  phone =>
    phone.control('radio', name).click();

/** Product groups, in the wholesaler's demo company. */
export function groupScenes({
  common,
  editor,
  groups,
  products,
}: Phone['words']) {
  const filter = row(`${groups.one}: `);
  return [
    scene(
      'groups-settings',
      [goTo('Settings'), scrollTo(500)],
      [
        scene('groups', row(groups.title), [
          scene('groups-edit', row('Cups and napkins')),
        ]),
      ],
    ),
    scene('groups-products', goTo('Products'), [
      scene('groups-choose', filter),
      scene(
        'groups-narrowed',
        [filter, choose('Drinks')],
        [scene('groups-product', [row('Cola'), scrollTo(350)])],
      ),
      scene(
        'groups-form',
        [tap(products.create), scrollTo(520)],
        [
          scene('groups-form-units', [
            tap(products.pack.add),
            phone => phone.fill(products.pack.unit, 'case'),
            phone =>
              phone
                .control('combobox', groups.purchaseUnit)
                .scrollIntoViewIfNeeded(),
          ]),
        ],
      ),
    ]),
    scene('groups-stock', [goTo('Stock'), filter, choose('Catering supplies')]),
    scene('groups-home', goTo('Home'), [
      scene('groups-count', tap(common.documentTiles.count), [
        scene('groups-fill', [
          tap(editor.count.fill),
          inSheet('Catering supplies'),
        ]),
        scene('groups-filled', [
          tap(editor.count.fill),
          choose(editor.count.start.books),
        ]),
      ]),
    ]),
  ];
}

import type {Phone} from '../support/browserPhone';
import {
  goTo,
  row,
  inSheet,
  scene,
  scrollTo,
  startingWith,
  tap,
  type Step,
} from './scene';

const tick =
  (name: string): Step =>
  phone =>
    phone.control('checkbox', name).click();

/** Labels, in the wholesaler's demo company. */
export function labelScenes({bulk, common, labels}: Phone['words']) {
  const open = (onto: 'roll' | 'sheets') => [
    scrollTo(0),
    tap(bulk.select),
    tick('Bread flour 16 kg'),
    tick('Coffee beans 1 kg'),
    tap(common.more),
    tap(labels.action),
    tap(labels.onto[onto]),
  ];
  return [
    scene('labels-products', goTo('Products'), [
      scene('labels-one', [
        row('Smokeless'),
        tap(common.moreActions),
        tap(labels.action),
      ]),
    ]),
    scene('labels-chosen', goTo('Products'), [
      scene('labels-sheets', open('sheets'), [
        scene('labels-stock', tap(startingWith(labels.papers.a4))),
        scene('labels-start', row(`${labels.start}:`)),
        scene('labels-roll', tap(labels.onto.roll)),
      ]),
    ]),
  ];
}

/** Price lists and agreed prices, in the same company. */
export function priceListScenes({common, priceLists}: Phone['words']) {
  return [
    scene('lists-settings', goTo('Settings'), [
      scene('lists-all', row(priceLists.title), [
        scene('lists-new', tap(priceLists.create)),
        scene('lists-limit', row(priceLists.limit.title)),
        scene('lists-retail', row(priceLists.bases.retail)),
        scene('lists-agreed', [
          row(priceLists.screen.customer),
          inSheet('The Anchor'),
        ]),
        scene('lists-one', row('Cafés'), [
          scene('lists-price', row('Bread flour')),
          scene('lists-pdf', tap('PDF')),
          scene(
            'lists-customers',
            tap(priceLists.customerCount_other.replace('{{n}}', '2')),
          ),
        ]),
      ]),
    ]),
    scene('lists-partners', goTo('Partners'), [
      scene(
        'lists-partner',
        [row('The Anchor'), scrollTo(560)],
        [
          scene('lists-partner-form', [
            tap(common.moreActions),
            tap(common.edit),
            scrollTo(620),
          ]),
        ],
      ),
    ]),
    scene('lists-products', goTo('Products'), [
      scene(
        'lists-product',
        [row('Cola'), scrollTo(600)],
        [scene('lists-whose', tap(priceLists.addPrice))],
      ),
    ]),
  ];
}

import type {Phone} from '../support/browserPhone';
import {LONG} from './extremes';
import {
  fetching,
  fill,
  goTo,
  ofRecords,
  row,
  scene,
  scrollTo,
  tap,
} from './scene';

export function recordScenes({
  common,
  lists,
  products,
  partners,
  members,
}: Phone['words']) {
  const detail: typeof scene = (...parts) =>
    fetching(ofRecords(scene(...parts)));

  return [
    scene('stock', goTo('Stock'), [
      ofRecords(scene('stock-open', row(LONG.product))),
      scene('scan', tap(common.scan)),
    ]),
    scene('products', goTo('Products'), [
      ofRecords(scene('product-actions', row(common.actionsFor))),
      detail('product', row(LONG.product), [
        scene('product-end', scrollTo(2000)),
        fetching(
          scene('opening-stock', [
            tap(common.moreActions),
            tap(products.opening.correct),
          ]),
        ),
      ]),
      scene('product-form', tap(products.create), [
        scene('product-form-refused', tap(common.save)),
        scene('product-form-either', [
          fill(products.costPrice, '12,500'),
          fill(products.retailPrice, '12,500'),
          tap(common.save),
          scrollTo(250),
        ]),
        scene('product-form-end', [tap(products.pack.add), scrollTo(2000)]),
      ]),
    ]),
    scene('partners', goTo('Partners'), [
      detail('partner', row(LONG.partner), [
        fetching(scene('statement', row(partners.statement))),
        fetching(scene('partner-end', scrollTo(2000))),
      ]),
      ofRecords(
        scene('partner-deactivate', [
          tap(common.actionsFor.replace('{{name}}', LONG.partner)),
          tap(lists.deactivate),
        ]),
      ),
      scene('partner-form', tap(partners.create.both), [
        scene('partner-form-end', scrollTo(2000)),
        ofRecords(
          scene('partner-namesake', [
            fill(common.name, LONG.partner),
            tap(common.save),
          ]),
        ),
      ]),
    ]),
    scene('members', goTo('Members'), [
      detail('member', row(LONG.person), [
        scene('member-balance', tap(members.adjust.title)),
      ]),
      scene('member-form', tap(members.create)),
    ]),
    scene('warnings', goTo('Warnings')),
  ].map(fetching);
}

import type {Phone} from '../support/browserPhone';
import {LONG} from './extremes';
import {fetching, goTo, ofRecords, row, scene, scrollTo, tap} from './scene';

export function recordScenes({
  common,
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
      ]),
      scene('product-form', tap(products.create), [
        scene('product-form-refused', tap(common.save)),
        scene('product-form-end', [tap(products.pack.add), scrollTo(2000)]),
      ]),
    ]),
    scene('partners', goTo('Partners'), [
      detail('partner', row(LONG.partner), [
        fetching(scene('statement', row(partners.statement))),
        fetching(scene('partner-end', scrollTo(2000))),
      ]),
      scene('partner-form', tap(partners.create.both), [
        scene('partner-form-end', scrollTo(2000)),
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

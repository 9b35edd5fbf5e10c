import type {Phone} from '../support/browserPhone';
import {goTo, row, scene, startingWith, tap} from './scene';

/** Picking, receiving and Reorder, in the wholesaler's demo company. */
export function pickingScenes({
  common,
  orders,
  picking,
  reorder,
}: Phone['words']) {
  const fromMenu = (label: string) => [tap(common.moreActions), tap(label)];
  return [
    scene('picking-orders', goTo('Orders'), [
      scene('picking-order', row('Maple Tearooms'), [
        scene('picking-pick', tap(picking.pick)),
      ]),
      scene('picking-list', fromMenu(picking.list.title), [
        scene(
          'picking-choice',
          row(picking.list.chooseNamed_other.slice(0, 4)),
        ),
        scene('picking-slip', tap(common.print)),
        scene('picking-load', tap(picking.list.start)),
      ]),
      scene('picking-reorder', [
        ...fromMenu(reorder.title),
        tap(reorder.days.replace('{{days}}', '60')),
        phone => phone.see(startingWith(reorder.write_other.slice(0, 2))),
      ]),
      scene(
        'picking-supplier-order',
        [tap(orders.shown.supplier), row('Midland Catering Depot')],
        [scene('picking-receive', tap(picking.scanIn))],
      ),
    ]),
  ];
}

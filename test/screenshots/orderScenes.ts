import type {Phone} from '../support/browserPhone';
import {goTo, row, scene, tap} from './scene';
import {addProduct, choosePartner} from './tradeScenes';

/** Orders, in the wholesaler's demo company. */
export function orderScenes({common, orders}: Phone['words']) {
  return [
    scene('orders', goTo('Orders'), [
      scene('orders-order', row('The Anchor Inn'), [
        scene('orders-driver', tap(orders.driver.choose)),
        scene('orders-slip', tap(common.print)),
        scene('orders-delivery', tap(orders.deliver.customer)),
      ]),
    ]),
    scene('orders-new', [
      goTo('Orders'),
      tap(orders.new.customer),
      choosePartner('Maple Tearooms'),
      addProduct('Tea bags, 440', '200'),
    ]),
  ];
}

import type {Phone} from '../support/browserPhone';
import {fill, scene, scrollTo, tap} from './scene';
import {addProduct, choosePartner, openLine} from './tradeScenes';

const COLA = 'Cola 330 ml, 24';

/** A sale to a customer who has a list and agreed prices. */
export const customerPriceScenes = ({common, editor}: Phone['words']) => [
  scene(
    'customer-prices',
    [
      tap(common.documentTiles.sale),
      choosePartner('The Anchor Inn'),
      addProduct('White napkins, 500', '2'),
      addProduct('Salted crisps, 32', '3'),
      addProduct(COLA, '12'),
    ],
    [
      scene('customer-prices-line', openLine(COLA, '12')),
      {
        ...scene('customer-prices-keep', [
          openLine(COLA, '12'),
          fill(editor.fields.price, '10.25'),
          scrollTo(1000),
        ]),
        exit: tap(common.done),
      },
    ],
  ),
];

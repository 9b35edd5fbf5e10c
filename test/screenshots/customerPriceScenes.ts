import type {Phone} from '../support/browserPhone';
import {fill, goTo, scene, scrollTo, tap} from './scene';
import {addProduct, choosePartner, openLine} from './tradeScenes';

const COFFEE = 'Coffee beans 1 kg';

/** A sale to a customer who is on a list with quantity breaks. */
export const customerPriceScenes = ({common, editor}: Phone['words']) => [
  scene(
    'customer-prices',
    [
      goTo('Home'),
      tap(common.documentTiles.sale),
      choosePartner('Maple Tearooms'),
      addProduct('White napkins, 500', '2'),
      addProduct('Cola 330 ml, 24', '3'),
      addProduct(COFFEE, '12'),
    ],
    [
      scene('customer-prices-line', openLine(COFFEE, '12')),
      {
        ...scene('customer-prices-keep', [
          openLine(COFFEE, '12'),
          fill(editor.fields.price, '12.25'),
          scrollTo(1000),
        ]),
        exit: tap(common.done),
      },
    ],
  ),
];

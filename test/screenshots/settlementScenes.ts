import type {Phone} from '../support/browserPhone';
import {goTo, row, scene, tap} from './scene';

/** Settling the wholesaler's van, part of the way through its round. */
export const settlementScenes = ({settleVan}: Phone['words']) => [
  scene(
    'settle-van',
    [goTo('Home'), row(settleVan.title)],
    [
      {
        ...scene('settle-van-cash', tap(settleVan.next), [
          scene('van-settlement', row(settleVan.last)),
        ]),
        exit: tap(settleVan.goods),
      },
    ],
  ),
];

import type {Phone} from '../support/browserPhone';
import {fill, goTo, row, scene, scrollTo, tap} from './scene';

/** Closing the day, in the demo company whose till is counted each evening. */
export const closingScenes = ({cash}: Phone['words']) => [
  scene(
    'close-day',
    [goTo('Home'), row(cash.title)],
    [
      scene('close-day-count', row(cash.lastCount)),
      scene('close-day-pieces', tap(cash.byPieces)),
      {
        ...scene('close-day-banking', [
          fill(cash.banked, '250'),
          scrollTo(2000),
        ]),
        exit: fill(cash.banked, ''),
      },
    ],
  ),
];

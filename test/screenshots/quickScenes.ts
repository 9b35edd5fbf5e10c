import type {Phone} from '../support/browserPhone';
import {goTo, inSheet, scene, startingWith, tap, type Step} from './scene';
import {choosePartner} from './tradeScenes';

/** Quick entry and a customer's usual, in the wholesaler's demo company. */
export function quickScenes({common, quick}: Phone['words']) {
  const addFirst: Step = ({app}) =>
    app
      .getByRole('dialog')
      .getByRole('button', {name: startingWith(quick.add)})
      .filter({hasNotText: /./})
      .first()
      .click({position: {x: 30, y: 16}});

  return [
    scene(
      'quick-usual-offered',
      [
        goTo('Home'),
        tap(common.documentTiles.sale),
        choosePartner('Maple Tearooms'),
        phone => phone.see(quick.usual.title),
      ],
      [
        scene('quick-usual', tap(quick.usual.pick)),
        scene('quick-browse', tap(quick.browse)),
        scene('quick-keypad', [
          tap(quick.browse),
          addFirst,
          inSheet('1'),
          inSheet('2'),
        ]),
      ],
    ),
  ];
}

import type {Phone} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {
  fill,
  goTo,
  onPhone,
  row,
  scene,
  scrollTo,
  startingWith,
  tap,
  type Step,
} from './scene';

const YOGHURT = 'Natural yoghurt 5 kg';

const until =
  (words: string): Step =>
  phone =>
    phone.see(startingWith(words));

/** Dated products, in the wholesaler's demo company. */
export function batchScenes({batches, common, editor}: Phone['words']) {
  const add: Step = phone => editorOn(phone).addProduct(YOGHURT);
  const pick: Step[] = [
    fill(editor.addProduct, YOGHURT),
    ({app, wide}) =>
      app
        .getByRole(wide ? 'option' : 'button', {
          name: startingWith(`${YOGHURT} `),
        })
        .first()
        .click(),
  ];
  const openLine: Step = phone =>
    editorOn(phone)
      .line(YOGHURT)
      .click({position: {x: 20, y: 20}});
  const lot: Step = ({app}) =>
    app
      .getByRole('button', {name: /V1-\d+/})
      .first()
      .click();

  return [
    scene('batches-stock', [
      goTo('Stock'),
      row(YOGHURT),
      onPhone(scrollTo(560)),
    ]),
    scene(
      'batches-settings-list',
      [goTo('Settings'), scrollTo(500)],
      [
        scene('batches-settings', row(batches.title), [
          scene(
            'batches-expiring',
            [row(batches.risk.title), until(batches.risk.from)],
            [scene('batches-recall', [lot, until(batches.recall.suppliers)])],
          ),
          scene('batches-recall-empty', row(batches.recall.title)),
          scene('batches-product', [row(YOGHURT), scrollTo(260)]),
        ]),
      ],
    ),
    scene('batches-warnings', [goTo('Warnings'), until(YOGHURT)]),
    scene('batches-home', goTo('Home'), [
      scene(
        'batches-sale',
        [tap(common.documentTiles.sale), add],
        [scene('batches-sale-line', openLine)],
      ),
      {
        ...scene('batches-receive', [
          tap(common.documentTiles.purchase),
          ...pick,
          onPhone(fill(batches.expiresOn, '15 Mar 2031')),
          onPhone(fill(batches.entry.lot, 'V1-522')),
        ]),
        exit: async phone => {
          if (!phone.wide) await editorOn(phone).done();
          await phone.tap(common.back);
        },
      },
    ]),
  ];
}

import type {Phone} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {fill, goTo, row, scene, tap, type Step} from './scene';

const FLOUR = 'Bread flour 16 kg';

const add =
  (name: string, qty?: string): Step =>
  phone =>
    editorOn(phone).addProduct(name, qty ? {qty} : undefined);

const tick =
  (name: string): Step =>
  phone =>
    phone.control('checkbox', name).click();

/** Write-offs, a damaged return, the stock card and slow stock, in the wholesaler's demo company. */
export function lossScenes({common, losses, reports}: Phone['words']) {
  const report = (name: 'write-offs' | 'slow-stock') =>
    row(reports.names[name]);

  return [
    scene('losses-home', goTo('Home'), [
      scene('losses-write-off', [
        tap(losses.writeOff),
        add(FLOUR, '3'),
        tap(losses.reasons.damaged),
      ]),
      scene(
        'losses-return',
        [
          tap(common.documentTiles.sale_return),
          add(FLOUR, '4'),
          add('Kitchen foil 75 m'),
          tap(losses.damaged.chip),
          tick(FLOUR),
          fill(losses.damaged.howMany, '1'),
          tap(common.done),
        ],
        [scene('losses-damaged', tap(losses.reasons.damaged))],
      ),
    ]),
    scene(
      'losses-stock',
      [goTo('Stock'), row(FLOUR)],
      [scene('losses-stock-card', tap(losses.stockCard))],
    ),
    scene('losses-reports', goTo('Reports'), [
      scene(
        'losses-write-offs',
        [report('write-offs'), tap(reports.presets.thisYear)],
        [scene('losses-write-off-detail', row(FLOUR))],
      ),
      scene('losses-slow-stock', report('slow-stock')),
    ]),
  ];
}

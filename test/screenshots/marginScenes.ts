import type {Phone} from '../support/browserPhone';
import {
  fill,
  goTo,
  row,
  scene,
  scrollTo,
  startingWith,
  tap,
  type Step,
} from './scene';

const tick =
  (name: string): Step =>
  phone =>
    phone.control('checkbox', name).click();

const until =
  (words: string): Step =>
  phone =>
    phone.see(startingWith(words));

/** Changing many products and the warnings about margins, in the wholesaler's demo company. */
export function marginScenes({
  bulk,
  common,
  margins,
  warnings,
}: Phone['words']) {
  const choose = [
    tap(bulk.select),
    tick('Coffee beans 1 kg'),
    tick('Bread flour 16 kg'),
  ];
  const repricing = [...choose, tap(bulk.kinds.prices)];
  const raised = [
    ...repricing,
    fill(bulk.figures.raise, '6'),
    until(bulk.summary_other),
  ];
  const belowCost: Step = ({app, wide}) =>
    app
      .getByRole(wide ? 'row' : 'button', {
        name: new RegExp(`Coffee.*${warnings.kinds.below_cost}`),
      })
      .click();

  return [
    scene('bulk-products', goTo('Products'), [
      {...scene('bulk-ticked', choose), exit: tap(common.done)},
      scene('bulk-empty', repricing),
      scene('bulk-preview', raised),
      scene('bulk-margin', [
        ...repricing,
        tap(bulk.ways.margin),
        fill(bulk.figures.margin, '35'),
        until(bulk.summary_other),
        scrollTo(330),
      ]),
      scene('bulk-deactivate', [
        ...choose,
        tap(common.more),
        tap(bulk.kinds.deactivate),
        until(bulk.summary_other),
      ]),
    ]),
    scene('margins-warnings', goTo('Warnings'), [
      scene('margins-below-cost', belowCost),
      scene(
        'margins-rises',
        [tap(margins.review), until(bulk.margin)],
        [scene('margins-new-price', row(margins.newPrice))],
      ),
    ]),
  ];
}

import {PREPAID_CARD} from '../../dev/demo/thamesCards';
import type {Phone} from '../support/browserPhone';
import {goTo, inSheet, onPhone, row, scene, tap, type Step} from './scene';
import {addProduct} from './tradeScenes';

/** Change, split payments and a prepaid card, in the demo company that charges VAT. */
export function checkoutScenes({common, editor, checkout}: Phone['words']) {
  const pay =
    (text: string): Step =>
    async phone => {
      if (!phone.wide)
        return phone.app
          .getByRole('dialog')
          .getByRole('textbox')
          .first()
          .fill(text);
      await phone.page.keyboard.press('F4');
      await phone.page.keyboard.type(`${text}\n`);
    };
  const withCard: Step[] = [
    tap(common.more),
    inSheet(editor.fields.memberCard),
    inSheet(PREPAID_CARD.holder),
    tap(common.done),
  ];
  const posted = scene('pay-posted', tap(editor.post));
  const change = scene('pay-change', onPhone(tap(common.done)), [posted]);
  const split = scene(
    'pay-split',
    [tap(checkout.restBy.replace('{{name}}', 'Cash')), pay('100')],
    [change],
  );
  const rest = scene('pay-rest', [tap('Bank'), pay('27.52')], [split]);

  return [
    scene(
      'pay-member',
      [goTo('Members'), row(PREPAID_CARD.holder)],
      [scene('pay-top-up', tap(checkout.cards.topUp))],
    ),
    scene(
      'pay-sale',
      [
        goTo('Home'),
        tap(common.documentTiles.sale),
        addProduct('Coffee beans 1 kg', '7'),
        ...withCard,
      ],
      [scene('pay-checkout', onPhone(row(editor.checkout.name)), [rest])],
    ),
  ];
}

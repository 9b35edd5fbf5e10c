import type {Phone} from '../support/browserPhone';
import {loseNextReply} from '../support/editor';
import {goTo, row, scene, tap, type Step} from './scene';
import {addProduct} from './tradeScenes';

const crashStaffScreen: Step = async phone => {
  const {page, words, errors} = phone;
  await page.route('**/staff', route =>
    route.fulfill({json: {items: [{id: 'no name or roles'}], next: null}}),
  );
  await row(words.staff.title)(phone);
  await phone.see(words.errors.crash.title);
  errors.length = 0;
};

/** What goes wrong. These come last, since they leave drafts behind and end on a crash. */
export function troubleScenes({common, editor, drafts}: Phone['words']) {
  const sell = (qty: string) => [
    goTo('Home'),
    tap(common.documentTiles.sale),
    addProduct('Oat milk 1 L', qty),
  ];
  return [
    scene('sale-refused', [...sell('9999'), tap(editor.post)]),
    scene('sale-unanswered', [
      ...sell('2'),
      phone =>
        loseNextReply(phone, body => ({
          ...body,
          lines: [{...body.lines[0], qty: '1', price: body.paid}],
        })),
      tap(editor.post),
      phone => phone.see(phone.words.errors.offline.title),
    ]),
    scene('post-all', [
      phone => phone.flip('offline', false),
      goTo('Drafts'),
      row(drafts.postAll),
    ]),
    scene('conflicted-draft', row(common.documentTypes.sale)),
    scene('crash', [goTo('Settings'), crashStaffScreen]),
  ];
}

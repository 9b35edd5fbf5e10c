import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import type {Phone} from '../support/browserPhone';
import {editorOn, loseNextReply} from '../support/editor';
import {fill, goTo, row, scene, startingWith, tap, type Step} from './scene';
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

const postAndOpen: Step = async phone => {
  const number = await editorOn(phone).post();
  await phone.tap(phone.words.common.back);
  await phone.goTo('Documents');
  await phone
    .control(phone.wide ? 'row' : 'button', new RegExp(number))
    .click();
};

/** What goes wrong. These come last, since they leave drafts behind and end on a crash. */
export function troubleScenes({
  common,
  editor,
  drafts,
  documents,
}: Phone['words']) {
  const sell = (qty: string) => [
    goTo('Home'),
    tap(common.documentTiles.sale),
    addProduct('Oat milk 1 L', qty),
  ];
  return [
    scene('sale-refused', [...sell('9999'), tap(editor.post)]),
    scene('drafts-refused', goTo('Drafts')),
    scene('count-earlier', [
      goTo('Home'),
      tap(common.documentTiles.count),
      addProduct('Oat milk 1 L', '5'),
      row(editor.fields.date),
      phone => phone.pickDate(shiftDay(dayIn('UTC', new Date()), -3)),
    ]),
    scene(
      'voided-document',
      [
        ...sell('1'),
        postAndOpen,
        tap(documents.void.action),
        fill(documents.void.reason, 'Wrong price'),
        tap(documents.void.confirm),
        phone => phone.see(startingWith(documents.voidedBy)),
      ],
      [scene('correction', tap(documents.copy))],
    ),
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

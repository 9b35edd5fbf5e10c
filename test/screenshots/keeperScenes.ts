import {draftCodes} from '@stockslip/core/handover/codes';
import type {Phone} from '../support/browserPhone';
import {newAddress} from '../support/company';
import {sampleDraft} from '../support/sampleSlips';
import {scan} from '../support/scanner';
import {LONG} from './extremes';
import {fill, goTo, row, scene, tap, type Step} from './scene';

const seeToast =
  (words: string): Step =>
  phone =>
    phone.see(words).then(() => phone.seeNo(words));

/** A keeper who joined `shop` by an invite alone: from an order to inspect, to being removed. */
export function keeperScenes(
  {auth, common, drafts, handover}: Phone['words'],
  shop,
  codeFor: (address: string) => string,
) {
  const id = crypto.randomUUID();
  const address = newAddress();
  const [code] = draftCodes(
    sampleDraft(2, {
      id,
      owner: {companyId: shop.company.id},
      partner: {id, name: LONG.partner},
      note: 'Back door, before 9',
    }),
  );
  const byCode: Step[] = [
    fill(auth.address.label, address),
    tap(auth.code.send),
    phone => phone.see(auth.code.title),
    phone => phone.fill(auth.code.label, codeFor(address)),
  ];

  async function deactivate(phone: Phone) {
    await seeToast(auth.addAddress.done.replace('{{address}}', address))(phone);
    const {items} = await shop.owner.listStaff();
    const {id} = items.find(staff => staff.address === address);
    await shop.owner.updateStaff({params: {id}, body: {active: false}});
    await phone.see(auth.ended);
  }

  return [
    scene(
      'keeper-inspection',
      [
        goTo('Drafts'),
        tap(drafts.receive),
        phone => scan(phone.page, code),
        seeToast(handover.received),
      ],
      [
        scene('keeper-order', [tap(common.back), row(LONG.partner)]),
        scene('posted-elsewhere', async phone => {
          await shop.buy(shop.line('1', '5'));
          const {number} = await shop.sell(shop.line('1', '8'), {id});
          await seeToast(
            handover.postedElsewhere.replace('{{number}}', number),
          )(phone);
        }),
      ],
    ),
    scene('keeper-settings', goTo('Settings'), [
      scene('add-address', row(auth.addAddress.title), [
        scene('removed', [
          ...byCode,
          deactivate,
          ...byCode,
          phone => phone.see(auth.noCompany.removed.title),
        ]),
      ]),
    ]),
  ];
}

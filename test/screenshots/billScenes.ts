import type {Phone} from '../support/browserPhone';
import {goTo, row, scene, tap, type Step} from './scene';
import {choosePartner} from './tradeScenes';

const CUSTOMER = 'Lock Keeper’s Café';

const tickFirst: Step = ({app}) => app.getByRole('checkbox').first().click();

/** Unpaid bills, in the wholesaler's demo company. */
export function billScenes({
  bills,
  common,
  documents,
  partners,
}: Phone['words']) {
  const unpaid: Step = phone => phone.control('radio', bills.unpaid).click();
  return [
    scene(
      'bills-documents',
      [goTo('Documents'), row(documents.filters.status), unpaid],
      [scene('bills-bill', row(CUSTOMER))],
    ),
    scene('bills-home', goTo('Home'), [
      scene('bills-receipt', [
        tap(common.documentTiles.receipt),
        choosePartner(CUSTOMER),
        tickFirst,
      ]),
    ]),
    scene('bills-partners', goTo('Partners'), [
      scene('bills-customer', row(CUSTOMER), [
        scene('bills-statement', row(partners.statement)),
      ]),
    ]),
  ];
}

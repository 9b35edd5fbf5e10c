import type {Phone} from '../support/browserPhone';
import {goTo, row, scene, tap, type Step} from './scene';
import {addProduct} from './tradeScenes';

const openAt =
  (address: string): Step =>
  phone =>
    phone.openAt(address);

/** What only a browser shows, to a salesperson who reaches the built server by plain HTTP. */
export function browserScenes({
  common,
  editor,
  print,
  settings,
}: Phone['words']) {
  return [
    scene(
      'browser-home',
      [],
      [
        scene(
          'browser-sale',
          [tap(common.documentTiles.sale), addProduct('Oat milk 1 L', '2')],
          [
            {
              ...scene('browser-date', row(editor.fields.date)),
              exit: tap(common.done),
            },
          ],
        ),
      ],
    ),
    scene('browser-drafts', goTo('Drafts')),
    scene('browser-camera', [goTo('Stock'), tap(common.scan)]),
    scene('browser-settings', goTo('Settings'), [
      scene('browser-printer', row(settings.printer), [
        scene('browser-printers', row(print.dialog)),
      ]),
    ]),
    scene('browser-invited', openAt('#invite=KXSVQ-DWHVE-Y0FPE-446JX')),
    scene('not-found', openAt('nowhere')),
    scene('no-access', openAt('settings/company')),
  ];
}

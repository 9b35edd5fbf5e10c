import type {Phone} from '../support/browserPhone';
import {fill, goTo, row, scene, scrollTo, tap} from './scene';

/** Turning tax on, in a company that has none. */
export const taxSetupScenes = ({tax}: Phone['words']) => [
  scene(
    'tax-off',
    [goTo('Settings'), scrollTo(500)],
    [
      scene('tax-setup', row(tax.title), [
        scene('tax-setup-refused', [
          tap(tax.setup.addRate),
          fill(tax.fields.percent, '120'),
          tap(tax.setup.turnOn),
        ]),
        scene('tax-setup-end', scrollTo(2000)),
      ]),
    ],
  ),
];

/** Rates and records in the demo company that charges VAT. */
export function taxedRecordScenes({
  activity,
  common,
  journal,
  products,
  settings,
  tax,
}: Phone['words']) {
  const onStandard = (action: string) => [
    row(common.actionsFor.replace('{{name}}', 'Standard{{percent}}')),
    tap(action),
  ];
  return [
    scene(
      'tax-on',
      [goTo('Settings'), scrollTo(500)],
      [
        scene('tax-rates', row(tax.title), [
          scene('tax-settings', row('VAT')),
          scene('tax-rate', row('Standard')),
          scene('tax-move', onStandard(tax.move.action)),
          scene('tax-history', onStandard(activity.history)),
          scene('tax-apply', onStandard(tax.apply.action)),
        ]),
        scene('tax-export', row(settings.export), [
          scene('tax-journal', row(journal.accounts), [
            scene('tax-journal-name', row('Transport')),
          ]),
        ]),
        scene('tax-categories', row(settings.categories), [
          scene('tax-category', row('Transport')),
        ]),
      ],
    ),
    scene('tax-products', goTo('Products'), [
      scene('tax-service-form', [
        tap(common.moreActions),
        tap(products.newService),
        scrollTo(380),
      ]),
      scene('tax-product', row('Cola'), [
        scene('tax-product-form', [tap(common.edit), scrollTo(380)]),
      ]),
      scene('tax-service', row('Delivery')),
    ]),
    scene('tax-partners', goTo('Partners'), [
      scene(
        'tax-partner',
        [row('Bay Hotel'), scrollTo(250)],
        [
          scene('tax-partner-form', [
            tap(common.moreActions),
            tap(common.edit),
            scrollTo(380),
          ]),
        ],
      ),
    ]),
  ];
}

/** What the accountant of that company reads. */
export function accountantScenes({
  journal,
  reports,
  settings,
  tax,
}: Phone['words']) {
  const report = (name: 'tax' | 'profit-and-loss') =>
    row(reports.names[name].replace('{{tax}}', 'VAT'));
  return [
    scene('accountant-home', []),
    scene('accountant-documents', goTo('Documents'), [
      scene('accountant-document', row('Maple')),
    ]),
    scene('accountant-products', goTo('Products'), [
      scene('accountant-product', row('Cola')),
    ]),
    scene('accountant-partners', goTo('Partners'), [
      scene('accountant-partner', row('Maple')),
    ]),
    scene('accountant-reports', goTo('Reports'), [
      scene('tax-report', report('tax'), [
        scene('tax-report-documents', row('Standard')),
      ]),
      scene('taxed-profit', report('profit-and-loss')),
    ]),
    scene('accountant-settings', goTo('Settings'), [
      scene('accountant-tax', row(tax.title)),
      scene('accountant-export', row(settings.export), [
        scene('accountant-journal', row(journal.accounts)),
      ]),
    ]),
  ];
}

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
        scene('tax-categories', row(settings.categories), [
          scene('tax-category', row('Transport')),
        ]),
      ],
    ),
    scene('tax-products', goTo('Products'), [
      scene('tax-product', row('Cola'), [
        scene('tax-product-form', [tap(common.edit), scrollTo(380)]),
      ]),
      scene('tax-service', row('Delivery')),
      scene('tax-service-form', [
        tap(common.moreActions),
        tap(products.newService),
        scrollTo(380),
      ]),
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

export const accountantScenes = () => [
  scene('accountant-home', []),
  scene('accountant-settings', goTo('Settings')),
];

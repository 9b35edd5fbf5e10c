import {isUsuallyTaxed} from '@stockslip/core/records/starters';
import {fold} from '@stockslip/core/text/search';
import type {ApiClient} from '../apiClient';
import {inviteLogins, named, readCatalogue} from './catalogue';
import type {Target} from './client';
import {TAXED_LOGINS} from './logins';
import {dateThamesGoods} from './thamesBatches';
import {groupThamesGoods} from './thamesGroups';
import {priceThamesCustomers} from './thamesPrices';

const RATES = {Standard: '20', Reduced: '5', 'Zero-rated': '0'};
type Rate = keyof typeof RATES;

/** The cost and the wholesale price are without VAT, and the retail price is with it. */
const GOODS: [
  name: string,
  unit: string,
  cost: string,
  wholesale: string,
  retail: string,
  Rate,
][] = [
  ['Paper cups 12 oz, 50', 'sleeve', '2.10', '2.95', '3.99', 'Standard'],
  ['White napkins, 500', 'pack', '3.40', '4.75', '6.49', 'Standard'],
  ['Kitchen foil 75 m', 'roll', '5.20', '7.10', '9.49', 'Standard'],
  ['Washing-up liquid 5 L', 'bottle', '4.15', '5.80', '7.79', 'Standard'],
  ['Cola 330 ml, 24', 'case', '8.90', '11.50', '14.99', 'Standard'],
  ['Salted crisps, 32', 'box', '9.60', '12.80', '16.99', 'Standard'],
  ['Smokeless coal 10 kg', 'bag', '5.90', '7.95', '8.99', 'Reduced'],
  ['Bread flour 16 kg', 'sack', '11.80', '15.20', '16.50', 'Zero-rated'],
  ['Coffee beans 1 kg', 'bag', '10.40', '14.25', '15.95', 'Zero-rated'],
  ['Tea bags, 440', 'bag', '6.30', '8.60', '9.50', 'Zero-rated'],
];

const PARTNERS = [
  ['The Anchor Inn', 'customer', '4 Wharf Lane, Reading', 'GB 000 1111 01'],
  ['Maple Tearooms', 'customer', '18 Bridge Street, Henley', 'GB 000 2222 02'],
  ['Lock Keeper’s Café', 'customer', '2 Mill Road, Marlow', null],
  [
    'Bay Hotel, Jersey',
    'customer',
    '9 Harbour Parade, St Helier',
    null,
    'Zero-rated',
  ],
  [
    'Midland Catering Depot',
    'supplier',
    'Unit 7, Canal Park, Coventry',
    'GB 000 3333 03',
  ],
] as const;

/** The records of a small British wholesaler that charges VAT. It creates whatever is missing. */
export async function createThames(api: ApiClient, target: Target) {
  const {staff, accounts, categories, products, partners} =
    await readCatalogue(api);
  await inviteLogins(api, target, staff, TAXED_LOGINS);

  const {items: rates} = await api.listTaxRates();
  for (const [name, percent] of Object.entries(RATES))
    if (!named(rates, name))
      rates.push(await api.createTaxRate({body: {name, percent}}));
  const idOf = (rate: Rate) => named(rates, rate)!.id;
  const standard = idOf('Standard');

  await api.updateCompany({
    body: {
      taxName: 'VAT',
      defaultTaxRateId: standard,
      taxNumber: 'GB 000 4444 04',
      address: '12 Boathouse Yard, Reading',
      email: 'accounts@thames.example',
      paymentDetails:
        'Sort code 00-00-00, account 12345678. Please quote the invoice number.',
    },
  });
  await api.applyTaxRate({
    params: {id: standard},
    body: {categoryIds: categories.filter(isUsuallyTaxed).map(({id}) => id)},
  });
  if (!named(accounts, 'Bank'))
    await api.createAccount({body: {name: 'Bank', openingBalance: '12000'}});

  const wanted = [
    ...GOODS.map(
      ([name, unit, costPrice, wholesalePrice, retailPrice, rate], index) => ({
        code: `T${101 + index}`,
        name,
        unit,
        costPrice,
        wholesalePrice,
        retailPrice,
        taxRateId: idOf(rate),
      }),
    ),
    {
      code: 'DEL',
      name: 'Delivery',
      unit: 'trip',
      wholesalePrice: '7.50',
      retailPrice: '9.00',
      taxRateId: standard,
      service: true,
    },
  ];
  for (const body of wanted)
    if (!named(products, body.name)) await api.createProduct({body});

  for (const [index, partner] of PARTNERS.entries()) {
    const [name, kind, address, taxNumber, rate] = partner;
    if (named(partners, name)) continue;
    const email = `pay@${fold(name).replace(/^the | .*/g, '')}.example`;
    await api.createPartner({
      body: {
        name,
        kind,
        address,
        taxNumber,
        email,
        phone: `0118 496 0${101 + index}`,
        creditDays: 30,
        taxRateId: rate && idOf(rate),
      },
    });
  }
  await dateThamesGoods(api, idOf('Zero-rated'));
  await groupThamesGoods(api);
  await priceThamesCustomers(api);
}

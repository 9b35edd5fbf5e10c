import {dec, fixed} from '@stockslip/core/numbers/decimal';
import {checkDigit} from '@stockslip/core/text/barcode';
import type {ApiClient} from '../apiClient';
import {allPages, signIn, type Target} from './client';
import {DEMO_LOGINS, type DemoLogin} from './logins';
import {
  CUSTOMERS,
  GOODS,
  GOODS_BY_SUPPLIER,
  maxStockOf,
  MEMBER_CARDS,
  minStockOf,
  PLACES,
  type Good,
} from './riverside';

export async function readCatalogue(api: ApiClient) {
  return {
    staff: await allPages(api.listStaff),
    warehouses: await allPages(api.listWarehouses),
    accounts: await allPages(api.listAccounts),
    categories: await allPages(api.listCategories),
    products: await allPages(api.listProducts),
    partners: await allPages(api.listPartners),
    cards: await allPages(api.listMemberCards),
    stock: await allPages(api.listStock),
  };
}
export type Catalogue = Awaited<ReturnType<typeof readCatalogue>>;

export const named = <Named extends {name: string}>(
  records: Named[],
  name: string,
) => records.find(record => record.name === name);

/** An EAN-13 in the range kept for use inside a business, so that it is no real product's. */
function barcodeOf(serial: number) {
  const digits = `200${String(serial).padStart(9, '0')}`;
  return digits + checkDigit(digits);
}

const productOf = (good: Good, index: number) => ({
  code: good.code,
  name: good.name,
  spec: good.spec,
  unit: good.unit,
  barcode: barcodeOf(471_001 + index),
  costPrice: good.cost,
  retailPrice: good.price,
  wholesalePrice: fixed(dec(good.price).times('0.92'), 'amount'),
  minStock: String(minStockOf(good)),
  maxStock: String(maxStockOf(good) * 2),
  packs: good.pack && [
    {
      unit: good.pack[0],
      factor: String(good.pack[1]),
      barcode: barcodeOf(472_001 + index),
      retailPrice: fixed(
        dec(good.price).times(String(good.pack[1])).times('0.95'),
        'amount',
      ),
    },
  ],
});

const PARTNERS = [
  ...CUSTOMERS.map(({demand, late, ...customer}) => ({
    ...customer,
    kind: 'customer' as const,
  })),
  ...Object.keys(GOODS_BY_SUPPLIER).map(name => ({
    name,
    kind: 'supplier' as const,
    creditDays: 30,
  })),
].map((partner, index) => ({...partner, phone: `(202) 555-0${110 + index}`}));

export async function inviteLogins(
  api: ApiClient,
  target: Target,
  staff: Catalogue['staff'],
  logins: DemoLogin[],
) {
  for (const {role, name, address} of logins) {
    const member = named(staff, name);
    if (member?.joined) continue;
    const {inviteCode} = member
      ? await api.inviteStaff({params: {id: member.id}})
      : await api.createStaff({body: {name, roles: [role]}});
    await signIn(target, address, inviteCode);
  }
}

/** Creates whatever is missing, so that a run that was cut short can be finished. */
export async function createCatalogue(api: ApiClient, target: Target) {
  const {staff, warehouses, accounts, products, partners, cards} =
    await readCatalogue(api);

  await inviteLogins(api, target, staff, DEMO_LOGINS);

  const [first] = warehouses;
  if (first && !named(warehouses, PLACES.store))
    await api.updateWarehouse({
      params: {id: first.id},
      body: {name: PLACES.store},
    });
  if (!named(warehouses, PLACES.van))
    await api.createWarehouse({body: {name: PLACES.van}});
  if (!named(accounts, PLACES.bank))
    await api.createAccount({
      body: {name: PLACES.bank, openingBalance: '32000'},
    });

  for (const body of GOODS.map(productOf)) {
    if (!named(products, body.name)) await api.createProduct({body});
  }
  for (const body of PARTNERS) {
    if (!named(partners, body.name)) await api.createPartner({body});
  }
  for (const body of MEMBER_CARDS) {
    if (!cards.some(card => card.cardNo === body.cardNo))
      await api.createMemberCard({body});
  }
}

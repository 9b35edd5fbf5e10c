import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {canPost} from '@stockslip/core/roles/permissions';
import {ROLES} from '@stockslip/core/roles/roles';
import {addStaff, newCompany} from '../company';
import {createDice} from '../dice';
import {postAsShown} from './posting';
import {setUpPrices, TEA} from './prices';
import {staffPhone} from './staffPhone';

const TIME_ZONE = 'Pacific/Auckland';
const HOUR = 3_600_000;

/** Packs whose prices and sizes do not divide evenly. */
const PRODUCTS = {
  cola: {
    unit: 'can',
    costPrice: '0.61',
    retailPrice: '1',
    packs: [
      {unit: 'case', factor: '24', retailPrice: '22'},
      {unit: 'six', factor: '6'},
    ],
  },
  oil: {
    unit: 'litre',
    costPrice: '2.1333',
    retailPrice: '3.99',
    packs: [{unit: 'gallon', factor: '3.785'}],
  },
  flour: {
    unit: 'g',
    costPrice: '0.0005',
    retailPrice: '0.01',
    packs: [{unit: 'sack', factor: '25000', retailPrice: '18.7'}],
  },
  cheese: {
    unit: 'kg',
    costPrice: '4.4',
    retailPrice: '7.35',
    packs: [{unit: 'wedge', factor: '0.333'}],
  },
  mugs: {unit: 'each', costPrice: '0.8', retailPrice: '1.99'},
};

const RECORDS = {
  createProduct: Object.entries(PRODUCTS).map(([name, fields]) => ({
    name,
    code: name,
    ...fields,
  })),
  createPartner: [
    {name: 'cafe', kind: 'customer'},
    {name: 'hotel', kind: 'both'},
    {name: 'mill', kind: 'supplier'},
  ],
  createWarehouse: [{name: 'van'}],
  createAccount: [{name: 'savings'}],
  createMemberCard: [
    {cardNo: 'gold', holder: 'Gil', discount: '0.125'},
    {cardNo: 'plain', holder: 'Pat'},
  ],
};

/** Mugs and the other categories have no rate, and the hotel is exempt. Delivery is a service. */
async function setUpTax(owner, made) {
  const rates = [];
  for (const percent of ['21', '5.5', '0'])
    rates.push(
      await owner.createTaxRate({body: {name: `${percent}%`, percent}}),
    );
  const [standard, reduced, exempt] = rates;
  const put = (route, {id}, rate) =>
    owner[route]({params: {id}, body: {taxRateId: rate.id}});
  for (const [at, rate] of [standard, standard, reduced, reduced].entries())
    await put('updateProduct', made.createProduct[at], rate);
  for (const kind of ['expense', 'income'])
    await put(
      'updateCategory',
      made.createCategory.find(one => one.kind === kind),
      standard,
    );
  await put('updatePartner', made.createPartner[1], exempt);
  const delivery = await owner.createProduct({
    body: {
      name: 'delivery',
      code: 'delivery',
      unit: 'trip',
      service: true,
      costPrice: '3.33',
      retailPrice: '4.99',
      taxRateId: standard.id,
    },
  });
  return {rates, services: [delivery]};
}

/** Cash rounding, money on the cards, price lists, a limit on prices, and cheese with expiry dates. */
async function setUpWholesale(owner, made, rates) {
  const [cola, , , cheese] = made.createProduct;
  const tea = await owner.createProduct({
    body: {...TEA, taxRateId: rates[0]?.id},
  });
  await setUpPrices(owner, [tea, cola], made.createPartner);
  await owner.updateProduct({params: {id: cheese.id}, body: {dated: true}});
  await owner.updateCompany({body: {cashStep: '0.05', usesOrders: true}});
  for (const {id} of made.createMemberCard)
    await owner.adjustMemberCard({
      params: {id},
      body: {id, amount: '5000', note: 'Brought over'},
    });
  return tea;
}

/** A company with so much stock that no story runs out. `records` come in the same order in each. */
export async function stockedCompany(server, {taxed, wholesale}) {
  const {owner, company} = await newCompany(server, {timeZone: TIME_ZONE});
  const made = {
    createWarehouse: (await owner.listWarehouses()).items,
    createAccount: (await owner.listAccounts()).items,
    createCategory: (await owner.listCategories()).items,
  };
  for (const [route, bodies] of Object.entries(RECORDS))
    for (const body of bodies)
      (made[route] ??= []).push(await owner[route]({body}));

  const {rates = [], services = []} = taxed ? await setUpTax(owner, made) : {};

  const tea = wholesale ? await setUpWholesale(owner, made, rates) : undefined;
  const goods = made.createProduct.concat(tea ?? []);

  for (const [at, {id: warehouseId}] of made.createWarehouse.entries())
    await owner.postDocument({
      body: {
        id: `00000000-0000-4000-8000-00000000000${at}`,
        type: 'count',
        date: shiftDay(dayIn(TIME_ZONE, server.clock.now()), -30),
        warehouseId,
        lines: goods.map(({id, unit}) => ({
          productId: id,
          countedQty: unit === 'g' ? '20000000' : '20000',
        })),
      },
    });

  const users = await Promise.all(
    ROLES.map(role => addStaff(owner, role, [role])),
  );
  return {
    owner,
    companyId: company.id,
    users,
    wholesale,
    products: made.createProduct,
    tea,
    partners: made.createPartner,
    cards: made.createMemberCard,
    rates,
    services,
    records: [
      ...Object.values(made)
        .flat()
        .map(({id}) => id),
      ...[...rates, ...services].concat(tea ?? []).map(({id}) => id),
      ...users.map(user => user.staffId),
    ],
  };
}

/** Such a company with a phone in each role, some of whose clocks are hours out. */
export async function openWholesaler(server, seed: number, features) {
  const dice = createDice(seed);
  const company = await stockedCompany(server, features);
  const phones = await Promise.all(
    company.users.map(user =>
      staffPhone(user, server.clock, dice.one([0, 0, -7, 30]) * HOUR),
    ),
  );
  await Promise.all(phones.map(phone => phone.pull()));

  const shop = {
    ...company,
    dice,
    phones,
    /** The documents that the server has and that stand, by id. */
    standing: new Map(),
    orderIds: [],
    /** The rarer things that have happened. */
    seen: new Set(),
    note: what => shop.seen.add(what),
    today: () => dayIn(TIME_ZONE, server.clock.now()),
    asOwner: (route, request) => company.owner[route](request),

    /** One of the phones that may post that type, up to date if it has a signal. */
    async phoneFor(type) {
      const phone = dice.one(
        phones.filter(({staff}) => canPost(staff.roles, type)),
      );
      if (phone.hasSignal()) await phone.pull();
      return phone;
    },

    post: editor => postAsShown(shop, editor),
  };
  return shop;
}

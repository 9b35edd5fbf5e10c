import {groupTree} from '@stockslip/core/records/productGroups';
import {expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, commit, preview} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();
const ALL = {query: {limit: 200}};

/** Each product as "name: group | supplier | shelf | sold by | bought by", without what it lacks. */
async function placings(owner) {
  const {labelOf} = groupTree((await owner.listProductGroups(ALL)).items);
  const {items: partners} = await owner.listPartners(ALL);
  return (await owner.listProducts(ALL)).items.map(product => {
    const supplier = partners.find(({id}) => id === product.supplierId);
    const {name, groupId, shelf, saleUnit, purchaseUnit} = product;
    const facts = [
      labelOf(groupId),
      supplier?.name,
      shelf,
      saleUnit,
      purchaseUnit,
    ];
    return `${name}: ${facts.filter(Boolean).join(' | ')}`.trim();
  });
}

const namesIn = ({items}) => items.map(({name}) => name);

test.for([
  ['Name,Group,Sub-group', 'Cola,Drinks,Soft', 'Water,drinks,'],
  ['Name,Category,Department', 'Cola,Soft,Drinks', 'Water,,Drinks'],
  ['Name,Category 1,Category 2', 'Cola,Drinks,Soft', 'Water,Drinks,-'],
  ['Nombre;Familia;Subfamilia', 'Cola;Drinks;Soft', 'Water;Drinks;'],
  ['名称,一级分类,二级分类', 'Cola,Drinks,Soft', 'Water,Drinks,'],
  ['名称,大类,小类', 'Cola,Drinks,Soft', 'Water,Drinks,'],
  ['Name,Category', 'Cola,Drinks > Soft', 'Water,Drinks'],
  ['Name,Categories', 'Cola,"Drinks, Drinks > Soft"', 'Water,Drinks'],
  ['Name,Product category', 'Cola,Drinks>Soft>Cans', 'Water,Drinks'],
  [
    'Name,Price,Cost',
    'Drinks > Soft:',
    'Cola,1,1',
    '-- Drinks --',
    'Water,1,1',
  ],
  [
    'Category,Name,Price,Cost',
    'Drinks > Soft',
    ',Cola,1,1',
    'Drinks,Water,1,1',
    'Drinks,Total,2,2',
  ],
])('groups are read from %s', async file => {
  const {warehouse, owner} = await newCompany(server);
  expect((await commit(warehouse, 'products', file)).totals.groups).toBe(2);
  expect(await placings(owner)).toEqual([
    'Cola: Drinks › Soft',
    'Water: Drinks',
  ]);
  expect(await commit(warehouse, 'products', file)).toMatchObject({
    unchanged: 2,
  });
});

const FULL = [
  'Name,Unit,Category,Preferred vendor,Bin location,Pack name,Units per pack,Sales unit,Purchase unit',
  'Cola,can,Drinks > Soft,Hill Estate,A2,case,24,Cases,case',
  'Crisps,bag,"Snacks, nuts",hill estate,007,box,32,bag,box',
  'Tea,tin,Uncategorized,,,,,,',
];
const PLACED = [
  'Cola: Drinks › Soft | Hill Estate | A2 | case | case',
  'Crisps: Snacks, nuts | Hill Estate | 007 | box',
  'Tea:',
];

test('a preview names what it would make and makes nothing, and a row that is left out makes nothing either', async () => {
  const {owner} = await newCompany(server);
  const file = [...FULL, ',can,Beer,Brewery,,,,,'];
  const seen = await preview(owner, 'products', file);
  expect(seen.totals).toEqual({records: 3, groups: 3, suppliers: 1});
  expect(seen.rows[0].changes).toEqual(
    expect.arrayContaining([
      {field: 'groupId', from: null, to: 'Drinks › Soft'},
      {field: 'supplierId', from: null, to: 'Hill Estate'},
    ]),
  );
  expect(await owner.listProductGroups()).toMatchObject({items: []});

  await Promise.all([
    commit(owner, 'products', file),
    commit(owner, 'products', file),
  ]);
  expect(await placings(owner)).toEqual(PLACED);
  expect(namesIn(await owner.listProductGroups())).toEqual([
    'Drinks',
    'Snacks, nuts',
    'Soft',
  ]);
  expect((await owner.listPartners()).items).toMatchObject([
    {name: 'Hill Estate', kind: 'supplier'},
  ]);
});

test('a file that knows less than the shop does leaves its grouping, and what cannot be set is noted', async () => {
  const {owner} = await newCompany(server);
  await commit(owner, 'products', FULL);
  await owner.createPartner({body: {name: 'Café', kind: 'customer'}});
  const {notes} = await commit(owner, 'products', [
    'Name,Group,Supplier,Sales unit,Unit',
    'Cola,Drinks,Café,pallet,can',
    'Tea,soft,,,tin',
  ]);
  expect(causes(notes)).toEqual(['2 unclear_supplier', '2 not_its_unit']);
  await commit(owner, 'products', ['Name,Price,Cost', 'OFFERS', 'Crisps,1,1']);
  expect(await placings(owner)).toEqual([
    ...PLACED.slice(0, 2),
    'Tea: Drinks › Soft',
  ]);
});

test.for([
  ['csv', 'en'],
  ['csv', 'es'],
  ['xlsx', 'zh'],
])(
  'an export in %s and %s changes nothing here, and sets another company up alike',
  async ([format, language]) => {
    const {owner} = await newCompany(server);
    await commit(owner, 'products', FULL);
    const odd = await owner.createProductGroup({body: {name: '=Size > 5'}});
    const soft = await owner.createProductGroup({body: {name: 'Soft'}});
    for (const {id, name} of [odd, soft])
      await owner.createProduct({
        body: {code: name, name: `Z ${name}`, unit: 'pc', groupId: id},
      });
    await owner.createPartner({body: {name: 'Hill Estate', kind: 'supplier'}});

    const file = await owner.exportAll({
      params: {name: 'products'},
      query: {format, language},
    });
    const again = await commit(owner, 'products', file);
    expect(again).toMatchObject({
      unchanged: 5,
      notes: [],
      problems: [],
      leftOver: [],
    });
    expect(again.columns.filter(({field}) => !field)).toEqual([]);
    const other = await newCompany(server);
    await commit(other.owner, 'products', file);
    expect(await placings(other.owner)).toEqual(await placings(owner));
  },
);

test('undoing puts products back, and removes the groups and suppliers that nothing else has taken up', async () => {
  const {owner} = await newCompany(server);
  await commit(owner, 'products', ['Name,Unit,Group,Shelf', 'Cola,can,Old,Z9']);
  const {importId: id} = await commit(owner, 'products', FULL);
  const groups = (await owner.listProductGroups()).items;
  const groupId = groups.find(({name}) => name.startsWith('Snacks')).id;
  await owner.createProduct({
    body: {code: 'N', name: 'Nuts', unit: 'bag', groupId},
  });

  expect(await owner.getImport({params: {id}})).toMatchObject({
    toRemove: 2,
    toRestore: 1,
    kept: 0,
  });
  await owner.undoImport({params: {id}});
  expect(await placings(owner)).toEqual([
    'Cola: Old | Z9',
    'Nuts: Snacks, nuts',
  ]);
  expect(namesIn(await owner.listProductGroups())).toEqual([
    'Old',
    'Snacks, nuts',
  ]);
  expect((await owner.listPartners()).items).toEqual([]);
  expect((await commit(owner, 'products', FULL)).totals.groups).toBe(2);
});

test('an undo keeps a supplier that a product names, and a product whose old group is deactivated', async () => {
  const {owner} = await newCompany(server);
  const suppliers = await commit(owner, 'partners', [
    'Supplier',
    'Hill Estate',
    'Idle',
  ]);
  await commit(owner, 'products', ['Name,Group', 'Cola,Old']);
  const [old] = (await owner.listProductGroups()).items;
  const moved = await commit(owner, 'products', [
    'Name,Group,Supplier',
    'Cola,New,Hill Estate',
  ]);
  await owner.updateProductGroup({params: old, body: {active: false}});

  const undo = ({importId: id}) => owner.undoImport({params: {id}});
  expect((await undo(moved)).keptRecords).toEqual([
    {name: 'Cola', reason: 'gone'},
  ]);
  expect((await undo(suppliers)).keptRecords).toEqual([
    {name: 'Hill Estate', reason: 'named'},
  ]);
  expect(await placings(owner)).toEqual(['Cola: New | Hill Estate']);
});

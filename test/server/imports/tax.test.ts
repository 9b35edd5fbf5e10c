import {expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, commit, preview, productsOf} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();
const fieldsOf = ({columns}) => columns.map(({field}) => field);

async function companyWithRates() {
  const company = await newCompany(server);
  const rates = {};
  for (const [name, percent] of Object.entries({
    Standard: '21',
    Reduced: '5.5',
    Zero: '0',
    Exempt: '0',
  }))
    rates[name] = (
      await company.owner.createTaxRate({body: {name, percent}})
    ).id;
  return {...company, rates};
}

test('a rate is read by its name or its percent, and one that is unknown or unclear leaves its row out', async () => {
  const {owner, rates} = await companyWithRates();
  const cells = [
    'standard',
    '21',
    '21%',
    '0.21',
    'IVA 21 %',
    '5,5',
    'Exempt (0%)',
    'None',
    '',
    '19',
    '0',
  ];
  const {problems} = await commit(owner, 'products', [
    'Name;Tax rate',
    ...cells.map((cell, at) => `${'ABCDEFGHIJK'[at]} item;${cell}`),
  ]);
  expect((await productsOf(owner)).map(({taxRateId}) => taxRateId)).toEqual([
    ...Array(5).fill(rates.Standard),
    rates.Reduced,
    rates.Exempt,
    null,
    null,
  ]);
  expect(causes(problems)).toEqual(['11 unknown_rate', '12 several_rates']);
});

test('the usual headings are known, and a price or an amount of tax is no rate', async () => {
  const {owner} = await companyWithRates();
  for (const [kind, cell, field, headings] of [
    [
      'products',
      '21',
      'taxRateId',
      'VAT|VAT %|GST Rate|Tax Percentage|Sales tax|IVA|% IVA|Tipo de IVA|Tipo impositivo|税率(%)|增值税率',
    ],
    ['products', '21', 'retailPrice', 'Price incl. VAT|PVP con IVA'],
    ['products', '21', null, 'Ex VAT|含税单价'],
    ['products', '10', 'taxRateId', 'IVA'],
    ['products', '3.17', null, 'VAT|Tax amount'],
    ['products', 'Sí', 'service', 'Service|Is service|Servicio|是否服务'],
    [
      'partners',
      'B12345678',
      'taxNumber',
      'VAT number|VAT Reg No|Tax ID|GSTIN|NIF/CIF|RFC|Número fiscal|税号|纳税人识别号',
    ],
    [
      'partners',
      'a@b.example',
      'email',
      'E-mail|Email Address|EmailID|Correo electrónico|电子邮箱',
    ],
  ])
    for (const heading of headings.split('|'))
      expect
        .soft(
          fieldsOf(
            await preview(owner, kind, [
              `Name;${heading}`,
              `Olive oil;${cell}`,
            ]),
          ),
          heading,
        )
        .toEqual(['name', field]);
});

test('with no column of rates new products take the default, and a company with no rates is asked nothing', async () => {
  const {owner, rates} = await companyWithRates();
  await commit(owner, 'products', ['Name,Price', 'Bread,1']);
  await owner.updateCompany({body: {defaultTaxRateId: rates.Standard}});
  await commit(owner, 'products', ['Name,Price', 'Bread,2', 'Soap,3']);
  expect(await productsOf(owner)).toMatchObject([
    {taxRateId: null},
    {taxRateId: rates.Standard},
  ]);

  const plain = (await newCompany(server)).owner;
  expect(
    await commit(plain, 'products', ['Name,Price,VAT rate', 'Soap,3,21']),
  ).toMatchObject({
    created: 1,
    problems: [],
    notes: [],
    questions: [],
    leftOver: [],
  });
  const file = await plain.exportAll({
    params: {name: 'products'},
    query: {format: 'csv'},
  });
  expect(Buffer.from(file).toString()).not.toMatch(/tax|service/i);
});

test('a service takes no stock, and goods that have some do not become one', async () => {
  const {owner} = await newCompany(server);
  await commit(owner, 'products', [
    'Product/Service Name,Type,Qty on hand,Reorder point',
    'Fitting,Service,0,0',
    'Hinge,Inventory,4,1',
  ]);
  expect(await productsOf(owner)).toMatchObject([
    {name: 'Fitting', service: true, minStock: null},
    {name: 'Hinge', service: false},
  ]);
  const {problems} = await commit(owner, 'products', [
    'Name,Service,Stock',
    'Hinge,Yes,',
    'Delivery,Yes,3',
  ]);
  expect(causes(problems)).toEqual(['2 service_in_use', '3 has_no_stock']);

  const {importId} = await commit(owner, 'products', [
    'Name,Service,Stock',
    'Fitting,No,2',
  ]);
  await owner.undoImport({params: {id: importId}});
  expect((await productsOf(owner))[0].service).toBe(true);
});

test('undoing an import leaves a product alone whose old rate has been deactivated', async () => {
  const {owner, rates} = await companyWithRates();
  await commit(owner, 'products', ['Name,VAT %', 'Bread,5.5', 'Soap,Zero']);
  const {importId: id} = await commit(owner, 'products', [
    'Name,VAT %',
    'Bread,21',
    'Soap,21',
  ]);
  await owner.updateTaxRate({
    params: {id: rates.Reduced},
    body: {active: false},
  });

  expect((await owner.getImport({params: {id}})).keptRecords).toEqual([
    {name: 'Bread', reason: 'inactive_rate'},
  ]);
  await owner.undoImport({params: {id}});
  expect(await productsOf(owner)).toMatchObject([
    {taxRateId: rates.Standard},
    {taxRateId: rates.Zero},
  ]);
});

test('a clerk’s file sets no partner’s rate, and a bad e-mail costs no row', async () => {
  const {sales} = await companyWithRates();
  const {notes, columns} = await commit(sales, 'partners', [
    'Name,Email,Tax rate',
    'Ana,none given,Zero',
  ]);
  expect([causes(notes), columns[2].forbidden]).toEqual([
    ['2 unknown_word'],
    true,
  ]);
  expect((await sales.listPartners()).items).toMatchObject([
    {name: 'Ana', email: null, taxRateId: null},
  ]);
});

test.each([
  ['en', 'csv'],
  ['es', 'csv'],
  ['zh', 'xlsx'],
])(
  'an export in %s, as %s, changes nothing where it came from, and sets another company up alike',
  async (language, format) => {
    const [{owner, rates}, other] = await Promise.all([
      companyWithRates(),
      companyWithRates(),
    ]);
    for (const [name, fields] of Object.entries({
      Book: {taxRateId: rates.Zero},
      Delivery: {taxRateId: rates.Reduced, service: true},
      Stamp: {},
    }))
      await owner.createProduct({
        body: {code: name, name, unit: 'pc', ...fields},
      });
    const details = {email: 'ap@isla.example', taxNumber: '0012345678'};
    await owner.createPartner({
      body: {
        name: 'Isla',
        kind: 'customer',
        taxRateId: rates.Exempt,
        ...details,
      },
    });

    for (const [name, unchanged] of [
      ['products', 3],
      ['partners', 1],
    ]) {
      const file = await owner.exportAll({
        params: {name},
        query: {language, format},
      });
      expect(await commit(owner, name, file)).toMatchObject({
        unchanged,
        problems: [],
        notes: [],
      });
      await commit(other.owner, name, file);
    }
    expect(await productsOf(other.owner)).toMatchObject([
      {taxRateId: other.rates.Zero, service: false},
      {taxRateId: other.rates.Reduced, service: true},
      {taxRateId: null, service: false},
    ]);
    expect((await other.owner.listPartners()).items).toMatchObject([
      {...details, taxRateId: other.rates.Exempt},
    ]);
  },
);

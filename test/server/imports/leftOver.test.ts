import {expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, commit, preview, productsOf} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

const headingsOf = ({leftOver}) => leftOver.map(({heading}) => heading);

test.for([
  [
    'products',
    'Name,Retail price,Wholesale price,Cost,Stock⏎Tea,9,8,4,5',
    'Price 3,Tier 4,MRP,Member price,Special,Each,Case,Ex VAT,Wholesale (min 10),Landed,Shelf qty,Stock abroad,Precio oferta,会员价,特价,含税单价',
    'Tax rate,VAT,Weight,Category ID,Margin %,In stock?,Reorder quantity,税率',
  ],
  ['products', '名称,总仓⏎茶,1', '城南', '序号'],
  ['products', 'Name,Stock Quay⏎Tea,1', 'Stock Old Town', 'Weight'],
  ['products', 'Name,Stock blocked⏎Nut,1', 'Unrestricted', 'Weight'],
  ['products', 'nombre,precioa⏎Sal,9', 'preciob,precioc', 'peso'],
  [
    'partners',
    'Name,Balance⏎Ana,5',
    'Opening balance,Overdue,Advance,Tab,Saldo anterior,预收款',
    'Fax,Customer ID,Tax number,Visits',
  ],
  ['partners', 'Name,应收金额⏎Ana,5', '欠款金额', '序号'],
  ['cards', 'Name,Balance⏎Ana,5', 'Gift money,赠送余额', 'Visits'],
])(
  'in %s such as %s, every further column of money or stock is asked about, and no other',
  async ([kind, file, asked, unasked]) => {
    const {owner} = await newCompany(server);
    const [header, row] = file.split('⏎');
    const further = `${asked},${unasked}`;
    const result = await preview(owner, kind, [
      `${header},${further}`,
      `${row},${further.replace(/[^,]+/g, '7')}`,
    ]);
    expect(headingsOf(result)).toEqual(asked.split(','));
  },
);

test('a column left over takes the chosen one’s place, or is ruled out', async () => {
  const {owner} = await newCompany(server);
  const file = ['Name,MRP,Sales price', 'Tea,10,9', 'Jam,on request,3'];
  expect((await preview(owner, 'products', file)).leftOver).toEqual([
    {
      index: 1,
      heading: 'MRP',
      values: ['10', 'on request'],
      fields: ['retailPrice', 'wholesalePrice', 'costPrice'],
    },
  ]);
  const after = async mapping =>
    headingsOf(await preview(owner, 'products', file, {mapping}));
  expect(await after('{"1":null}')).toEqual([]);
  expect(await after('{"1":"retailPrice"}')).toEqual(['Sales price']);
  expect(await after('{"1":"retailPrice","2":null}')).toEqual([]);
});

test('one figure among thousands of zeros is asked about, and zeros alone are not', async () => {
  const {owner} = await newCompany(server);
  const rows = Array.from(
    {length: 3000},
    (_, n) => `Nut ${n},2,0,${n === 2999 ? 1 : 0}`,
  );
  const file = ['Name,Price,Staff price,Member price', ...rows];
  expect(headingsOf(await preview(owner, 'products', file))).toEqual([
    'Member price',
  ]);
});

test('a cost that is given for several units is divided among them', async () => {
  const {owner} = await newCompany(server);
  const {notes} = await commit(owner, 'products', [
    'name,cost,cost_qty,stock',
    'Cola,12,24,10',
    'Gin,9,1,2',
    'Rum,8,0,1',
  ]);
  expect(causes(notes)).toEqual(['2 divided']);
  await commit(owner, 'products', ['Name,Case qty,Case cost', 'Soap,6,10'], {
    mapping: '{"2":"costPrice"}',
  });
  expect(await productsOf(owner)).toMatchObject([
    {costPrice: '0.5000', stock: {'Main warehouse': '10 = 5'}},
    {costPrice: '9.0000'},
    {costPrice: '8.0000'},
    {costPrice: '1.6667'},
  ]);
});

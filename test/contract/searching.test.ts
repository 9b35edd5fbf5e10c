import {createCatalogue} from '@stockslip/app/src/sync/catalogue';
import {beforeAll, expect, test} from 'vitest';
import {memorySqlite} from '../../dev/browser/sqlite/memorySqlite';
import {newCompany} from '../support/company';
import {refusal} from '../support/refusal';
import {onBothServers} from './servers';

const IN_ORDER = {
  Beans: '5901234123457',
  重庆火锅底料: null,
  Cigars: '042100005264',
  Gum: '00000096385074',
  可口可乐: null,
  '可乐 330ml': null,
  绿茶: null,
  Mints: '01234565',
  'Oil 750': null,
  Voucher: '6011 2233 4455',
  西安凉皮: null,
  鲜奶: null,
  音乐盒: null,
  'أرز بسمتي ٥ كيلو': null,
  قَهْوَة: null,
};

const names = records => records.map(({name}) => name);

onBothServers(server => {
  let owner, phone;

  beforeAll(async () => {
    ({owner} = await newCompany(server));
    let count = 0;
    for (const [name, barcode] of Object.entries(IN_ORDER).reverse()) {
      const body = {code: `#${++count}`, unit: 'pc', name, barcode};
      await owner.createProduct({body});
    }
    for (const name of ['张三', '曾老板', '李四'])
      await owner.createPartner({body: {name, kind: 'customer'}});
    phone = createCatalogue(memorySqlite(), 'copy');
    await phone.storePage(await owner.pullChanges({query: {}}), null);
  });

  test.each([
    ['010590123412345715270301', 'Beans'],
    ['04252614', 'Cigars'],
    ['012345000065', 'Mints'],
    ['96385074', 'Gum'],
    ['601122334455', 'Voucher'],
    ['٩٦٣٨٥٠٧٤', 'Gum'],
  ])('%s is a barcode of %s, and of no other product', async (q, name) => {
    expect((await phone.findByCode(q)).product.name).toBe(name);
    expect(names(await phone.searchProducts({q}, {limit: 9}))).toEqual([name]);
    expect(names((await owner.listProducts({query: {q}})).items)).toEqual([
      name,
    ]);
    const body = {code: q, name: 'Again', unit: 'pc', barcode: q};
    expect(await refusal(owner.createProduct({body}))).toMatchObject({
      code: 'duplicate',
      field: 'barcode',
      name,
    });
  });

  test.each([
    ['0123456', ['Mints']],
    ['٧٥٠', ['Oil 750']],
    ['ارز 5', ['أرز بسمتي ٥ كيلو']],
    ['بسمتى', ['أرز بسمتي ٥ كيلو']],
    ['قهوه', ['قَهْوَة']],
    ['kele', ['可口可乐', '可乐 330ml']],
    ['KL', ['可口可乐', '可乐 330ml']],
    ['kl 330', ['可乐 330ml']],
    ['kkkl', ['可口可乐']],
    ['yinyue', ['音乐盒']],
    ['chong qing', ['重庆火锅底料']],
    ['lvcha', ['绿茶']],
  ])('“%s” finds %j through the API and on a phone', async (q, found) => {
    expect(names((await owner.listProducts({query: {q}})).items)).toEqual(
      found,
    );
    expect(names(await phone.searchProducts({q}, {limit: 9}))).toEqual(found);
  });

  test('Chinese names are listed by their pinyin, page after page', async () => {
    const [served, kept] = [[], []];
    let cursor;
    do {
      const {items, next} = await owner.listProducts({
        query: {limit: 2, cursor},
      });
      served.push(...items);
      kept.push(
        ...(await phone.searchProducts({}, {limit: 2, after: kept.at(-1)})),
      );
      cursor = next;
    } while (cursor);
    expect(names(served)).toEqual(Object.keys(IN_ORDER));
    expect(names(kept)).toEqual(Object.keys(IN_ORDER));

    expect((await owner.listPartners({query: {}})).items).toMatchObject([
      {pinyin: 'li si'},
      {pinyin: 'zeng lao ban'},
      {pinyin: 'zhang san'},
    ]);
    expect(names(await phone.searchPartners({q: 'zlb'}, {limit: 9}))).toEqual([
      '曾老板',
    ]);
  });

  test('so are staff', async () => {
    for (const name of ['张三', '李四'])
      await owner.createStaff({body: {name, roles: ['sales']}});
    const listed = async q =>
      names((await owner.listStaff({query: {q}})).items);
    expect(await listed('')).toEqual([
      'Bea',
      '李四',
      'Olivia',
      'Sam',
      'Wen',
      '张三',
    ]);
    expect(await listed('zs')).toEqual(['张三']);
  });

  test('a card is found whatever the groups of its number', async () => {
    const {id} = await owner.createMemberCard({
      body: {cardNo: '6011 2233 4455', holder: 'Ana'},
    });
    for (const q of ['601122334455', '601122-334455', '٦٠١١٢٢٣٣'])
      expect((await owner.listMemberCards({query: {q}})).items).toMatchObject([
        {id},
      ]);
  });

  test('the longest Chinese name and spec can be stored and found', async () => {
    const {owner} = await newCompany(server);
    const name = '装'.repeat(200);
    await owner.createProduct({
      body: {code: 'Z', unit: '箱', name, spec: name},
    });
    const {items} = await owner.listProducts({query: {q: 'zhuangzhuang'}});
    expect(names(items)).toEqual([name]);
  });
});

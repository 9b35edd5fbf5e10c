import {expect, test} from 'vitest';
import {allPages} from '../../dev/demo/client';
import {newCompany} from '../support/company';
import {refusal} from '../support/refusal';
import {openShop} from '../support/shop';
import {PHOTO} from '../support/tradingCompany';
import {onBothServers} from './servers';

const UPC = '036000291452';
const aCase = {unit: 'case', factor: '24'};

onBothServers((server, testOnPostgres) => {
  test('a change leaves other fields alone, and null or blank clears one', async () => {
    const {owner, addProduct} = await openShop(server);
    const made = await addProduct('Cola', {
      spec: '330 ml',
      barcode: '007',
      minStock: '5',
      costPrice: '0.4',
      packs: [aCase],
    });
    expect(made).toEqual({
      id: expect.any(String),
      active: true,
      code: 'Cola',
      name: 'Cola',
      spec: '330 ml',
      unit: 'each',
      barcode: '007',
      costPrice: '0.4000',
      retailPrice: '0.00',
      wholesalePrice: '0.00',
      minStock: '5.000',
      maxStock: null,
      photoUrl: null,
      taxRateId: null,
      service: false,
      dated: false,
      groupId: null,
      supplierId: null,
      shelf: null,
      saleUnit: null,
      purchaseUnit: null,
      packs: [
        {
          unit: 'case',
          factor: '24.000',
          barcode: null,
          retailPrice: null,
          wholesalePrice: null,
        },
      ],
    });
    const params = {id: made.id};
    await owner.updateProduct({
      params,
      body: {spec: ' ', minStock: null, retailPrice: '1'},
    });
    expect(await owner.getProduct({params})).toEqual({
      ...made,
      spec: null,
      minStock: null,
      retailPrice: '1.00',
    });
  });

  test('bad fields are named, and nothing is stored', async () => {
    const {owner, addProduct, product} = await openShop(server);
    const problems = async fields =>
      (await refusal(addProduct('Cola', fields))).fields;
    expect(
      await problems({name: '', retailPrice: '1.234', costPrice: '-1'}),
    ).toEqual({
      name: 'required',
      retailPrice: 'too_many_decimals',
      costPrice: 'negative',
    });
    expect(
      await problems({
        packs: [
          aCase,
          {unit: 'Case', factor: '6'},
          {unit: 'EACH', factor: '2'},
        ],
      }),
    ).toEqual({'packs.1.unit': 'repeated', 'packs.2.unit': 'repeated'});
    expect(
      await problems({barcode: UPC, packs: [{...aCase, barcode: `0${UPC}`}]}),
    ).toEqual({'packs.0.barcode': 'repeated'});
    expect((await owner.listProducts()).items).toEqual([product]);
  });

  test('a maximum is checked against the stored minimum', async () => {
    const {owner, addProduct} = await openShop(server);
    const {id} = await addProduct('Cola', {minStock: '10'});
    expect(
      await refusal(owner.updateProduct({params: {id}, body: {maxStock: '9'}})),
    ).toMatchObject({status: 400, fields: {maxStock: 'below_minimum'}});
  });

  test('a code is unique whatever its case, and free again once changed', async () => {
    const {owner, addProduct} = await openShop(server);
    const {id} = await addProduct('Crème', {code: 'É-1'});
    expect(await refusal(addProduct('Other', {code: 'é-1'}))).toMatchObject({
      status: 409,
      code: 'duplicate',
      field: 'code',
      id,
      name: 'Crème',
    });
    await owner.updateProduct({params: {id}, body: {code: 'é-1'}});
    await owner.updateProduct({params: {id}, body: {code: 'É-2'}});
    expect(await addProduct('Other', {code: 'é-1'})).toMatchObject({
      code: 'é-1',
    });
  });

  test('a barcode, in any of its forms and on a pack too, belongs to one active product', async () => {
    const {owner, addProduct} = await openShop(server);
    const {id} = await addProduct('Cola', {barcode: UPC});
    const rival = {packs: [{...aCase, barcode: `00${UPC}`}]};
    expect(await refusal(addProduct('Soda', rival))).toMatchObject({
      field: 'packs.0.barcode',
      name: 'Cola',
    });
    await owner.updateProduct({params: {id}, body: {active: false}});
    await addProduct('Soda', rival);
    expect(
      await refusal(owner.updateProduct({params: {id}, body: {active: true}})),
    ).toMatchObject({field: 'barcode', name: 'Soda'});
  });

  test('a search finds any part of a name, code, barcode or spec', async () => {
    const {owner, addProduct} = await openShop(server);
    await addProduct('Côte de Blaye', {
      code: 'WN-038',
      spec: '75 cl',
      barcode: UPC,
    });
    await addProduct('茉莉花茶', {
      code: 'J1',
      packs: [{...aCase, barcode: '6901234567892'}],
    });
    await addProduct('Soße 100%', {code: 'S_1'});
    const expected = {
      'BLAYE cote': ['WN-038'],
      'n-03': ['WN-038'],
      '75 cl': ['WN-038'],
      [`0${UPC}`]: ['WN-038'],
      y: ['WN-038'],
      花茶: ['J1'],
      茶: ['J1'],
      莉花茶: ['J1'],
      Ｊ１: ['J1'],
      '4567892': ['J1'],
      茶花: [],
      sosse: ['S_1'],
      '%': ['S_1'],
      _: ['S_1'],
      '100%': ['S_1'],
      'sos%100': [],
      '\\': [],
      '"{,': [],
    };
    for (const [q, codes] of Object.entries(expected)) {
      const {items} = await owner.listProducts({query: {q}});
      expect(
        items.map(({code}) => code),
        q,
      ).toEqual(codes);
    }
  });

  test('pages hold each product once, in order of name', async () => {
    const {owner, addProduct} = await openShop(server);
    // Korean folds to the most bytes, and these syllables do not compress.
    const longest = String.fromCharCode(
      ...Array.from({length: 200}, (_, n) => 0xac01 + ((n * n * 7919) % 11171)),
    );
    const names = [
      'apple',
      '茶',
      'Éclair',
      'Fig',
      'Fig',
      'Fig',
      'Tea',
      longest,
      longest,
    ];
    for (const [n, name] of [...names.entries()].reverse())
      if (name !== 'Tea')
        await addProduct(name, {
          code: `P${n}`,
          spec: [...longest].reverse().join(''),
        });
    const all = await allPages(owner.listProducts, 1);
    expect(all.map(({name}) => name)).toEqual(names);
    expect(new Set(all.map(({id}) => id)).size).toBe(names.length);
    expect(
      await refusal(owner.listProducts({query: {cursor: 'nonsense'}})),
    ).toMatchObject({fields: {cursor: 'invalid'}});
    expect(
      await refusal(owner.listProducts({query: {limit: 201}})),
    ).toMatchObject({fields: {limit: 'too_large'}});
  });

  test('the unit can change only until a document has moved the product', async () => {
    const {owner, product, buy, line} = await openShop(server);
    const change = body =>
      owner.updateProduct({params: {id: product.id}, body});
    await change({unit: 'tin'});
    await buy(line('24', '1'));
    expect(await refusal(change({unit: 'case', name: 'Chai'}))).toMatchObject({
      fields: {unit: 'in_use'},
    });
    expect(await change({unit: 'tin'})).toMatchObject({
      unit: 'tin',
      name: 'Tea',
    });
  });

  test('sales staff neither see costs nor edit products', async () => {
    const {sales, product} = await openShop(server);
    const params = {id: product.id};
    const {costPrice, ...seen} = product;
    expect(await sales.getProduct({params})).toEqual(seen);
    expect((await sales.listProducts()).items).toEqual([seen]);
    expect(
      await refusal(sales.updateProduct({params, body: {name: 'X'}})),
    ).toMatchObject({status: 403});
  });

  testOnPostgres(
    'a photo is a JPEG, with a new address each time',
    async () => {
      const {owner, sales, product} = await openShop(server);
      const params = {id: product.id};
      const first = await owner.setProductPhoto({params, body: PHOTO});
      const newer = Uint8Array.of(...PHOTO, 1);
      const second = await owner.setProductPhoto({params, body: newer});
      expect(second.photoUrl).not.toBe(first.photoUrl);
      expect(
        await refusal(
          owner.setProductPhoto({params, body: Buffer.from('<svg/>')}),
        ),
      ).toMatchObject({fields: {photo: 'invalid'}});
      expect(await sales.getProductPhoto({params})).toEqual(newer);

      expect(await owner.updateProduct({params, body: {}})).toEqual(second);
      expect(await owner.removeProductPhoto({params})).toEqual(product);
      expect(await refusal(sales.getProductPhoto({params}))).toMatchObject({
        status: 404,
      });
    },
  );

  testOnPostgres(
    'another company finds nothing of a product, and may use its code',
    async () => {
      const {owner, product} = await openShop(server);
      const params = {id: product.id};
      await owner.setProductPhoto({params, body: PHOTO});
      const {owner: other} = await newCompany(server);
      for (const route of [
        'getProduct',
        'getProductPhoto',
        'removeProductPhoto',
        'listMovements',
      ])
        expect((await other.send(route, {params})).status, route).toBe(404);
      expect(
        await refusal(other.updateProduct({params, body: {name: 'X'}})),
      ).toMatchObject({status: 404});
      const {id, code, name, unit} = product;
      const body = {id, code, name, unit};
      expect((await other.send('createProduct', {body})).status).toBe(201);
    },
  );
});

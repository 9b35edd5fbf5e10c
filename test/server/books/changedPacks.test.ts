import {expect, test} from 'vitest';
import {staffPhone} from '../../support/draftStories/staffPhone';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

/** Two cases of 24 were sold at 22.00, and then the case was made 12. */
async function afterTheChange() {
  const shop = await openShop(server);
  const setCase = factor =>
    shop.owner.updateProduct({
      params: {id: shop.product.id},
      body: {packs: [{unit: 'case', factor}]},
    });
  const cases = shop.line('2', '22', {unit: 'case', factor: '24'});
  await setCase('24');
  await shop.buy(shop.line('500', '0.5'));
  const sale = await shop.sell(cases);
  await setCase('12');

  async function postCopy(copyOf) {
    const phone = await staffPhone(shop.sales, server.clock, 0);
    await phone.pull();
    const editor = await phone.open({copyOf});
    return (await phone.post(editor.draft())).document;
  }
  return {shop, cases, sale, postCopy};
}

test('a copy has the same goods loose, and a correction has the cases as they were', async () => {
  const {shop, sale, postCopy} = await afterTheChange();
  expect(await postCopy(sale)).toMatchObject({
    total: '44.00',
    lines: [{unit: 'each', qty: '48.000'}],
  });
  expect(await postCopy(await shop.void(sale))).toMatchObject({
    total: '44.00',
    lines: [{unit: 'case', factor: '24.000', qty: '2.000'}],
  });
  expect((await shop.stock()).qty).toBe('404.000');
});

test('only a post that waited may be in a former size, and none in a size that never was', async () => {
  const {shop, cases} = await afterTheChange();
  await shop.sell(cases, {waitedSeconds: 60});
  expect((await shop.stock()).qty).toBe('404.000');

  const unknownUnit = {fields: {'lines.0.unit': 'invalid'}};
  expect(await refusal(shop.sell(cases))).toMatchObject(unknownUnit);
  expect(
    await refusal(shop.sell({...cases, factor: '100'}, {waitedSeconds: 60})),
  ).toMatchObject(unknownUnit);
});

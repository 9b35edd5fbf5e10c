import {aDevice} from '../fakes/radio';
import {openShop} from '../support/shop';
import {openPhone} from './phone';

export const MILK = '5901234123457';
export const BEANS = '4006381333931';

/** An iPhone reaches only BLE printers. */
const printerFor = platform =>
  aDevice({
    id: '02:00:00:00:00:01',
    type: platform === 'ios' ? 'LOW_ENERGY' : 'CLASSIC',
    characteristics: [
      {service: '18f0', characteristic: '2af1', properties: {Write: 'Write'}},
    ],
  });

/** The owner of a small shop, on Home once the catalogue has come, with a printer in range. */
export async function atTheCounter(
  server,
  platform,
  {company, ...options} = {},
) {
  const shop = await openShop(server, company);
  for (const [name, barcode, retailPrice] of [
    ['Oat milk', MILK, '2.10'],
    ['Beans', BEANS, '10.00'],
  ]) {
    const {id} = await shop.addProduct(name, {barcode, retailPrice});
    await shop.buy(shop.line('50', '1.00', {productId: id}));
  }
  const printer = printerFor(platform);
  const phone = openPhone(platform, {printers: [printer], ...options});
  await phone.signIn(server, shop.address);
  await phone.tap('Stock');
  await phone.see('Oat milk');
  await phone.tap('Home');
  return {shop, phone, printer};
}

/** From Home. */
export async function openSetting(phone, row: RegExp) {
  await phone.tap('Menu');
  await phone.tap('Settings');
  await phone.tap(row);
}

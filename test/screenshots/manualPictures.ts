import {en} from '../../app/src/locales/en';
import {DESK} from '../support/browserPhone';
import {batchScenes} from './batchScenes';
import {billScenes} from './billScenes';
import {checkoutScenes} from './checkoutScenes';
import {closingScenes} from './closingScenes';
import {customerPriceScenes} from './customerPriceScenes';
import {groupScenes} from './groupScenes';
import {chooseFile} from './importScenes';
import {labelScenes, priceListScenes} from './labelScenes';
import {lossScenes} from './lossScenes';
import {marginScenes} from './marginScenes';
import {reportScenes, settingsScenes} from './officeScenes';
import {orderScenes} from './orderScenes';
import {pickingScenes} from './pickingScenes';
import {quickScenes} from './quickScenes';
import {fill, goTo, row, scene, scrollTo, tap, type Scene} from './scene';
import {settlementScenes} from './settlementScenes';
import {accountantScenes, taxedRecordScenes} from './taxSetupScenes';
import {addProduct, choosePartner} from './tradeScenes';
import {waitingScenes} from './waitingScenes';

/** One file in docs/images: some scenes, side by side. */
export interface ManualPicture {
  name: string;
  user: 'owner' | 'taxedOwner' | 'newcomer';
  theme: 'light' | 'dark';
  size: {width: number; height: number};
  scenes: Scene[];
  /** The names of those to show, from left to right. */
  shows: string[];
}

const PHONE = {width: 390, height: 760};

const OLD_LIST = `Item no.,Description,Sell price,Cost,On hand
2001,Basmati rice 5 kg,11.50,7.80,40
2002,Chopped tomatoes 400 g,0.95,0.52,288
2003,Olive oil 1 L,8.90,6.10,36
2004,Sea salt 500 g,1.40,0.70,60
2005,Red lentils 1 kg,2.60,1.55,48`;

const selling = [
  scene('home', []),
  scene(
    'sale',
    [
      tap('Sale'),
      choosePartner('Harbour Café'),
      addProduct('Arabica beans 1 kg', '5', '10'),
      addProduct('Oat milk 1 L', '24'),
      addProduct('Paper cups 250 ml', '4'),
      scrollTo(0),
    ],
    [
      scene('inspection', [
        tap('More actions'),
        tap('Inspect'),
        ...Array(3).fill(row('Add one: Arabica')),
        row('Type the count: Oat milk'),
        tap('All here'),
      ]),
      scene('slip', [tap('Post'), tap('Post anyway')]),
    ],
  ),
];

const cashSale = [
  scene(
    'sale',
    [
      tap('Sale'),
      addProduct('Arabica beans 1 kg', '1'),
      addProduct('Oat milk 1 L', '2'),
    ],
    [
      scene('checkout', row(en.editor.checkout.name), [
        scene('slip', [tap(/^\$?50$/), tap('Post')]),
      ]),
    ],
  ),
];

const lookingUp = [
  scene('stock', [goTo('Stock'), row('Arabica beans')]),
  scene('partner', [
    goTo('Partners'),
    fill('Name or phone', 'Harbour'),
    row('Harbour Café'),
  ]),
  scene('warnings', goTo('Warnings')),
];

const importing = [
  scene(
    'import',
    [goTo('Settings'), row(en.settings.importProducts)],
    [
      scene('preview', [
        chooseFile('Stock list.csv', () => Buffer.from(OLD_LIST)),
        phone => phone.see(en.imports.totals.title),
      ]),
    ],
  ),
];

const invoicing = [
  scene('profile', [goTo('Settings'), row(en.invoices.profile.title)]),
  scene(
    'sale',
    [goTo('Documents'), fill(en.documents.search, 'SO'), row('Maple')],
    [scene('pdf', tap(en.invoices.pdf))],
  ),
];

const picture = (
  name: string,
  scenes: Scene[],
  shows: string,
  look: Partial<ManualPicture> = {},
): ManualPicture => ({
  name,
  scenes,
  shows: shows.split(' '),
  user: 'taxedOwner',
  theme: 'light',
  size: PHONE,
  ...look,
});

const cornerShop = {user: 'owner'} as const;
const newShop = {user: 'newcomer'} as const;
const atDesk = {size: DESK};

/** Those that post something come last, so that the others show the demo as it starts. */
export const MANUAL_PICTURES = [
  picture('desk-home', [scene('home', [])], 'home', atDesk),
  picture('desk-sale', customerPriceScenes(en), 'customer-prices', atDesk),
  picture('desk-table', billScenes(en), 'bills-bill', atDesk),
  picture('looking-up', lookingUp, 'stock partner warnings', cornerShop),
  picture('staff', settingsScenes(en), 'staff staff-form activity', cornerShop),
  picture('importing', importing, 'import preview', newShop),
  picture(
    'prices',
    [...priceListScenes(en), ...customerPriceScenes(en)],
    'lists-one customer-prices customer-prices-line',
  ),
  picture('repricing', marginScenes(en), 'bulk-preview margins-rises'),
  picture(
    'quick-entry',
    quickScenes(en),
    'quick-usual-offered quick-browse quick-keypad',
  ),
  picture('orders', orderScenes(en), 'orders orders-order orders-delivery'),
  picture(
    'picking',
    pickingScenes(en),
    'picking-pick picking-list picking-reorder',
  ),
  picture(
    'vans',
    settlementScenes(en),
    'settle-van settle-van-cash van-settlement',
  ),
  picture('invoices', invoicing, 'profile sale pdf'),
  picture('groups', groupScenes(en), 'groups groups-narrowed groups-filled'),
  picture('labels', labelScenes(en), 'labels-roll labels-sheets'),
  picture(
    'batches',
    batchScenes(en),
    'batches-sale batches-expiring batches-recall',
  ),
  picture(
    'losses',
    lossScenes(en),
    'losses-write-off losses-write-offs losses-stock-card',
  ),
  picture('checkout', checkoutScenes(en), 'pay-split pay-member'),
  picture(
    'closing',
    closingScenes(en),
    'close-day close-day-pieces close-day-count',
  ),
  picture(
    'bills',
    billScenes(en),
    'bills-documents bills-receipt bills-statement',
  ),
  picture(
    'tax',
    [...taxedRecordScenes(en), ...accountantScenes(en)],
    'tax-rates tax-report',
  ),
  picture(
    'reports',
    reportScenes(en),
    'reports dashboard product-ranking',
    cornerShop,
  ),
  picture('journal', taxedRecordScenes(en), 'tax-export tax-journal'),
  picture('selling', selling, 'home sale inspection slip', {
    ...cornerShop,
    theme: 'dark',
  }),
  picture('cash-sale', cashSale, 'sale checkout slip', cornerShop),
  picture(
    'no-signal',
    waitingScenes(en),
    'waiting-slip waiting-sale',
    cornerShop,
  ),
];

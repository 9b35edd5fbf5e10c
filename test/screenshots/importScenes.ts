import type {Phone} from '../support/browserPhone';
import {workbook} from '../support/importing';
import {LONG, PAST_IMPORT} from './extremes';
import {ofRecords, row, scene, scrollTo, tap, type Step} from './scene';

const HEADER = ['Code', 'Name', 'Price', 'Stock', 'Landed', 'Shelf'];

const priceLists = () =>
  workbook({
    Teas: [
      HEADER,
      [null, 'HERBAL'],
      ['R-1', 'Rooibos', 6.5, 12, 3.1, 'A1'],
      ['XL', LONG.product, 9, 1, 4, 'A2'],
      ['XXL', `${LONG.product} XL`, 123456789, 1, 123456780, 'A2'],
      ['C-1', 'Chamomile', 'ask', 'few', 2, 'B4'],
    ],
    Coffees: [HEADER, ['M-1', 'Mocha', 9, 4, 5, 'C1']],
  });

const TILL_LIST = [
  'Name,Sales price,MRP,Member price,Cost,Qty,Case qty',
  ...['Awl', 'Cap', 'Mug', 'Nut', 'Nut'].map(
    (name, nth) => `${name},${nth + 4}.50,${nth + 5}.00,${nth + 4}.25,3,1,12`,
  ),
].join('\n');

export const chooseFile =
  (
    name: string,
    bytes: () => Buffer | Promise<Buffer>,
    replacing?: string,
  ): Step =>
  async phone => {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      replacing ? row(replacing)(phone) : phone.tap(phone.words.imports.choose),
    ]);
    await chooser.setFiles({name, mimeType: 'text/csv', buffer: await bytes()});
  };

const answer =
  (name: string): Step =>
  phone =>
    phone.control('radio', name).click();

export const importScene = ({settings, imports}: Phone['words']) =>
  scene('import', row(settings.importProducts), [
    ofRecords(
      scene('import-past', row(PAST_IMPORT), [
        scene('import-undo', tap(imports.past.undo)),
      ]),
    ),
    scene(
      'import-encoding',
      chooseFile('Lista.csv', () => Buffer.from('Name\nCafé', 'latin1')),
    ),
    scene(
      'import-quantity',
      chooseFile('Till.csv', () => Buffer.from(TILL_LIST)),
    ),
    scene('import-pack', answer('Qty')),
    scene('import-left-over', answer(imports.forWholePack), [
      scene('import-use-column', answer('MRP')),
    ]),
    scene('import-repeats', answer(imports.leftOver.leave_other)),
    scene(
      'import-sheets',
      chooseFile('Price lists.xlsx', priceLists, 'Till.csv'),
    ),
    scene('import-question', answer('Teas')),
    scene('import-doubts', answer('Landed')),
    scene('import-preview', scrollTo(620)),
    scene('import-left-out', row(imports.groups.leftOut)),
    scene('import-columns', scrollTo(3000)),
  ]);

import type {Phone} from '../support/browserPhone';
import {
  fill,
  goTo,
  inSheet,
  onPhone,
  press,
  row,
  scene,
  scrollTo,
  tap,
  whenWide,
  type Step,
} from './scene';
import {addProduct, choosePartner, openLine} from './tradeScenes';

const COLA = 'Cola 330 ml, 24';
const COAL = 'Smokeless coal 10 kg';

const paste =
  (rows: string[]): Step =>
  ({app}) =>
    app.evaluate(text => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', text);
      document.body.dispatchEvent(new ClipboardEvent('paste', {clipboardData}));
    }, rows.join('\n'));

/** Documents in the demo company that charges VAT. */
export function taxedTradeScenes({
  common,
  desk,
  editor,
  documents,
}: Phone['words']) {
  const tiles = common.documentTiles;
  const done = tap(common.done);
  const correctTax: Step = async phone => {
    await phone.fill(/^Standard/, '19.31');
    await done(phone);
    await phone.seeNo(editor.tax.onInvoice.replace('{{tax}}', 'VAT'));
  };

  const sale = scene(
    'taxed-sale',
    [
      tap(tiles.sale),
      choosePartner('Maple Tearooms'),
      addProduct('Bread flour 16 kg', '2'),
      addProduct('Delivery', '1'),
      addProduct(COLA, '100'),
      scrollTo(0),
    ],
    [
      scene('taxed-line', openLine(COLA, '100')),
      scene('taxed-total', row(editor.tax.included)),
      scene('taxed-draft-slip', tap(common.print)),
      whenWide(scene('grid-keys', press('F1'))),
      whenWide({
        ...scene('grid-pasted', [
          paste([`${COAL}\t4`, 'Rooibos\t2', `${COLA}\tfew`]),
          phone => phone.see(desk.grid.dropAll),
        ]),
        exit: tap(desk.grid.dropAll),
      }),
    ],
  );
  const purchase = scene(
    'taxed-purchase',
    [
      tap(tiles.purchase),
      addProduct(COLA, '10'),
      addProduct(COAL, '5'),
      addProduct('Delivery', '1'),
    ],
    [
      scene('taxed-reference', [
        tap(common.more),
        fill(editor.fields.reference, 'MCD-50112'),
      ]),
      scene('taxed-purchase-total', row(editor.tax.added), [
        {
          ...scene('taxed-correction', tap(editor.tax.correct)),
          exit: correctTax,
        },
        scene('taxed-corrected', []),
      ]),
      scene('taxed-correction-lapsed', addProduct(COLA, '12')),
    ],
  );

  return [
    scene('taxed-home', goTo('Home'), [
      sale,
      purchase,
      scene(
        'taxed-expense',
        [tap(tiles.cash_expense), onPhone(tap(common.close))],
        [scene('taxed-amount', [tap(editor.addAmount), inSheet('Transport')])],
      ),
    ]),
    scene(
      'taxed-documents',
      [
        goTo('Documents'),
        fill(documents.search, 'mcd'),
        ({control, wide}) =>
          control(wide ? 'row' : 'button', /SO\d{12}/).waitFor({
            state: 'detached',
          }),
      ],
      [
        scene('taxed-document', row('Midland'), [
          scene('taxed-document-end', scrollTo(4000)),
          scene('taxed-slip', tap(common.print)),
        ]),
      ],
    ),
  ];
}

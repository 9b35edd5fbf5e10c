import type {Phone} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {LONG} from './extremes';
import {
  fetching,
  fill,
  goTo,
  inSheet,
  ofRecords,
  onPhone,
  row,
  scene,
  scrollTo,
  tap,
  whenWide,
  type Step,
} from './scene';

export const addProduct =
  (name: string, qty: string, discount?: string): Step =>
  phone =>
    editorOn(phone).addProduct(name, {qty, discount});

export const openLine =
  (name: string, qty: string): Step =>
  ({wide, words, tap}) =>
    tap(
      wide
        ? words.editor.editLine.replace('{{name}}', name)
        : `${name}: ${qty}`,
    );

export const choosePartner =
  (name: string): Step =>
  phone =>
    editorOn(phone).choosePartner(name);

/** Home, and everything between starting a document and finding it again. */
export function tradeScenes(words: Phone['words']) {
  const {common, home, editor, inspection, drafts, documents} = words;
  const tiles = common.documentTiles;
  const menu = tap(common.moreActions);

  const sale = scene(
    'sale-lines',
    [
      tap(tiles.sale),
      choosePartner(LONG.partner),
      addProduct('Oat milk 1 L', '24', '10'),
      addProduct(LONG.product, '100'),
      scrollTo(0),
    ],
    [
      scene('line', openLine(LONG.product, '100')),
      scene('checkout', onPhone(row(editor.checkout.name))),
      scene('editor-menu', menu),
      scene('delete-draft', [menu, tap(drafts.delete.action)]),
      scene('draft-slip', tap(common.print)),
      scene(
        'inspection',
        [menu, tap(editor.inspect), row(inspection.addOne)],
        [scene('inspection-count', row(inspection.typeCount))],
      ),
      scene('hand-over', [menu, tap(editor.handOver)]),
      scene('locked-draft', []),
    ],
  );

  return [
    fetching(
      scene('home', goTo('Home'), [
        scene('home-end', scrollTo(2000)),
        scene('shortcuts', onPhone(tap(home.shortcuts))),
        scene('receive-draft', [
          onPhone(tap(home.shortcuts)),
          tap(home.receiveDraft),
        ]),
        fetching(
          scene('sale', tap(tiles.sale), [
            fetching(
              scene('partner-picker', row(editor.partner.customer.label), [
                scene('quick-partner', tap(words.partners.create.customer)),
              ]),
            ),
            scene('warehouse-choice', row(editor.fields.warehouse)),
            scene('sale-details', tap(common.more), [
              fetching(scene('card-picker', inSheet(editor.fields.memberCard))),
            ]),
            ofRecords(
              scene('product-results', fill(editor.addProduct, 'beans')),
            ),
            scene('quick-product', [
              fill(editor.addProduct, 'Rooibos'),
              ({app}) => app.getByText(editor.createProduct).click(),
            ]),
          ]),
        ),
        ofRecords(sale),
        ofRecords(
          scene('last-prices', [
            tap(tiles.purchase),
            addProduct('Oat milk 1 L', '24'),
          ]),
        ),
        scene('return', tap(tiles.sale_return), [
          scene('return-details', tap(common.more), [
            fetching(scene('return-source', inSheet(editor.fields.source))),
          ]),
        ]),
        ofRecords(
          scene(
            'return-linked',
            [
              tap(tiles.sale_return),
              tap(common.more),
              inSheet(editor.fields.source),
              inSheet('SO'),
              tap(common.done),
            ],
            [scene('return-checkout', onPhone(row(editor.checkout.name)))],
          ),
        ),
        scene('transfer', tap(tiles.transfer)),
        scene('count', tap(tiles.count), [
          scene('count-fill', tap(editor.count.fill)),
        ]),
        scene('receipt', tap(tiles.receipt), [
          scene('receipt-amount', tap(editor.addAmount)),
          ofRecords(scene('receipt-filled', choosePartner(LONG.partner))),
        ]),
        scene(
          'expense',
          [tap(tiles.general_expense), onPhone(tap(common.close))],
          [scene('expense-amount', tap(editor.addAmount))],
        ),
        scene('fund-transfer', [
          tap(tiles.fund_transfer),
          onPhone(tap(common.close)),
        ]),
      ]),
    ),
    scene('drafts', goTo('Drafts'), [
      whenWide(
        scene('drafts-sorted', ({app}) =>
          app.getByRole('columnheader', {name: common.total}).last().click(),
        ),
      ),
      scene('drafts-create', [menu, tap(documents.create)]),
    ]),
    fetching(
      scene('documents', goTo('Documents'), [
        scene('documents-type', row(documents.filters.type)),
        scene('documents-dates', row(documents.filters.dates)),
        fetching(
          ofRecords(
            scene('document', row(LONG.partner), [
              scene('void', tap(documents.void.action)),
              scene('document-pdf', tap(words.invoices.pdf)),
              scene('document-end', scrollTo(2000)),
              scene('slip', tap(common.print), [
                scene('printer-picker', row('Counter printer')),
              ]),
            ]),
          ),
        ),
      ]),
    ),
  ];
}

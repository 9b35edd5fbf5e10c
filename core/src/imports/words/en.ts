import type {ExportName, ImportField} from '../fields';
import type {FileCause, RemarkCode} from '../remarks';

/** The words that the import screen, the API's messages and exported files share. */
export const en = {
  /** These head an export's columns, and so an import knows them too. */
  fields: {
    name: 'Name',
    code: 'Code',
    barcode: 'Barcode',
    spec: 'Specification',
    unit: 'Unit',
    costPrice: 'Cost price',
    costQty: 'Cost quantity',
    retailPrice: 'Retail price',
    wholesalePrice: 'Wholesale price',
    stock: 'Stock',
    stockValue: 'Stock value',
    warehouse: 'Warehouse',
    minStock: 'Minimum stock',
    maxStock: 'Maximum stock',
    taxRateId: 'Tax rate',
    service: 'Service',
    dated: 'Has expiry dates',
    expiresOn: 'Expiry date',
    lot: 'Lot',
    groupId: 'Group',
    subGroup: 'Sub-group',
    supplierId: 'Supplier',
    shelf: 'Shelf',
    saleUnit: 'Usual selling unit',
    purchaseUnit: 'Usual purchase unit',
    priceListId: 'Price list',
    customer: 'Customer',
    fromQty: 'From quantity',
    fromUnits: 'From single units',
    price: 'Price',
    taxIncluded: 'Tax included',
    email: 'E-mail',
    taxNumber: 'Tax number',
    variant: 'Variant',
    handle: 'Variant group',
    packUnit: 'Pack name',
    packFactor: 'Units per pack',
    packBarcode: 'Pack barcode',
    packRetailPrice: 'Pack retail price',
    packWholesalePrice: 'Pack wholesale price',
    active: 'Active',
    inactive: 'Archived',
    personName: 'First or last name',
    kind: 'Kind',
    contact: 'Contact',
    phone: 'Phone',
    address: 'Address',
    creditDays: 'Credit days',
    openingDate: 'Owed since',
    creditLimit: 'Credit limit',
    receivable: 'Receivable',
    payable: 'Payable',
    balance: 'Balance',
    side: 'Debit or credit',
    cardNo: 'Card number',
    holder: 'Holder',
    level: 'Level',
    discount: 'Discount',
    points: 'Points',
  } satisfies Record<ImportField, string>,
  remarks: {
    not_a_record:
      'Nothing to import: a total, a ruled line, a repeated heading, or an extra line of the item above.',
    parent:
      '“{{value}}” only gathers its variants, which have rows of their own.',
    total_or_heading:
      '“{{value}}” looks like a total or the heading of a section.',
    above_headings:
      'It belongs to another list, above the headings that were read. Import that list from a file of its own.',
    extra_cells:
      'It has more cells than there are headings. A comma or semicolon inside a value may have split it.',
    required: '{{column}} is missing.',
    invalid: '{{column}} does not fit the rest of the row.',
    too_long: '{{column}} is too long.',
    too_large: '{{column}} is too large.',
    negative: '{{column}} can’t be below zero.',
    too_many_decimals: '{{column}}: {{value}} has too many decimal places.',
    below_minimum: '{{column}} is below the minimum stock.',
    not_a_number: '{{column}}: “{{value}}” is not a number.',
    not_a_date: '{{column}}: “{{value}}” is not a date.',
    unclear_date:
      '{{column}}: nothing in the column shows whether {{value}} begins with the day or the month. Choose the order.',
    future_date: '{{column}}: {{value}} is in the future.',
    unclear_number:
      '{{column}}: nothing in the column shows whether {{value}} has a decimal sign or a thousands separator. Choose the decimal sign.',
    unclear_discount:
      '{{column}}: {{value}} could be what is paid or what is taken off. Write what is taken off, such as 5%.',
    lost_digits:
      '{{column}}: Excel turned this into {{value}} and lost digits. Format the column as text and enter it again.',
    became_date:
      '{{column}}: Excel turned this into the date {{value}}. Format the column as text and enter it again.',
    error_value:
      '{{column}} holds the error {{value}}. Correct the cell, or empty it.',
    repeated: '“{{value}}” is already on row {{other}}.',
    same_record: 'Row {{other}} already stands for your {{value}}.',
    shared_key: '{{column}} is the same as on row {{other}}.',
    taken: '{{column}} is already used by {{other}}.',
    several_matches:
      'You have several called “{{value}}”, and this row doesn’t tell which it is.',
    lookalike:
      'This may be your {{other}}, with another code, barcode or address.',
    service_in_use:
      'It has stock or documents, so it can’t change between goods and a service.',
    has_no_stock: '{{column}}: a service has no stock.',
    value_without_stock:
      '{{column}} is {{value}}, but the row has no quantity in stock.',
    unknown_rate:
      '{{column}}: you have no rate “{{value}}”. Add it in Settings → Tax, or correct the cell.',
    several_rates:
      '{{column}}: several of your rates are “{{value}}”. Write the name and the percent, such as Exempt (0%).',
    unit_in_use:
      'Its unit can’t change from {{other}} to {{value}} now that documents use it.',
    forbidden: 'Your role may not add or change this kind of partner.',
    rounded: '{{column}} is rounded to {{other}}.',
    divided:
      '{{column}}: the cost is for {{value}} units, so one costs {{other}}.',
    one_kept:
      '{{column}}: {{value}} is not kept. There is room for one, which is {{other}}.',
    prices_differ: 'Its prices or costs differ: {{value}}. Only one is kept.',
    unknown_word: '{{column}}: “{{value}}” is not understood, and is ignored.',
    joined:
      'Row {{other}} is the same product, and gives its stock in {{value}}.',
    summed:
      'Row {{other}} is added to this one, but its other details differ and are not kept.',
    left_as_stored:
      '{{column}}: a spreadsheet turned this into {{value}}, so it is left as you have it.',
    namesake:
      'You have a “{{value}}” with another specification or phone. This one is added beside it.',
    stays_inactive: '“{{value}}” was deactivated here, and stays so.',
    lot_without_date:
      '{{column}}: “{{value}}” is left out, since a lot needs an expiry date.',
    dates_not_set:
      'The expiry dates are left out, since this product’s stock is in the books already. Count it batch by batch to give it dates.',
    not_revalued:
      'The value of its opening stock is not changed, since documents use it or the books are closed. Correct it on the product.',
    has_entries:
      'It has entries already, so its opening figure is not set to {{value}}.',
    books_closed:
      'The books are closed, so its opening figure is not set to {{value}}.',
    two_levels: 'Groups have two levels, so “{{value}}” is taken as {{other}}.',
    too_many_new:
      '“{{value}}” is not added, since one file may add only {{other}} groups and as many suppliers.',
    unclear_supplier:
      'Its supplier is not set, since “{{value}}” is a customer, is deactivated, or is the name of several suppliers.',
    not_its_unit:
      '“{{value}}” is neither its unit nor one of its packs, so it does not become a usual unit.',
    no_product: 'It has no product’s code, barcode or name.',
    unknown_product:
      'You have no product “{{value}}”. Import or create it first.',
    unknown_unit: '{{other}} has no unit or pack called “{{value}}”.',
    no_holder:
      'It doesn’t say whose price this is. Add a column headed Price list or Customer, or head the prices with the list’s name.',
    unknown_list:
      'You have no price list “{{value}}”. Create it first, or correct the cell.',
    unknown_customer:
      'You have no customer “{{value}}”. Import or create them first.',
    plain_price:
      'A plain {{value}} price belongs to the product, and comes in with a file of products. Here it needs a quantity from which it holds.',
    repeated_price: 'Row {{other}} already gives this price of {{value}}.',
    list_not_set:
      'Its price list is not set, since you have no list “{{value}}” in use, or several. Create it and import the file again.',
    no_warehouse:
      'Its stock in {{value}} is not set, since only the owner can add that warehouse.',
  } satisfies Record<RemarkCode, string>,
  causes: {
    empty: 'This file has no rows under a row of headings.',
    encoding:
      'This file’s text encoding is not UTF-8. Name its encoding, or save it as “CSV UTF-8” or as .xlsx.',
    legacy_excel:
      'This is an old Excel file (.xls), or one with a password. Save it as .xlsx, with no password.',
    not_a_spreadsheet:
      'This is not a CSV or .xlsx file, or it is damaged. Save it again as .xlsx.',
    broken_quotes:
      'A quotation mark on row {{row}} is not closed where its cell ends. Correct it, or save the file as .xlsx.',
    side_by_side:
      'This sheet has several lists side by side. Put them one below the other, under one row of headings.',
    too_many_bytes:
      'This file is larger than {{most}} MB. Split it into smaller ones.',
    too_large_unpacked:
      'Unpacked, this workbook is larger than {{most}} MB. Split it into smaller ones.',
    too_many_rows:
      'This file has more than {{most}} rows. Split it into smaller ones.',
    too_many_columns:
      'Cell {{cell}} lies beyond the {{most}} columns that a file may have. Clear it, or remove the columns you don’t need.',
    too_many_cells:
      'This file has more than {{most}} million cells. Remove the columns you don’t need, or split it.',
    too_many_figures:
      'With {{columns}} columns of stock or prices, a file may have {{most}} rows. Split it into smaller ones.',
    too_many_sheets:
      'This workbook has more than {{most}} sheets. Copy the one you need into a new workbook.',
    too_long_row:
      'Row {{row}} is longer than {{most}} MB. Shorten it, or look there for a quotation mark that is never closed.',
    too_long_cell:
      'A cell of this workbook holds more than {{most}} MB. Clear it.',
    too_much_to_hold:
      'This file needs more memory than the server has for it. Split it into smaller ones.',
    too_many_places:
      'This file names more than {{most}} warehouses. Remove the column if it means something else.',
  } satisfies Record<FileCause, string>,
  exports: {
    products: 'Products',
    stock: 'Stock',
    partners: 'Partners',
    cards: 'Member cards',
    prices: 'Prices',
    documents: 'Documents',
  } satisfies Record<ExportName, string>,
  /** Headings that only exports have. */
  headings: {
    avgCost: 'Average cost',
    number: 'Number',
    date: 'Date',
    type: 'Type',
    voided: 'Voided',
    reference: 'Reference',
    net: 'Net',
    rate: 'Rate',
    partnerTaxNumber: 'Partner’s tax number',
    voidReason: 'Reason for void',
    partner: 'Partner',
    toWarehouse: 'To warehouse',
    account: 'Account',
    toAccount: 'To account',
    salesperson: 'Handled by',
    source: 'Original document',
    refund: 'Refund',
    item: 'Product or category',
    qty: 'Quantity',
    countedQty: 'Counted',
    price: 'Price',
    priceFactor: 'Units that the price is for',
    amount: 'Amount',
    total: 'Total',
    paid: 'Paid',
    waived: 'Rounded off',
    note: 'Note',
  },
  partnerKinds: {
    customer: 'Customer',
    supplier: 'Supplier',
    both: 'Customer and supplier',
  },
  yes: 'Yes',
  no: 'No',
  usualUnit: 'pc',
  usualPack: 'case',
};

export type ImportWords = typeof en;

export const editor = {
  draft: 'Draft',
  labelled: '{{label}}: {{value}}',
  lines_one: '{{count}} line',
  lines_other: '{{count}} lines',

  saveDraft: 'Save draft',
  post: 'Post',
  postAnyway: 'Post anyway',
  inspect: 'Inspect',
  handOver: 'Hand over',
  handBack: 'Hand back',
  getBack: 'Get it back',
  saved: 'Draft saved',
  notSaved: 'Not saved. The device’s storage may be full.',
  sending: 'Wait until this is posted.',
  needsLines: 'Add a line first.',
  waiting:
    'Waiting for a connection. Post it here, or with Post all in Drafts.',
  bookedAsOf: 'Booked as of {{time}}, when Post was first tapped.',
  correction: {
    inPlace:
      'Corrects {{number}}, and keeps its date and its place in that day.',
    redated: 'Corrects {{number}}, on another date.',
    makeNew: 'Make it a new document instead',
  },
  unanswered:
    'The server did not answer, so this may be posted already. It can be changed again once the server has been asked. Posting again is safe.',
  handedOver:
    'This draft is on another device, and locked until you get it back.',
  overCreditLimit: 'Over the credit limit',
  gone: {
    title: 'This draft is no longer here',
    message: 'It has been posted or deleted.',
  },

  details: 'Details',
  refund: 'Refund',
  withCard: 'Member card {{cardNo}}',
  creditLeft: '{{amount}} of credit left',
  creditOver: '{{amount}} over the credit limit',
  fields: {
    partner: 'Partner',
    warehouse: 'Warehouse',
    account: 'Account',
    from: 'From',
    to: 'To',
    date: 'Date',
    salesperson: 'Salesperson',
    memberCard: 'Member card',
    source: 'Original document',
    taxRate: 'Tax rate',
    reference: 'Reference',
    note: 'Note',
    paid: 'Paid',
    waived: 'Round off',
    product: 'Product',
    qty: 'Quantity',
    counted: 'Counted',
    unit: 'Unit',
    price: 'Price',
    priceUnit: 'What the price is for',
    discount: 'Discount',
    percentOff: 'Discount %',
    amount: 'Amount',
    category: 'Category',
  },
  partner: {
    customer: {
      label: 'Customer',
      none: 'Walk-in customer',
      choose: 'Choose a customer',
    },
    supplier: {
      label: 'Supplier',
      none: 'No supplier',
      choose: 'Choose a supplier',
    },
    payee: {label: 'Paid to', none: 'No payee', choose: 'Choose who is paid'},
  },
  source: {
    linked: 'Return of {{number}}',
    search: 'Number or name',
    noneLeft: '{{number}} has no more {{name}} to return.',
    unlink: 'No original document',
    noneTitle: 'No documents found',
    noneMessage: 'Try another number, or choose another partner.',
  },
  oneWarehouse: 'A transfer needs a second warehouse. The owner can add one.',
  oneAccount: 'A transfer needs a second account. The owner can add one.',
  nothingToReturn: 'Everything on it has been returned already.',

  addProduct: 'Add a product',
  addShort: 'Product',
  createProduct: 'Create product',
  noGoods: 'Search for a product, or scan its barcode.',
  noMatch: 'No product matches “{{query}}”.',
  codeNotHereYet:
    'Products are still being copied to this device. Try {{code}} again shortly.',
  unknownCode: 'No product has the code {{code}}.',
  full: 'A document holds up to {{most}} lines. Put the rest on another.',
  editLine: 'Edit {{name}}',
  removed: 'Removed {{name}}',
  priceFor: 'Price for {{qty}}',
  priceOrigins: {
    partner: 'Their last price',
    anyone: 'Last price paid to anyone',
    retailPrice: 'Retail price',
    wholesalePrice: 'Wholesale price',
    costPrice: 'Cost price',
  },
  pricePer: '{{price}} / {{unit}}',
  percentOff: '{{percent}} off',
  inStock: 'In stock: {{qty}}',
  outlookInAll: {
    low: 'Leaves {{qty}} in all, below minimum',
    over: 'Makes {{qty}} in all, above maximum',
  },
  outlook: {
    out: 'Out of stock',
    short: 'Only {{qty}} in stock',
    low: 'Leaves {{qty}}, below minimum',
    over: 'Makes {{qty}}, above maximum',
  },
  keypad: {name: 'Keypad', point: 'Decimal sign', back: 'Delete last digit'},

  count: {
    fill: 'Fill from the warehouse',
    emptyWarehouse: 'The books show no stock in {{name}}.',
    start: {
      books: 'Start from the books',
      booksNote: 'Then change only what differs.',
      zero: 'Start from zero',
      zeroNote: 'Then scan or enter all that you find.',
    },
    filledAgain:
      'Filled again from those books. The lines that you changed were kept.',
    earlier: 'Set against the books of {{date}}.',
    earlierOffline: 'The books of {{date}} need a connection.',
    agrees: 'Books: {{book}}',
    surplus: 'Books: {{book}} · {{qty}} over',
    shortage: 'Books: {{book}} · {{qty}} short',
    differences_one: '{{count}} difference',
    differences_other: '{{count}} differences',
    answerAll: 'Answer for all {{lines}} moved lines',
    keepCount: 'Keep my count',
    keepCountWhen: 'If you counted after the goods moved',
    keepCountIn: 'If you counted after {{qty}} came in',
    keepCountOut: 'If you counted after {{qty}} went out',
    keepDifference: 'Keep my difference',
    keepDifferenceWhen: 'If you counted before the goods moved',
    keepDifferenceIn: 'If you counted before {{qty}} came in',
    keepDifferenceOut: 'If you counted before {{qty}} went out',
  },

  repeatedReference: 'Enter this invoice again?',
  withReference: 'Reference {{reference}}',
  referenceHint: {
    supplier: 'The number on the supplier’s invoice.',
    other: 'The other side’s number for this, such as their order.',
  },
  service: 'Service',
  freight: 'Added to goods’ cost',
  onlyServices: 'It has only services, so there is nothing to count.',
  isService: '{{name}} is a service, and has no stock.',
  tax: {
    included: 'Includes {{tax}} {{amount}}',
    added: '{{net}} + {{tax}} {{amount}}',
    amountWith: 'Amount incl. {{tax}}',
    amountWithout: 'Amount excl. {{tax}}',
    pricesInclude: 'Prices include {{tax}}',
    pricesExclude: 'Prices exclude {{tax}}',
    switching:
      'Switching converts suggested prices. Typed figures stay as they are.',
    asSource: 'A return has the rates and prices of its original document.',
    correct: 'Correct to the invoice',
    onInvoice: '{{tax}} on the invoice',
    corrected: '{{tax}} is as on the supplier’s invoice.',
    dropCorrection: 'Drop correction',
    lapsed:
      'The lines changed, so {{tax}} was worked out again. Check it against the invoice.',
  },

  addAmount: 'Add an amount',
  needsCategory: 'Choose a category.',
  money: {
    receipt: {
      title: 'Money received',
      line: 'Towards their balance',
      empty: 'Enter what a customer paid you, or other income.',
    },
    payment: {
      title: 'Money paid',
      line: 'Towards your balance',
      empty: 'Enter what you paid a supplier.',
    },
    refundIn: {
      title: 'Refund received',
      line: 'Refund of credit',
      empty: 'Enter what a supplier paid back to you.',
    },
    refundOut: {
      title: 'Refund paid',
      line: 'Refund of credit',
      empty: 'Enter what you paid back to a customer.',
    },
    expense: {
      title: 'Money spent',
      line: 'Expense',
      empty: 'Enter what was spent, and on what.',
    },
    transfer: {
      title: 'Money moved',
      line: 'Transfer',
      empty: 'Enter how much moves between the accounts.',
    },
  },

  overdrawn: '{{name}} will go below zero, to {{balance}}.',
  checkout: {
    name: 'Checkout',
    inFull: 'In full',
    roundOff: 'Round off {{amount}}',
    roundedOff: '{{amount}} rounded off',
    waiveLimit: 'You may round off up to {{amount}}.',
    waivedShare:
      'The original document was rounded off. This return’s share is {{amount}}.',
    waiveMeaning:
      'This much is let go: it counts as settled, and no money moves.',
    pay: {
      title: 'Payment',
      field: 'Paid',
      summary: 'Paid {{amount}}',
      nothing: 'Nothing paid',
      later: 'On credit',
      rest: '{{amount}} on credit',
    },
    refund: {
      title: 'Refund',
      field: 'Refunded',
      summary: 'Refunded {{amount}}',
      nothing: 'Nothing refunded',
      later: 'Off the balance',
      rest: '{{amount}} off the balance',
    },
  },

  overReturn: {
    linked: {
      none: 'None of this is left to return on the original document.',
      qty: 'Only {{qty}} of this line can still be returned.',
      price: 'The original document allows at most {{price}}, after discount.',
    },
    unlinked: {
      none: 'No sale to this customer has any of this left to return. Only the owner can take it back.',
      qty: 'Sales to this customer leave {{qty}} to return. Only the owner can take back more.',
      price:
        'Sales to this customer allow at most {{price}}, after discount. Lower the price, or choose the original document under More.',
    },
  },
  inlineErrors: {
    short:
      'Not enough stock: {{qty}} available. If there is more, post a purchase or a count first.',
    shortThen:
      'Only {{qty}} before the count of {{date}}. If there was more, post the missing purchase with an earlier date first.',
    shortOfLater:
      'More than this has gone out since. Check the count, or post what came in first.',
    bookChanged: 'Stock has moved. The books show {{qty}}.',
    unitChanged: 'This unit has been changed. Choose the unit again.',
    sameWarehouse: 'Choose two different warehouses.',
    sameAccount: 'Choose two different accounts.',
  },

  inspection: {
    in_progress: 'Inspection is not finished.',
    complete: 'Inspected in full.',
    partial: 'Partly inspected. Only what was inspected will be posted.',
  },
  postsInspected: 'Posts {{qty}}, as inspected',
  uninspected: {
    title: 'Inspection is not finished',
    message: 'Everything that was ordered will be posted, inspected or not.',
  },

  conflict: {
    thisDraft: 'This draft',
    differs: 'Differs',
    open: 'Open',
    keep: 'Keep as a new draft',
    keepTitle: 'Make this a separate draft?',
    keepMessage:
      'Posting it will add a second document, beside the one already posted.',
  },
};

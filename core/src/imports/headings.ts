import type {FIELDS, ImportField, ImportKind} from './fields';
import {
  hasDigit,
  hasLetter,
  isCode,
  isEmail,
  isDate,
  isExpiry,
  isFigure,
  isLongNumber,
  isName,
  isPartnerKind,
  isProductKind,
  isYesOrNo,
  type CellTest,
} from './values';
import {gistOf, type Gist} from './vocabulary';

interface Description {
  /**
   * Heading patterns, surest first. A heading fits one if its words mean the same, in any
   * order or language. It may have further words, unless the pattern begins with `=`.
   * `rate beside value` fits only where another column is headed as a value,
   * and with `unless balance` after it, only where none is headed as a balance.
   */
  like: string;
  /** The further words that leave its meaning as it is. Any other that we know changes it. */
  also?: string;
  /** What the cells must look like, where the heading leaves any doubt. */
  holds?: CellTest;
}

const figure = (like: string, also: string) => ({like, also, holds: isFigure});
const price = (like: string, also = '') =>
  figure(like, `price rate unit variant tax current standard ${also}`);
const debt = (like: string, also = '') =>
  figure(like, `balance owed value total account current opening ${also}`);

const STOCK = 'stock qty unit level variant warehouse shop';

const ACTIVE = {
  active: {
    like: '=active, =whether active, =active status, =status, =estado, =published, =whether published',
    holds: isYesOrNo,
  },
  inactive: {like: 'inactive', also: 'whether'},
};

const TAX_RATE = {
  like: 'tax rate, tax percent, =tax, =selling tax, =tax kind, =tax name, =tax code, =tax category',
  also: 'rate percent kind selling',
};

// Under a bare `Tarifa` may stand a list's name or a price.
const PRICE_LIST = {
  like: '=price list, =price list name, =price level, =price group, =list name, =list, =price',
  holds: (text: string) => hasLetter(text) && !isFigure(text),
};

const PERSON = {
  personName: {
    like: 'first name, =first, last name, family name, surname',
    also: 'first last name contact billing',
  },
  phone: {
    like: 'phone, =contact number, =contact',
    also: 'number contact billing address company',
    holds: isLongNumber,
  },
};

/** Where a column fits two fields, the earlier has first pick. */
const DESCRIPTIONS: {
  [Kind in ImportKind]: Record<(typeof FIELDS)[Kind][number], Description>;
} = {
  products: {
    service: {like: '=whether service, =service', holds: isYesOrNo},
    dated: {
      like: '=dated, =whether dated, whether expiry',
      also: 'date',
      holds: isYesOrNo,
    },
    taxRateId: TAX_RATE,
    name: {
      like: '=name, product name, name, =product, =stock product, description, product, =name spec',
      also: 'name description stock sku selling',
      holds: isName,
    },
    code: {
      like: `=code, sku, product code, code, product number, stock number, reference,
        =supplier sku, =supplier product code, product id, =order code, =stock id, =id, =product, =number`,
      also: 'code number id variant stock',
      holds: isCode,
    },
    barcode: {
      like: 'barcode',
      also: 'code number id sku variant unit retail',
      holds: isLongNumber,
    },
    packUnit: {
      like: '=pack name, =pack unit, =pack beside per, =pack beside size',
      also: 'pack unit',
      holds: hasLetter,
    },
    packFactor: figure(
      'unit per pack, =pack unit, =qty per pack, =pack qty, =pack size, =factor, =unit factor',
      'qty',
    ),
    packBarcode: {like: 'pack barcode', also: 'code'},
    packWholesalePrice: price('pack wholesale', 'selling'),
    packRetailPrice: price('pack retail, pack price', 'selling'),
    stock: figure(
      `stock qty, stock, current qty, available qty, balance qty, opening qty, =available, =available unit,
        =qty, =total qty, =qty unit, =balance, =current balance, =unit, =number unit, =total unit`,
      `${STOCK} current available balance total opening`,
    ),
    expiresOn: {like: 'expiry', also: 'date lot', holds: isExpiry},
    lot: {like: 'lot', also: 'number code id name reference'},
    costPrice: price(
      'cost, purchase price, purchase rate, supplier price, =purchase, =average price, =average rate, =stock rate, =valuation rate, =standard price beside list, rate beside value',
      'purchase supplier average last opening balance',
    ),
    costQty: figure('=cost qty, =cost unit qty, =cost factor', ''),
    wholesalePrice: price(
      'wholesale, =selling price beside retail, =price beside retail',
      'selling sale',
    ),
    retailPrice: price(
      `retail, selling price, selling rate, regular price, price, sale price, sale rate, =selling,
        list price, list retail, =list, =rate, =unit rate, =rate per unit, =unit value, pack price`,
      'selling retail description shop level',
    ),
    stockValue: figure(
      'stock value, balance value, =opening value, =total cost, =total cost tax, value beside rate',
      'total cost purchase tax current opening',
    ),
    minStock: figure(
      'min stock, reorder min, reorder level, reorder point, order point, alert, =min qty, =min level, =min, =reorder',
      `${STOCK} min alert value limit`,
    ),
    maxStock: figure('max stock, =max qty, =max level, =max', `${STOCK} limit`),
    unit: {
      like: 'unit, =unit name, =unit code, =unit id, =unit kind',
      also: 'stock selling sale standard',
      holds: hasLetter,
    },
    spec: {like: 'spec, size, =pack, =qty per unit', also: 'size pack unit'},
    saleUnit: {
      like: '=regular selling unit, =selling unit, =sale unit',
      holds: hasLetter,
    },
    purchaseUnit: {
      like: '=regular purchase unit, =purchase unit, =order unit',
      holds: hasLetter,
    },
    subGroup: {
      like: '=sub group, =sub category, =sub department, =sub family, =sub category name, =sub group name',
    },
    groupId: {
      like: '=group, =category, =department, =family, =category name, =group name, =department name, =stock group',
    },
    supplierId: {
      like: '=supplier name, =supplier, =regular supplier, =regular supplier name',
      holds: hasLetter,
    },
    shelf: {
      like: '=shelf, =shelf shop, =shelf number, =shelf code, =shelf warehouse',
    },
    warehouse: {
      like: '=warehouse, =warehouse name, =shop name, =shop warehouse',
    },
    variant: {
      like: '=variant, =variant name, option value, =variant value',
      also: 'variant',
    },
    handle: {like: '=variant group, handle', also: 'unrelated id'},
    kind: {like: '=kind', holds: isProductKind},
    ...ACTIVE,
  },
  partners: {
    name: {
      like: `=name, company name, =unit name, account name, =customer, =supplier, =partner, company,
        contact name, =contact, =account, name`,
      also: 'name company address billing fiscal',
      holds: hasLetter,
    },
    side: {
      like: 'debit credit, balance kind, =receivable payable',
      also: 'balance opening current',
      holds: hasLetter,
    },
    kind: {like: '=kind, =contact kind, =group', holds: isPartnerKind},
    contact: {like: 'contact name, =contact', holds: hasLetter},
    ...PERSON,
    ...ACTIVE,
    email: {
      like: 'email',
      also: 'address id contact billing company',
      holds: isEmail,
    },
    taxNumber: {
      like: 'tax number, tax id, fiscal number, fiscal id, fiscal code',
      also: 'tax id number',
      holds: isLongNumber,
    },
    taxRateId: TAX_RATE,
    priceListId: PRICE_LIST,
    address: {
      like: 'address',
      also: 'billing fiscal code contact company status',
    },
    creditDays: {
      // On a list of invoices, plain days are their age.
      like: 'credit day, term, =payment day, =day unless billing',
      also: 'payment credit day name expiry',
      holds: hasDigit,
    },
    openingDate: {
      like: 'owed since, balance since, opening date, balance date, owed date, =billing date',
      also: 'balance owed value opening receivable payable since date',
      holds: isDate,
    },
    creditLimit: figure(
      'credit limit, owed limit, max credit, =limit',
      'value',
    ),
    receivable: debt(
      'receivable, debit balance beside credit, debit beside credit unless balance',
    ),
    payable: debt(
      'payable, credit balance beside debit, credit beside debit unless balance',
    ),
    balance: debt('owed, balance, =debit', 'debit'),
  },
  cards: {
    ...PERSON,
    holder: {
      like: 'holder, =name, =member, =customer, contact, name',
      also: 'name card',
      holds: isName,
    },
    cardNo: {
      like: 'card number, card code, card id, =card, =code, =member number, =member id, =number, =name',
      holds: isCode,
    },
    level: {like: 'level, =category, =card kind', also: 'card name'},
    discount: {like: 'discount', also: 'percent rate', holds: hasDigit},
    points: figure('point', 'balance current available total'),
    // A card's balance is its holder's money, where a partner's is a debt.
    balance: figure(
      'balance, prepaid, shop credit',
      'prepaid shop credit card account value available current opening',
    ),
    ...ACTIVE,
  },
  prices: {
    priceListId: PRICE_LIST,
    customer: {like: '=customer, =customer name, =partner, =partner name'},
    phone: {like: '=phone, =customer phone, =phone number'},
    barcode: {like: 'barcode', also: 'code number'},
    code: {like: '=code, sku, reference, =product number', also: 'code number'},
    name: {like: '=name, =product, =description'},
    fromUnits: figure('=from unit, =since unit, =from unit qty', ''),
    fromQty: figure(
      '=from qty, =since qty, =min qty, =min order qty, =from, =min, =qty',
      '',
    ),
    unit: {like: '=unit, =selling unit, =pack', holds: hasLetter},
    taxIncluded: {like: '=tax, =whether tax, =price tax', holds: isYesOrNo},
    price: price('price, rate', 'offer customer selling list'),
  },
};

/** What every heading of such a file is about, whether it says so or not. */
const SUBJECTS: Record<ImportKind, string[]> = {
  products: ['product', 'service'],
  partners: ['customer', 'supplier', 'partner'],
  cards: ['customer', 'member'],
  prices: ['product'],
};

function patternsOf(kind: ImportKind) {
  const described = Object.entries(DESCRIPTIONS[kind]) as [
    ImportField,
    Description,
  ][];
  return described.flatMap(([field, {like, also = '', holds}]) =>
    like.split(/,\s*/).map((pattern, rank) => {
      const [wanted = '', unless] = pattern.split(' unless ');
      const [words = '', beside] = wanted.split(' beside ');
      const {meanings} = gistOf(words);
      const isExact = pattern.startsWith('=');
      const harmless = [...SUBJECTS[kind], ...gistOf(`per ${also}`).meanings];
      const allowed = [...meanings, ...(isExact ? SUBJECTS[kind] : harmless)];
      return {
        field,
        rank,
        meanings,
        isExact,
        allowed,
        harmless,
        beside,
        unless,
        holds,
      };
    }),
  );
}

export type HeadingPattern = ReturnType<typeof patternsOf>[number];

const PATTERNS = {
  products: patternsOf('products'),
  partners: patternsOf('partners'),
  cards: patternsOf('cards'),
  prices: patternsOf('prices'),
};

export const fieldsInTurn = (kind: ImportKind) =>
  Object.keys(DESCRIPTIONS[kind]) as ImportField[];

/** The patterns that a heading fits. Only cells can vouch for a word that we do not know. */
export const patternsFor = (kind: ImportKind, {meanings, hasUnknown}: Gist) =>
  PATTERNS[kind].filter(
    pattern =>
      pattern.meanings.every(meaning => meanings.includes(meaning)) &&
      meanings.every(meaning => pattern.allowed.includes(meaning)) &&
      (!hasUnknown || (!pattern.isExact && pattern.holds)),
  );

const REMARK = /[(（[【][^)）\]】]*[)）\]】]?/g;

/** A heading without its asides, such as `Unit (box, bottle…)`. One that we understand, as in `Stock (min)`, stays. */
export const withoutRemarks = (heading: string) =>
  heading.replace(REMARK, remark => (gistOf(remark).hasUnknown ? '' : remark));

const LONGEST_HEADING = 200;

/** Whether we know a heading for that of a field, or of any if none is given. */
export function isKnownHeading(
  kind: ImportKind,
  heading: string,
  of?: ImportField,
) {
  if (!heading || heading.length > LONGEST_HEADING) return false;
  const gist = gistOf(withoutRemarks(heading));
  return (
    !gist.hasUnknown &&
    patternsFor(kind, gist).some(({field}) => !of || field === of)
  );
}

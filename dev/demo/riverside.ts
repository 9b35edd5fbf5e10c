// Riverside Wholesale, an invented supplier to cafés.

export interface Good {
  code: string;
  name: string;
  spec?: string;
  unit: string;
  cost: string;
  price: string;
  /** The most that a customer takes at once, which also scales its stock limits. */
  order: number;
  /** How often it sells, against the others. */
  demand: number;
  pack?: [unit: string, size: number];
  /** Bought once and then sold down to `keep`, so that the demo has warnings. */
  once?: {buy: number; keep: number};
}

// prettier-ignore
export const GOODS_BY_SUPPLIER: Record<string, Good[]> = {
  'Highland Roasters': [
    {code: 'CF-001', name: 'Arabica beans 1 kg', spec: 'Medium roast', unit: 'bag', cost: '11.20', price: '18.50', order: 10, demand: 12, pack: ['case', 6]},
    {code: 'CF-002', name: 'Espresso blend 1 kg', spec: 'Dark roast', unit: 'bag', cost: '10.40', price: '16.90', order: 10, demand: 9, pack: ['case', 6]},
    {code: 'CF-003', name: 'Decaf beans 500 g', spec: 'Water process', unit: 'bag', cost: '7.10', price: '10.80', order: 4, demand: 3},
    {code: 'CF-004', name: 'Colombia Nariño 1 kg', spec: 'Single origin', unit: 'bag', cost: '15.60', price: '24.00', order: 4, demand: 3},
    {code: 'CF-005', name: 'Cold brew concentrate 2 L', unit: 'jug', cost: '9.30', price: '14.50', order: 4, demand: 2},
    {code: 'CF-006', name: 'Drinking chocolate 2 kg', spec: '32% cocoa', unit: 'tub', cost: '13.00', price: '19.75', order: 3, demand: 3},
  ],
  'Jade Leaf Tea Co.': [
    {code: 'TE-001', name: 'Breakfast tea', spec: '100 bags', unit: 'box', cost: '4.20', price: '6.90', order: 6, demand: 4},
    {code: 'TE-002', name: 'Earl Grey', spec: '100 bags', unit: 'box', cost: '4.60', price: '7.40', order: 4, demand: 3},
    {code: 'TE-003', name: 'Jasmine tea 茉莉花茶', spec: 'Loose leaf', unit: 'kg', cost: '21.00', price: '33.00', order: 2, demand: 2},
    {code: 'TE-004', name: 'Matcha 250 g', spec: 'Latte grade', unit: 'tin', cost: '14.80', price: '22.50', order: 3, demand: 3},
    {code: 'TE-005', name: 'Chai concentrate 1 L', unit: 'carton', cost: '3.90', price: '6.20', order: 8, demand: 3},
  ],
  'Meadow Dairy': [
    {code: 'ML-011', name: 'Whole milk 2 L', unit: 'bottle', cost: '1.95', price: '2.70', order: 30, demand: 11, pack: ['crate', 8]},
    {code: 'ML-012', name: 'Skimmed milk 2 L', unit: 'bottle', cost: '1.85', price: '2.60', order: 16, demand: 4, pack: ['crate', 8]},
    {code: 'ML-014', name: 'Oat milk 1 L', spec: 'Barista', unit: 'carton', cost: '1.42', price: '2.10', order: 36, demand: 12, pack: ['case', 12]},
    {code: 'ML-015', name: 'Almond milk 1 L', spec: 'Unsweetened', unit: 'carton', cost: '1.58', price: '2.35', order: 18, demand: 4, pack: ['case', 12]},
    {code: 'ML-016', name: 'Soy milk 1 L', unit: 'carton', cost: '1.20', price: '1.85', order: 12, demand: 3, pack: ['case', 12]},
    {code: 'ML-020', name: 'Whipping cream 1 L', unit: 'carton', cost: '3.70', price: '5.20', order: 6, demand: 3},
  ],
  'Northside Packaging': [
    {code: 'PK-102', name: 'Paper cups 250 ml', spec: '50 cups', unit: 'sleeve', cost: '3.05', price: '4.75', order: 8, demand: 6, once: {buy: 80, keep: 6}},
    {code: 'PK-103', name: 'Paper cups 350 ml', spec: '50 cups', unit: 'sleeve', cost: '3.55', price: '5.45', order: 20, demand: 7, pack: ['case', 20]},
    {code: 'PK-110', name: 'Cup lids', spec: '100 lids', unit: 'sleeve', cost: '2.40', price: '3.90', order: 10, demand: 6},
    {code: 'PK-120', name: 'Napkins', spec: '500 sheets', unit: 'pack', cost: '2.10', price: '3.40', order: 8, demand: 4},
    {code: 'PK-130', name: 'Paper straws', spec: '250 straws', unit: 'box', cost: '2.75', price: '4.30', order: 5, demand: 2},
    {code: 'PK-140', name: 'Takeaway bags', spec: '250 bags', unit: 'bundle', cost: '8.90', price: '13.20', order: 3, demand: 2},
    {code: 'PK-150', name: 'Wooden stirrers', spec: '1,000 sticks', unit: 'box', cost: '2.20', price: '3.60', order: 3, demand: 1},
    {code: 'CL-001', name: 'Espresso machine cleaner 900 g', unit: 'tub', cost: '10.50', price: '16.00', order: 2, demand: 1},
    {code: 'CL-002', name: 'Filter papers', spec: '500 papers', unit: 'box', cost: '5.80', price: '8.90', order: 3, demand: 2},
  ],
  'Sweetwater Foods': [
    {code: 'SG-001', name: 'Cane sugar', spec: 'Sold loose', unit: 'kg', cost: '1.05', price: '1.60', order: 25, demand: 3, pack: ['sack', 25]},
    {code: 'SG-003', name: 'Sugar sticks', spec: '200 sticks', unit: 'box', cost: '1.90', price: '3.10', order: 10, demand: 3, once: {buy: 1200, keep: 0}},
    {code: 'SG-010', name: 'Wildflower honey 1 kg', unit: 'jar', cost: '7.40', price: '11.00', order: 3, demand: 2},
    {code: 'SY-021', name: 'Vanilla syrup 750 ml', unit: 'bottle', cost: '4.60', price: '7.25', order: 6, demand: 4, once: {buy: 36, keep: 0}},
    {code: 'SY-022', name: 'Caramel syrup 750 ml', unit: 'bottle', cost: '4.60', price: '7.25', order: 6, demand: 4, pack: ['case', 6]},
    {code: 'SY-023', name: 'Hazelnut syrup 750 ml', unit: 'bottle', cost: '4.75', price: '7.45', order: 6, demand: 2, pack: ['case', 6]},
    {code: 'BK-001', name: 'Almond biscotti', spec: '36 wrapped', unit: 'jar', cost: '9.60', price: '14.40', order: 3, demand: 3},
    {code: 'BK-002', name: 'Butter shortbread', spec: '48 wrapped', unit: 'box', cost: '11.30', price: '16.80', order: 3, demand: 2},
    {code: 'BK-003', name: 'Crème brûlée wafers', spec: '60 wrapped', unit: 'box', cost: '8.20', price: '12.60', order: 2, demand: 1},
  ],
  'Clearspring Drinks': [
    {code: 'DR-001', name: 'Still water 500 ml', unit: 'bottle', cost: '0.28', price: '0.48', order: 72, demand: 6, pack: ['case', 24]},
    {code: 'DR-002', name: 'Sparkling water 330 ml', unit: 'bottle', cost: '0.41', price: '0.66', order: 48, demand: 5, pack: ['case', 24]},
    {code: 'DR-010', name: 'Orange juice 250 ml', unit: 'bottle', cost: '0.82', price: '1.25', order: 36, demand: 4, pack: ['case', 12]},
    {code: 'DR-011', name: 'Cloudy lemonade 330 ml', unit: 'can', cost: '0.58', price: '0.92', order: 48, demand: 3, pack: ['case', 24]},
    {code: 'DR-012', name: 'Ginger beer 330 ml', unit: 'can', cost: '0.66', price: '1.05', order: 24, demand: 2, pack: ['case', 24]},
  ],
};

export const GOODS = Object.entries(GOODS_BY_SUPPLIER).flatMap(
  ([supplier, goods]) => goods.map(good => ({...good, supplier})),
);

export const minStockOf = (good: Good) => good.order * 3;
export const maxStockOf = (good: Good) => good.order * (10 + good.demand);

export interface Customer {
  name: string;
  contact: string;
  address: string;
  demand: number;
  /** With none, they pay on the spot. */
  creditDays?: number;
  creditLimit?: string;
  /** They let their bills run overdue. */
  late?: true;
}

// prettier-ignore
export const CUSTOMERS: Customer[] = [
  {name: 'Harbour Café', contact: 'Nina Holt', address: '2 Quay Street', demand: 10, creditDays: 30, creditLimit: '8000'},
  {name: 'The Daily Grind', contact: 'Omar Said', address: '118 Market Road', demand: 8, creditDays: 30},
  {name: 'Bluebird Bakery', contact: 'Tess Lund', address: '7 Mill Lane', demand: 6, creditDays: 21},
  {name: 'Grand Station Hotel', contact: 'Victor Ames', address: '1 Station Square', demand: 6, creditDays: 45, creditLimit: '12000'},
  {name: 'Café Olé', contact: 'Inés Peña', address: '54 Orchard Avenue', demand: 5, creditDays: 21},
  {name: 'Golden Lotus 金莲茶楼', contact: 'Li Mei', address: '88 Canal Street', demand: 4, creditDays: 30},
  {name: 'Campus Kiosk', contact: 'Dev Rao', address: 'College Green', demand: 4},
  {name: 'Two Wheels Coffee Cart', contact: 'Sam Pike', address: 'Riverside Park', demand: 3},
  {name: 'Corner Books & Brew', contact: 'Ada Finch', address: '31 Chapel Row', demand: 2},
  {name: 'Lakeside Diner', contact: 'Carl Boyd', address: '400 Shore Drive', demand: 2, creditDays: 7, late: true},
];

// prettier-ignore
export const MEMBER_CARDS = [
  {cardNo: 'M1001', holder: 'Grace Tan', phone: '+1 202 555 0161', level: 'Gold', discount: '0.1'},
  {cardNo: 'M1002', holder: 'Tomás Ibáñez', phone: '(202) 555-0162', level: 'Silver', discount: '0.05'},
  {cardNo: 'M1003', holder: 'Hannah Weiss', phone: '202-555-0163', level: 'Silver', discount: '0.05'},
  {cardNo: 'M1004', holder: '陈静', phone: '202 555 0164', level: 'Gold', discount: '0.1'},
  {cardNo: 'M1005', holder: 'Joe Mensah', phone: '202 555 0165', level: 'Standard', discount: '0.02'},
];

export const PLACES = {
  store: 'Main store',
  van: 'Van 1',
  cash: 'Cash',
  bank: 'Bank',
};

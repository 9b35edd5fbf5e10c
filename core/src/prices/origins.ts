/** Whose price a customer is offered. `list` is any list but Retail and Wholesale. */
export const PRICE_ORIGINS = [
  'agreed',
  'list',
  'last',
  'retail',
  'wholesale',
] as const;
export type PriceOrigin = (typeof PRICE_ORIGINS)[number];

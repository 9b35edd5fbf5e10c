/** Why a change to many products is turned down, and what each refusal tells. */
export interface BulkRefusals {
  changed_meanwhile: {
    productIds: string[];
    products: {productId: string; name: string}[];
  };
  too_many_prices: {limit: number};
}

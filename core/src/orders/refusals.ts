export interface OrderRefusals {
  /** `left` is in the product's own unit. */
  over_delivery: {
    number: string;
    productIds: string[];
    products: {productId: string; name: string; unit: string; left: string}[];
  };
  /** `revision` is the order's latest. */
  order_changed: {number: string; revision: number};
  order_closed: {number: string};
  /** These orders have left the transfer's warehouse, or are no longer open. */
  already_loaded: {numbers: string[]};
}

/** How fast a product sells is judged on this many days. */
export const RATE_DAYS = 90;

/** A newer product is judged on the days that it has been stocked, but no fewer than these, so that one first sale is no trend. */
export const FEWEST_RATE_DAYS = 14;

/** Days of cover stop here, which is also the cover of a product that does not sell at all. */
export const MOST_DAYS_OF_COVER = 999;

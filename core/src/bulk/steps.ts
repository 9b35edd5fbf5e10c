export const MOST_PRODUCTS = 5000;

import type {products as source} from '../en/products';
import type {Translation} from '../translation';

export const products: Translation<typeof source> = {};

import type {stock as source} from '../en/stock';
import type {Translation} from '../translation';

export const stock: Translation<typeof source> = {};

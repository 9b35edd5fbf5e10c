import type {print as source} from '../en/print';
import type {Translation} from '../translation';

export const print: Translation<typeof source> = {};

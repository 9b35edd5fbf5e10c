import type {partners as source} from '../en/partners';
import type {Translation} from '../translation';

export const partners: Translation<typeof source> = {};

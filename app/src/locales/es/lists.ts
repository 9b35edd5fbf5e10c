import type {lists as source} from '../en/lists';
import type {Translation} from '../translation';

export const lists: Translation<typeof source> = {};

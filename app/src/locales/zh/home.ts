import type {home as source} from '../en/home';
import type {Translation} from '../translation';

export const home: Translation<typeof source> = {};

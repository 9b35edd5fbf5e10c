import type {auth as source} from '../en/auth';
import type {Translation} from '../translation';

export const auth: Translation<typeof source> = {};

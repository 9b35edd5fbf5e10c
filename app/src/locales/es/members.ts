import type {members as source} from '../en/members';
import type {Translation} from '../translation';

export const members: Translation<typeof source> = {};

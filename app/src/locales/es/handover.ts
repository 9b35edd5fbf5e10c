import type {handover as source} from '../en/handover';
import type {Translation} from '../translation';

export const handover: Translation<typeof source> = {};

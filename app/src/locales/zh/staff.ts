import type {staff as source} from '../en/staff';
import type {Translation} from '../translation';

export const staff: Translation<typeof source> = {};

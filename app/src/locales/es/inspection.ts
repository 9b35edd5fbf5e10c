import type {inspection as source} from '../en/inspection';
import type {Translation} from '../translation';

export const inspection: Translation<typeof source> = {};

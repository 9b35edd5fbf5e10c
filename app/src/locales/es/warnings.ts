import type {warnings as source} from '../en/warnings';
import type {Translation} from '../translation';

export const warnings: Translation<typeof source> = {};

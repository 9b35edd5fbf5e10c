import type {common as source} from '../en/common';
import type {Translation} from '../translation';

export const common: Translation<typeof source> = {};

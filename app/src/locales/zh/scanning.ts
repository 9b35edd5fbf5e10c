import type {scanning as source} from '../en/scanning';
import type {Translation} from '../translation';

export const scanning: Translation<typeof source> = {};

import type {imports as source} from '../en/imports';
import type {Translation} from '../translation';

export const imports: Translation<typeof source> = {};

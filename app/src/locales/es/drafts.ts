import type {drafts as source} from '../en/drafts';
import type {Translation} from '../translation';

export const drafts: Translation<typeof source> = {};

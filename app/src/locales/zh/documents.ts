import type {documents as source} from '../en/documents';
import type {Translation} from '../translation';

export const documents: Translation<typeof source> = {};

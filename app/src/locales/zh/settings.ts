import type {settings as source} from '../en/settings';
import type {Translation} from '../translation';

export const settings: Translation<typeof source> = {};

import type {reports as source} from '../en/reports';
import type {Translation} from '../translation';

export const reports: Translation<typeof source> = {};

import type {Context} from '../context';

export function serveDocuments(_context: Context) {}

import type {Context} from '../context';

export function serveRecords(_context: Context) {}

import type {Context} from '../context';

export function serveStock(_context: Context) {}

import type {Context} from '../context';

export function serveExports(_context: Context) {}

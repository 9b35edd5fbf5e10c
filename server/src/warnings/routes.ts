import type {Context} from '../context';

export function serveWarnings(_context: Context) {}

import type {Context} from '../context';

export function serveSync(_context: Context) {}

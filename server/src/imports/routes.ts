import type {Context} from '../context';

export function serveImports(_context: Context) {}

import type {Context} from '../context';

export function serveBooks(_context: Context) {}

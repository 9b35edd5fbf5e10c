import type {Context} from '../context';

export function serveReports(_context: Context) {}

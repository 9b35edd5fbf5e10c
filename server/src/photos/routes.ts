import type {Context} from '../context';

export function servePhotos(_context: Context) {}

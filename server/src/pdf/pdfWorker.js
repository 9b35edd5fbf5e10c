// Node cannot start from TypeScript, so this starts it when the server runs
// from source. The build gives the bundled worker.ts this file's name instead.
import {register} from 'tsx/esm/api';

register();
await import('./worker.ts');

// Worker threads do not inherit a TypeScript loader, so this entry registers one for worker.ts.
import { register } from 'tsx/esm/api';

register();

export default (await import('../server/src/worker.ts')).default;

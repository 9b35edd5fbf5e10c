export {readInBatches as inBatches} from '../db/batches';

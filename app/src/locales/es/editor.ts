import type {editor as source} from '../en/editor';
import type {Translation} from '../translation';

export const editor: Translation<typeof source> = {
  nothingToReturn: 'Ya se ha devuelto todo.',
};

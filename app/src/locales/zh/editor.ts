import type {editor as source} from '../en/editor';
import type {Translation} from '../translation';

export const editor: Translation<typeof source> = {
  nothingToReturn: '这张单据的商品已全部退完。',
};

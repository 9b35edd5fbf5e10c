import type {pricing as source} from '../en/pricing';
import type {Translation} from '../translation';

export const pricing: Translation<typeof source> = {
  fields: {
    priceList: '价目表',
    base: '基准价目表',
    price: '价格',
    priceLimit: '降价限额',
  },
};

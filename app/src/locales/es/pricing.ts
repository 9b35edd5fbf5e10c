import type {pricing as source} from '../en/pricing';
import type {Translation} from '../translation';

export const pricing: Translation<typeof source> = {
  fields: {
    priceList: 'Lista de precios',
    base: 'Parte de',
    price: 'Precio',
    priceLimit: 'Límite de rebaja',
  },
};

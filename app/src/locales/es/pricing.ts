import type {pricing as source} from '../en/pricing';
import type {Translation} from '../translation';

export const pricing: Translation<typeof source> = {
  agreed: 'Precio acordado',
  list: 'Precio de {{name}}',
  typed: 'Escrito a mano',
  fromQty: '{{origin}}, desde {{qty}}',
  lastPaid: 'Pagó {{price}}',
  choices: 'Precios para elegir',
  agreedChoice: 'Acordado',
  margin: 'Margen {{percent}}',
  belowCost: 'Bajo coste: margen {{percent}}',
  keep: 'Guardar este precio para {{name}}',
  keepOffline: 'Sin conexión, este precio vale solo para esta venta.',
  kept: '{{price}} / {{unit}} queda acordado con {{name}}',
  lowest:
    'Lo mínimo que puedes cobrar es {{price}}, con el descuento. El propietario o contabilidad pueden bajar más.',
  fields: {
    priceList: 'Lista de precios',
    base: 'Parte de',
    price: 'Precio',
    priceLimit: 'Límite de rebaja',
  },
};

import type {stock as source} from '../en/stock';
import type {Translation} from '../translation';

export const stock: Translation<typeof source> = {
  low: 'Bajo',
  over: 'Exceso',
  out: 'Agotado',
  byWarehouse: 'Existencias por almacén',
  warehouse: 'Almacén',
  qty: 'Cant.',
  cost: 'Coste',
  value: 'Valor',
  updated: 'Actualizado {{when}}',
  details: 'Detalles',
  never: 'Aún no ha tenido existencias.',
  nothingLow: 'No falta nada',
  nothingLowHint:
    'Un producto aparece aquí cuando baja de sus existencias mínimas.',
  nothingHeld: 'Aquí no hay existencias',
  nothingHeldHint:
    'La mercancía entra con una compra, un traslado o un recuento.',
};

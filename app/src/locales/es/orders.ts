import type {orders as source} from '../en/orders';
import type {Translation} from '../translation';

export const orders: Translation<typeof source> = {
  title: 'Pedidos',
  kinds: {
    customer: 'Pedido de cliente',
    supplier: 'Pedido a proveedor',
  },
  dueDate: 'Fecha de entrega',
  saved: 'Guardado como pedido {{number}}',
  overCreditLimit:
    'Esto supera el límite de crédito del cliente. Cobra una parte o pregunta al propietario.',
  driver: {
    label: 'Repartidor',
  },
};

import type {checkout as source} from '../en/checkout';
import type {Translation} from '../translation';

export const checkout: Translation<typeof source> = {
  change: 'Cambio',
  changeFrom: 'Cambio de {{amount}}',
  handedOver: 'Entregado',
  onlyCash:
    'Solo el efectivo da cambio. Elige una cuenta de efectivo o baja el importe.',
  roundedDown: 'Efectivo redondeado: {{amount}} menos',
  roundedUp: 'Efectivo redondeado: {{amount}} más',
  rest: 'Los otros {{amount}} con',
  restBy: 'Resto con {{name}}',
  splitHint: 'Para dividir, escribe la primera parte.',
  removePart: 'Quitar {{name}}',
  card: 'Tarjeta {{cardNo}}',
  cardHolds: 'La tarjeta {{cardNo}} tiene {{amount}}.',
  cardOffline:
    'Sin conexión no se puede consultar ni usar el saldo de la tarjeta.',
  holdsCash: 'Es efectivo',
  holdsCashHint: 'Al cobrar, da cambio y se redondea.',
  step: {
    title: 'Redondeo de efectivo',
    off: 'Desactivado',
    nearest: 'Al múltiplo de {{step}} más cercano',
  },
  cards: {
    topUp: 'Recargar',
    topUpOne: 'Recargar una tarjeta de socio',
    payOut: 'Devolver saldo',
    topUpOf: 'Recarga de la tarjeta {{cardNo}}',
    payOutOf: 'Devolución de la tarjeta {{cardNo}}',
    topUpOffline:
      'Sin conexión queda en Borradores y llega a la tarjeta cuando se envía.',
    history: 'Movimientos',
    next: 'Continuar',
    more: 'Ver anteriores',
    left: 'Quedan {{amount}}',
    voided: 'Anulado: {{what}}',
    kinds: {
      receipt: 'Recarga',
      payment: 'Saldo devuelto',
      sale: 'Venta',
      sale_return: 'Reembolso',
      adjustment: 'Ajuste',
      opening: 'Saldo inicial',
    },
  },
};

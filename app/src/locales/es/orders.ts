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
    choose: 'Asignar repartidor',
    none: 'Sin repartidor',
    search: 'Buscar personal',
    load_one: '{{count}} pedido por entregar',
    load_other: '{{count}} pedidos por entregar',
    given: '{{number}} asignado a {{name}}',
  },
  one: 'Pedido',
  new: {
    customer: 'Nuevo pedido de cliente',
    supplier: 'Nuevo pedido a proveedor',
  },
  create: 'Nuevo pedido',
  save: 'Confirmar',
  makeOrder: 'Convertir en pedido',
  waits:
    'El pedido está guardado en este dispositivo y se podrá enviar cuando haya conexión.',
  waiting_one: '{{count}} pedido de este dispositivo aún no se ha enviado.',
  waiting_other: '{{count}} pedidos de este dispositivo aún no se han enviado.',
  search: 'Buscar pedidos',
  show: 'Qué pedidos',
  shown: {
    mine: 'Míos',
    customer: 'Clientes',
    supplier: 'Proveedores',
    finished: 'Terminados',
  },
  none: {
    mine: 'Nada que entregar',
    customer: 'No hay pedidos de clientes abiertos',
    supplier: 'No hay pedidos a proveedores abiertos',
    finished: 'Aún no hay pedidos terminados',
  },
  noneHint: {
    mine: 'Aquí aparecerán los pedidos que te asignen.',
    customer:
      'Un pedido reserva su mercancía hasta que se entrega, y se ve en todos los dispositivos.',
    supplier:
      'Lo que pidas aparece en Existencias como en camino hasta que se recibe.',
    finished:
      'Los pedidos pasan aquí cuando se entregan completos o se cierran.',
  },
  when: {
    late: 'Con retraso',
    today: 'Hoy',
    ahead: 'Próximos',
    undated: 'Sin fecha',
  },
  due: {
    today: 'Para hoy',
    tomorrow: 'Para mañana',
    on: 'Para el {{date}}',
    late_one: '{{count}} día de retraso',
    late_other: '{{count}} días de retraso',
  },
  tomorrow: 'Mañana',
  otherDay: 'Otro día',
  inPart: 'Entregado en parte',
  count_one: '{{count}} pedido',
  count_other: '{{count}} pedidos',
  home: {
    due_one: '{{count}} para hoy',
    due_other: '{{count}} para hoy',
    late_one: '{{count}} con retraso',
    late_other: '{{count}} con retraso',
    none: 'Ninguno para hoy',
  },
  deliver: {
    customer: 'Entregar',
    supplier: 'Recibir',
  },
  close: {
    action: 'Cerrar pedido',
    title: '¿Cerrar {{number}}?',
    message:
      'Se renuncia a lo pendiente y el pedido no podrá reabrirse. Lo entregado queda como está.',
    done: '{{number}} cerrado',
  },
  line: {
    left: 'Faltan {{qty}}',
    delivered: 'Entregado: {{qty}}',
    givenUp: 'Resto cancelado',
    leftOnOrder: 'Faltan {{qty}} del pedido',
    notOnOrder: 'No queda nada en el pedido',
    held: '{{qty}} en reserva para {{names}}',
  },
  progress: '{{done}} de {{all}} líneas entregadas por completo',
  deliveries: 'Entregas',
  writtenBy: 'Lo anotó',
  writtenAt: 'Anotado',
  delivers: 'Del pedido {{number}}',
  edits: 'Cambia el pedido {{number}}',
  exceed: {
    title: '¿Entregar más de lo pendiente?',
  },
  changed: {
    title: 'El pedido ha cambiado',
    message:
      'Si guardas el tuyo, sustituirá sus cambios. Para verlos antes, deja esto como borrador y abre el pedido.',
    confirm: 'Guardar el mío',
  },
  stock: {
    onHand: '{{qty}} en existencia',
    reserved: '{{qty}} en reserva',
    incoming: '{{qty}} en camino',
    comma: ', ',
  },
  columns: {
    reserved: 'En reserva',
    incoming: 'En camino',
  },
  open: 'Pedidos abiertos',
  about: 'Cada línea, con lo entregado y lo pendiente',
  setting: {
    on: 'Activados',
    off: 'Anota pedidos de clientes y pide a proveedores',
    about:
      'Un pedido reserva mercancía para un cliente, o la muestra en camino desde un proveedor, hasta que una venta o compra lo entrega. Los pedidos aparecerán en Inicio y en el menú.',
    turnOn: 'Activar pedidos',
    turnOff: 'Desactivar pedidos',
    offMessage:
      'Los pedidos desaparecerán de Inicio y del menú. Los terminados se conservan.',
    stillOpen: 'Entrega o cierra primero los pedidos abiertos.',
  },
};

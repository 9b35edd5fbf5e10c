import type {members as source} from '../en/members';
import type {Translation} from '../translation';

export const members: Translation<typeof source> = {
  one: 'Socio',
  new: 'Nuevo socio',
  edit: 'Editar socio',
  create: 'Crear una tarjeta',
  choose: 'Elige una tarjeta de socio',
  search: 'Tarjeta o teléfono',
  none: 'Aún no hay socios',
  addThere: 'Crea las tarjetas en Socios, desde el menú.',
  noneHint:
    'Una tarjeta da su descuento a un cliente habitual y suma puntos en cada venta.',
  unknownCard: 'Ninguna tarjeta coincide con {{code}}.',
  cardNo: 'Número de tarjeta',
  holder: 'Titular',
  phone: 'Teléfono',
  level: 'Nivel',
  levelExample: 'p. ej., Oro',
  discount: 'Descuento',
  off: '{{percent}} dto.',
  details: 'Detalles',
  points: 'Puntos',
  pointsUnit_one: 'punto',
  pointsUnit_other: 'puntos',
  balance: 'Saldo',
  adjust: {
    title: 'Ajustar el saldo',
    add: 'Añadir',
    take: 'Restar',
    amount: 'Importe',
    now: 'El saldo actual es {{amount}}.',
    holdsOnly: 'La tarjeta solo tiene {{amount}}.',
    note: 'Motivo',
    done: 'El saldo ahora es {{amount}}.',
  },
};

import type {cash as source} from '../en/cash';
import type {Translation} from '../translation';

export const cash: Translation<typeof source> = {
  title: 'Cerrar caja',
  account: 'Cuenta',
  count: 'Recuento',
  byPieces: 'Contar billetes y monedas',
  other: 'Otros',
  otherHint: 'El importe de cheques, bolsas de monedas u otros billetes.',
  exact: 'No falta ni sobra nada',
  short: 'Faltan {{amount}}',
  over: 'Sobran {{amount}}',
  confirm:
    'Si falta registrar una venta o un gasto, hazlo antes. Si no, se anotará como diferencia de caja.',
  closeAnyway: 'Anotar la diferencia',
  countAgain: 'Volver a contar',
  banking: 'Depósito',
  banked: 'Importe a depositar',
  leave: 'Dejar {{amount}}',
  all: 'Depositar todo',
  into: 'En la cuenta',
  moreThanCounted: 'Es más de lo contado.',
  person: 'Responsable',
  lastCount: 'Último arqueo',
  lastKnown: 'En la última conexión',
  offline:
    'Sin conexión. Cuenta ahora y la diferencia se calculará al enviarlo.',
  unposted_one:
    '{{count}} borrador espera su envío. Su importe aún no está en estas cifras.',
  unposted_other:
    '{{count}} borradores esperan su envío. Sus importes aún no están en estas cifras.',
  kept: 'Guardado en este dispositivo. Envíalo cuando haya conexión: vale desde que cerraste y nunca se duplica.',
  send: 'Enviar',
  waits: 'El cierre de caja no se ha enviado',
  discardTitle: '¿Descartar este cierre?',
  discardMessage: 'Lo contado y depositado no constará en los libros.',
  correct: 'Corregir',
  correcting:
    'Este arqueo sustituye al anulado. Indica lo que había entonces, antes de depositar nada.',
  postCorrection: 'Registrar la corrección',
  noAccount: 'No tienes ninguna cuenta que contar',
  askForAccount: 'El propietario puede asignarte una en Personal.',
};

import type {waiting as source} from '../en/waiting';
import type {Translation} from '../translation';

export const waiting: Translation<typeof source> = {
  bar: {
    waits_one: '{{count}} documento por registrar',
    waits_other: '{{count}} documentos por registrar',
    post: 'Registrar ya',
    posting: 'Registrando {{at}} de {{all}}…',
    troubled_one: '{{count}} documento no se pudo registrar',
    troubled_other: '{{count}} documentos no se pudieron registrar',
    see: 'Ver por qué',
  },
  byItself: 'Registrar al volver la señal',
  byItselfNote:
    'Los documentos en espera se envían solos, en el orden en que ocurrieron.',
  postAsPaid: 'Registrar cobrada · {{account}}',
  slip: 'Tique {{reference}}',
  slipLabel: 'Tique',
  slipOut:
    'Espera a registrarse como el tique {{reference}}, que puede tener el cliente.',
  change: {
    action: 'Cambiar',
    title: '¿Cambiar el tique {{reference}}?',
    message:
      'El cliente puede tener este tique, así que dale el nuevo. El propietario verá que se cambió. Al terminar, vuelve a tocar Registrar.',
  },
  deleteTitle: '¿Eliminar el tique {{reference}}?',
  deleteMessage:
    'El cliente puede tener este tique. No se anotarán ni su mercancía ni su dinero, y el propietario verá que se eliminó.',
  short: {
    title: 'No constan existencias suficientes',
    message:
      '{{why}} No se podrá registrar hasta que se anoten esas existencias, así que compruébalo antes de entregar la mercancía.',
  },
  doubt: 'Puede que no se acepte. {{why}}',
  card: 'Con lo que espera en este dispositivo, la tarjeta tendrá {{amount}}.',
};

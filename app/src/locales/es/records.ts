import type {records as source} from '../en/records';
import type {Translation} from '../translation';

export const records: Translation<typeof source> = {
  deactivate: {
    title: '¿Desactivar {{name}}?',
    about:
      'No se ofrecerá en operaciones nuevas. Su historial se conserva y se puede reactivar.',
    product:
      'Aún hay {{qty}} en existencias. Se puede contar, trasladar o devolver, pero no vender.',
    partner: '{{debts}}. Ese saldo aún se podrá liquidar.',
    partnerNotYours:
      'Solo el propietario o contabilidad pueden desactivar un contacto con saldo.',
    warehouse_one:
      'Aún guarda {{count}} producto, que se puede contar o trasladar.',
    warehouse_other:
      'Aún guarda {{count}} productos, que se pueden contar o trasladar.',
    account:
      'Su saldo es de {{amount}}, y aún se puede dejar a cero con un traspaso.',
    card: 'La tarjeta tiene un saldo de {{amount}} y {{points}} puntos.',
    handsOver: 'Los documentos nuevos empezarán con {{name}}.',
    leavesNoDefault:
      'Quedarán sin predeterminar hasta que lo cambies en Configuración de documentos: {{types}}.',
  },
  isDeactivated: '{{name}} está desactivado.',
  namesake: {
    title: '{{name}} ya existe',
    active:
      'Dos con el mismo nombre se confunden con facilidad, y sus cifras se llevan por separado.',
    inactive:
      'Se desactivó. Si lo reactivas, su historial seguirá en un solo lugar.',
    keepBoth: 'Conservar ambos',
  },
  currency: {
    search: 'Nombre o código',
    noMatch: 'No se encontró ninguna moneda',
    noMatchHint: 'Prueba con su código de tres letras, como EUR o MXN.',
    hint: 'Queda fija al registrar el primer documento.',
    unknown:
      '{{code}} no es una moneda vigente. Elige aquella en la que llevas los libros. Ningún importe cambiará.',
  },
};

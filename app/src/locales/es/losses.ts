import {lossWords} from '@stockslip/core/losses/words';
import type {losses as source} from '../en/losses';
import type {Translation} from '../translation';

export const losses: Translation<typeof source> = {
  ...lossWords.es,
  writeOff: 'Dar de baja',
  chooseReason: 'Elige por qué se da de baja esta mercancía.',
  soldOn: 'Vendido el {{date}}',
  card: {
    open: 'Ficha completa',
    latest: 'Lo más reciente primero',
    allDates: 'Todas las fechas',
    allWarehouses: 'Todos los almacenes',
    heldNow: 'Existencias actuales',
    heldOn: 'Existencias al cierre del {{date}}',
    left: 'Saldo {{qty}}',
    from: 'Desde {{name}}',
    to: 'A {{name}}',
    nothing: 'No hay movimientos',
    nothingHint: 'Elige otras fechas u otro almacén.',
  },
  damaged: {
    chip: 'Marcar dañado',
    marked: 'Dañado: {{lines}} de {{all}}',
    title: 'Mercancía dañada',
    about:
      'Al cliente se le abona como siempre. Lo dañado se da de baja y no vuelve a las existencias.',
    all: 'Todo está dañado',
    howMany: 'Cantidad dañada',
    upTo: 'Escribe más de 0 y no más de {{qty}}.',
    note: 'Dañado, dado de baja',
  },
};

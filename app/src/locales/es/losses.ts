import {lossWords} from '@stockslip/core/losses/words';
import type {losses as source} from '../en/losses';
import type {Translation} from '../translation';

export const losses: Translation<typeof source> = {
  ...lossWords.es,
  writeOff: 'Dar de baja',
  chooseReason: 'Elige por qué se da de baja esta mercancía.',
  soldOn: 'Vendido el {{date}}',
  card: {
    allDates: 'Todas las fechas',
    heldNow: 'Existencias actuales',
    unitsNow: '{{unit}} ahora',
    left: 'Saldo {{qty}}',
    from: 'Desde {{name}}',
    to: 'A {{name}}',
    nothing: 'No hay movimientos',
    nothingHint: 'Elige otras fechas u otro almacén.',
  },
  damaged: {
    chip: 'Marcar dañado',
    title: 'Mercancía dañada',
    about:
      'Al cliente se le abona como siempre. Lo dañado se da de baja y no vuelve a las existencias.',
    all: 'Todo está dañado',
    howMany: 'Cantidad dañada',
    upTo: 'Escribe más de 0 y no más de {{qty}}.',
    note: 'Dañado, dado de baja',
  },
};

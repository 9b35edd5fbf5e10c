import {journalWords} from '@stockslip/core/journal/words';
import type {journal as source} from '../en/journal';
import type {Translation} from '../translation';

export const journal: Translation<typeof source> = {
  title: journalWords.es.title,
  about: 'Debe y haber, para el programa contable',
  forAccountant: 'Para la contabilidad',
  exportNote: 'Documentos y libro diario',
  allDates: 'Todas las fechas',
  accounts: 'Cuentas del diario',
  accountsNote: 'Cómo se llama cada cuenta',
  accountsHint:
    'Pon a cada cuenta el nombre o el código que use tu asesoría. Solo cambia el libro diario.',
  ownerNames:
    'El libro diario usa estos nombres. El propietario puede cambiarlos.',
  kinds: {
    books: 'Los libros',
    money: 'Caja y bancos',
    income: 'Otros ingresos',
    expense: 'Gastos',
  },
  name: 'Nombre en el diario',
  nameHint: 'Déjalo vacío para usar «{{name}}».',
};

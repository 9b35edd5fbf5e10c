import type {home as source} from '../en/home';
import type {Translation} from '../translation';

export const home: Translation<typeof source> = {
  goods: 'Mercancía',
  money: 'Dinero',
  drafts_one: '{{count}} borrador',
  drafts_other: '{{count}} borradores',
  toPost: '{{waiting}} en espera',
  onThisPhone: 'sin registrar',
  warnings_one: '{{count}} aviso',
  warnings_other: '{{count}} avisos',
  stockAndDebts: 'stock, deudas',
  kinds: {
    overdue_one: '{{count}} vencido',
    overdue_other: '{{count}} vencidos',
    low_stock_one: '{{count}} bajo mínimo',
    low_stock_other: '{{count}} bajo mínimo',
    over_stock_one: '{{count}} con exceso',
    over_stock_other: '{{count}} con exceso',
  },
  shortcuts: 'Atajos',
  newProduct: 'Nuevo producto',
  newPartner: 'Nuevo contacto',
  newMember: 'Nueva tarjeta de socio',
  receiveDraft: 'Recibir un borrador',
  steps: {
    title: 'Primeros pasos',
    progress: '{{taken}} de {{all}}',
    hide: 'Ocultar los primeros pasos',
    products: 'Añade o importa tus productos',
    partners: 'Añade clientes y proveedores',
    purchase: 'Da entrada a tu mercancía',
    sale: 'Vende e imprime tu primer tique',
  },
};

import type {partners as source} from '../en/partners';
import type {Translation} from '../translation';

export const partners: Translation<typeof source> = {
  one: 'Contacto',
  edit: 'Editar contacto',
  new: {
    customer: 'Nuevo cliente',
    supplier: 'Nuevo proveedor',
    both: 'Nuevo contacto',
  },
  create: {
    customer: 'Crear un cliente',
    supplier: 'Crear un proveedor',
    both: 'Crear un contacto',
  },
  choose: {
    customer: 'Elige un cliente',
    supplier: 'Elige un proveedor',
    both: 'Elige un contacto',
  },
  search: 'Nombre o teléfono',
  none: 'Aún no hay contactos',
  noneHint:
    'Añade tus clientes y proveedores o trae tu lista desde una hoja de cálculo.',
  customers: 'Clientes',
  suppliers: 'Proveedores',
  kind: 'Tipo',
  kinds: {
    customer: 'Cliente',
    supplier: 'Proveedor',
    both: 'Cliente y proveedor',
  },
  kindChoice: {
    customer: 'Cliente',
    supplier: 'Proveedor',
    both: 'Ambos',
  },
  details: 'Detalles',
  phone: 'Teléfono',
  call: 'Llamar',
  contact: 'Persona de contacto',
  addEmail: 'Añadir un correo',
  email: 'Correo electrónico',
  address: 'Dirección',
  terms: 'Condiciones de crédito',
  creditDays: 'Días de crédito',
  creditDaysHint:
    'Una factura vence pasados estos días. En blanco, no vence. Las que ya tienen vencimiento lo conservan.',
  creditLimit: 'Límite de crédito',
  creditLimitHint: 'Lo máximo que puede deberte. En blanco, no hay límite.',
  creditLeft: 'Crédito disponible',
  termsOf_one: 'a {{count}} día',
  termsOf_other: 'a {{count}} días',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  openings: 'Saldos iniciales',
  openingsHint:
    'Lo que se debía antes de tu primer documento aquí. En negativo, es un anticipo.',
  openingReceivable: 'Te debía',
  openingDate: 'Deuda desde',
  openingPayable: 'Le debías',
  settled: 'Sin deuda',
  overdue: 'Hay {{amount}} vencidos.',
  inBrief: {
    receivable: {
      owed: 'Debe {{amount}}',
      credit: '{{amount}} a su favor',
    },
    payable: {
      owed: 'Le debes {{amount}}',
      credit: '{{amount}} a tu favor',
    },
  },
  balance: {
    receivable: {
      label: 'Por cobrar',
      creditLabel: 'A su favor',
      owed: 'Te debe',
      credit: 'Ha pagado de más',
    },
    payable: {
      label: 'Por pagar',
      creditLabel: 'A tu favor',
      owed: 'Le debes',
      credit: 'Has pagado de más',
    },
  },
  statement: 'Extracto',
  statementHint: 'Cada cargo y pago, con su saldo',
  expenses: 'Gastos de este año',
  noExpenses: 'Este año no hay gastos con este contacto.',
  fullReport: 'Informe',
  history: 'Historial',
  noHistory: 'Aquí aparecerán tus documentos con este contacto.',
};

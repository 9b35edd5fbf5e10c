import type {warnings as source} from '../en/warnings';
import type {Translation} from '../translation';

export const warnings: Translation<typeof source> = {
  kinds: {
    low_stock: 'Pocas existencias',
    over_stock: 'Exceso',
    expiring: 'Por caducar',
    cost_rise: 'Subió el coste',
    below_cost: 'Vendido bajo coste',
    overdue: 'Vencido',
  },
  minimum: 'Mínimo {{limit}}',
  maximum: 'Máximo {{limit}}',
  unpaid_one: '{{amount}} fuera del plazo de {{count}} día',
  unpaid_other: '{{amount}} fuera del plazo de {{count}} días',
  none: 'No hay avisos',
  noneHint:
    'Te avisamos cuando un producto pasa de su mínimo o máximo y cuando un cliente supera sus días de crédito.',
  reorder: 'Reponer lo que falta',
  reordered_one: '{{count}} borrador de compra listo.',
  reordered_other: '{{count}} borradores de compra listos.',
  alreadyDrafted: 'Todo lo que falta ya está en un borrador de compra.',
  notSaved:
    'No se pudieron guardar los borradores en este dispositivo. Libera espacio antes de cerrar la aplicación.',
};

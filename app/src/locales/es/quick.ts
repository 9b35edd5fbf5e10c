import type {quick as source} from '../en/quick';
import type {Translation} from '../translation';

export const quick: Translation<typeof source> = {
  title: 'Añadir productos',
  browse: 'Ver productos',
  search: 'Buscar entre todos',
  add: 'Añadir {{name}}',
  change: 'Cambiar la cantidad de {{name}}',
  addUnit: 'Añadir una línea en otra unidad: {{unit}}',
  hint: 'Elige un producto y escribe la cantidad.',
  notAQuantity: 'Escribe una cantidad, como 12.',
  noProducts: 'Todavía no hay productos.',
  noneInGroup: 'Este grupo no tiene productos. Elige otro o busca.',
  usual: {
    title: 'Lo de siempre',
    pick: 'Elegir',
    addAll: 'Añadir todo',
    added_one: '{{count}} línea añadida',
    added_other: '{{count}} líneas añadidas',
    allOn: 'Lo de siempre ya está todo añadido.',
  },
};

import type {groups as source} from '../en/groups';
import type {Translation} from '../translation';

export const groups: Translation<typeof source> = {
  title: 'Familias de productos',
  one: 'Familia',
  search: 'Buscar familias',
  noGroup: 'Sin familia',
  parent: 'Dentro de',
  supplier: 'Proveedor habitual',
  shelf: 'Estante',
  saleUnit: 'Se suele vender por',
  purchaseUnit: 'Se suele comprar por',
  noParent: 'Ninguna otra familia',
  settingsNote: 'Busca, cuenta y analiza por tipo de producto',
  placing: 'Clasificación',
  addPlacing: 'Añadir proveedor o estante',
  shelfExample: 'p. ej., A3',
  onShelf: 'Estante {{shelf}}',
  noneHeld: 'Los libros no muestran existencias de {{group}} en {{name}}.',
};

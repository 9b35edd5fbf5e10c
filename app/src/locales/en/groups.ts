export const groups = {
  title: 'Product groups',
  one: 'Group',
  search: 'Search groups',
  noGroup: 'No group',
  parent: 'Part of',
  supplier: 'Usual supplier',
  shelf: 'Shelf',
  saleUnit: 'Usually sold by',
  purchaseUnit: 'Usually bought by',
};

import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';

const PLACES: [
  code: string,
  shelf: string,
  group: string,
  subGroup?: string,
][] = [
  ['T101', 'B1', 'Catering supplies', 'Cups and napkins'],
  ['T102', 'B2', 'Catering supplies', 'Cups and napkins'],
  ['T103', 'B10', 'Catering supplies', 'Kitchen'],
  ['T104', 'B11', 'Catering supplies', 'Kitchen'],
  ['T105', 'A1', 'Drinks', 'Soft drinks'],
  ['T106', 'C1', 'Food', 'Snacks'],
  ['T107', 'Yard', 'Fuel'],
  ['T108', 'C4', 'Food', 'Baking'],
  ['T109', 'A3', 'Drinks', 'Tea and coffee'],
  ['T110', 'A4', 'Drinks', 'Tea and coffee'],
];

const BOUGHT_BY_THE_BOX = {
  packs: [{unit: 'box', factor: '4'}],
  purchaseUnit: 'box',
};

/** Gives the wholesaler's goods their groups, shelves and usual supplier, where they have no group yet. */
export async function groupThamesGoods(api: ApiClient) {
  const {products, partners} = await readCatalogue(api);
  const {items: groups} = await api.listProductGroups();
  const supplierId = named(partners, 'Midland Catering Depot')?.id;

  async function idOf(name: string, parentId?: string) {
    if (!named(groups, name))
      groups.push(await api.createProductGroup({body: {name, parentId}}));
    return named(groups, name)!.id;
  }

  for (const [code, shelf, group, subGroup] of PLACES) {
    const product = products.find(each => each.code === code);
    if (!product || product.groupId) continue;
    const parentId = await idOf(group);
    const groupId = subGroup ? await idOf(subGroup, parentId) : parentId;
    await api.updateProduct({
      params: {id: product.id},
      body: {
        groupId,
        shelf,
        supplierId,
        ...(code === 'T104' && BOUGHT_BY_THE_BOX),
      },
    });
  }
}

import {fold} from '../text/search';

/** Numbers count by their value, so A2 comes before A10. */
const shelfKey = (shelf: string) =>
  (fold(shelf).match(/\d+|[^\d\s\-_./]+/g) ?? [])
    .map(part => (/^\d/.test(part) ? part.padStart(12, '0') : part))
    .join(' ');

/** As one walks the shelves, and last whatever has none. Those on one shelf keep their order. */
export function inShelfOrder<Item>(
  items: readonly Item[],
  shelfOf: (item: Item) => string | null,
) {
  const shelved = items
    .flatMap((item, at) => {
      const shelf = shelfOf(item);
      return shelf ? {item, at, key: shelfKey(shelf)} : [];
    })
    .sort((a, b) => (a.key === b.key ? a.at - b.at : a.key < b.key ? -1 : 1));
  return [
    ...shelved.map(({item}) => item),
    ...items.filter(item => !shelfOf(item)),
  ];
}

import {indexBy} from '../collections/groups';
import {priceListName, type PriceList} from '../prices/priceLists';
import type {Partner} from '../records/schemas';
import {LANGUAGES} from '../text/languages';
import {phoneKey} from './cells';
import {wordsKey} from './wordsKey';

/** Those that pass the test, or all if none does. */
function preferring<Item>(items: Item[], test: (item: Item) => boolean) {
  const better = items.filter(test);
  return better.length > 0 ? better : items;
}

/** Gives the function that finds the lists of a name. Retail and Wholesale have one in each language. */
export function listMatcher(lists: readonly PriceList[]) {
  const called = indexBy(
    lists.flatMap(list =>
      [
        ...new Set(LANGUAGES.map(language => priceListName(list, language))),
      ].map(name => ({list, name})),
    ),
    ({name}) => wordsKey(name),
  );
  return (name: string) => called(wordsKey(name)).map(({list}) => list);
}

/** Of namesakes, the ones in use. */
export const inUse = <Item extends {active: boolean}>(namesakes: Item[]) =>
  preferring(namesakes, ({active}) => active);

export type NamedPartner = Pick<
  Partner,
  'id' | 'name' | 'kind' | 'active' | 'phone' | 'priceListId'
>;

/** Gives the function that finds the customers of a name, whom a phone may tell apart. */
export function customerMatcher(partners: readonly NamedPartner[]) {
  const called = indexBy(partners, ({name}) => wordsKey(name));
  return (name: string, phone?: string) =>
    preferring(
      called(wordsKey(name)).filter(({kind}) => kind !== 'supplier'),
      partner => phoneKey(partner.phone ?? '') === phoneKey(phone ?? ''),
    );
}

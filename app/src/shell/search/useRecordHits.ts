import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {partnerIcons} from '../../parts/partners/partnerIcons';
import {usePartnerText} from '../../parts/partners/usePartnerText';
import {joinNotes} from '../../parts/records/joinNotes';
import type {Catalogue} from '../../sync/catalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import type {CatalogueTable} from '../../sync/writes';
import {HITS_OF_A_KIND as limit, type Hit} from './HitRow';
import {usePush} from './usePush';

const TABLES: CatalogueTable[] = ['products', 'partners'];

/** Active records, and after them deactivated ones. */
async function activeFirst<Item>(search: (active: boolean) => Promise<Item[]>) {
  const found = await search(true);
  return found.length < limit
    ? [...found, ...(await search(false))].slice(0, limit)
    : found;
}

/** The product whose very code was typed or scanned comes first. */
async function findRecords(catalogue: Catalogue, q: string) {
  if (!q) return {};
  const [coded, named, partners] = await Promise.all([
    catalogue.findByCode(q),
    activeFirst(active => catalogue.searchProducts({q, active}, {limit})),
    activeFirst(active => catalogue.searchPartners({q, active}, {limit})),
  ]);
  const others = named.filter(({id}) => id !== coded?.product.id);
  return {products: coded ? [coded.product, ...others] : others, partners};
}

/** Products and partners, from the local copy. */
export function useRecordHits(q: string) {
  const {t} = useTranslation();
  const push = usePush();
  const partnerText = usePartnerText();
  const read = useCallback(
    (catalogue: Catalogue) => findRecords(catalogue, q),
    [q],
  );
  const {data, stale} = useLiveRead(TABLES, read);
  const {products = [], partners = []} = data ?? {};

  const hits = [
    ...products.map(({id, name, code, spec, active}): Hit => ({
      key: id,
      icon: 'pricetag-outline',
      title: name,
      note: joinNotes(
        t('products.one'),
        code,
        spec,
        !active && t('common.inactive'),
      ),
      open: () => push('ProductDetail', {id}),
    })),
    ...partners.map((partner): Hit => ({
      key: partner.id,
      icon: partnerIcons[partner.kind],
      title: partner.name,
      note: joinNotes(
        t('partners.one'),
        partnerText.debts(partner),
        !partner.active && t('common.inactive'),
      ),
      open: () => push('PartnerDetail', {id: partner.id}),
    })),
  ];
  return {hits, pending: stale};
}

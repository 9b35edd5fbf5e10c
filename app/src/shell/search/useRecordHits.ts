import {skipToken} from '@reduxjs/toolkit/query';
import {hasTotal} from '@stockslip/core/slips/totals';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounced} from '../../hooks/useDebounced';
import {useFormat} from '../../hooks/useFormat';
import {documentLooks} from '../../parts/documents/documentLooks';
import {partnerIcons} from '../../parts/partners/partnerIcons';
import {usePartnerText} from '../../parts/partners/usePartnerText';
import {joinNotes} from '../../parts/records/joinNotes';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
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

/** Documents, which only the server can search. */
export function useDocumentHits(query: string) {
  const {t} = useTranslation();
  const format = useFormat();
  const push = usePush();
  const q = useDebounced(query, 150);
  const {currentData, error} = useListDocumentsInfiniteQuery(
    q ? {query: {q, limit}} : skipToken,
  );
  const settled = q === query;
  const documents = (settled && currentData?.pages[0]?.items) || [];

  const hits = documents.map((document): Hit => ({
    key: document.id,
    icon: documentLooks[document.type].icon,
    title: `${t(`common.documentTiles.${document.type}`)} ${document.number}`,
    note: joinNotes(
      format.date(document.date),
      document.partnerName,
      document.status === 'voided' && t('documents.statuses.voided'),
    ),
    figure: hasTotal(document) ? format.amount(document.total) : undefined,
    open: () => push('DocumentDetail', {id: document.id}),
  }));
  return {
    hits,
    pending: query !== '' && (!settled || !(currentData || error)),
    failed: query !== '' && Boolean(error),
  };
}

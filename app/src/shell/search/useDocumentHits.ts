import {skipToken} from '@reduxjs/toolkit/query';
import {hasTotal} from '@stockslip/core/slips/totals';
import {useTranslation} from 'react-i18next';
import {useDebounced} from '../../hooks/useDebounced';
import {useFormat} from '../../hooks/useFormat';
import {documentLooks} from '../../parts/documents/documentLooks';
import {joinNotes} from '../../parts/records/joinNotes';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {HITS_OF_A_KIND as limit, type Hit} from './HitRow';
import {usePush} from './usePush';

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

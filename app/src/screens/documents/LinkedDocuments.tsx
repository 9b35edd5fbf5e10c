import {skipToken} from '@reduxjs/toolkit/query';
import {MOST_PER_PAGE} from '@stockslip/core/api/paging';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {returnTypeOf} from '@stockslip/core/drafts/derived';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/cards/Section';
import {DocumentRow} from '../../parts/documents/DocumentRow';
import {
  useGetDocumentQuery,
  useListDocumentsInfiniteQuery,
} from '../../services/documentsApi';

/** A sale's or purchase's returns, or the document that a return gives back. */
export function LinkedDocuments({
  document: {id, type, sourceId},
}: {
  document: DocumentSummary;
}) {
  const {t} = useTranslation();
  const {currentData: source} = useGetDocumentQuery(
    sourceId ? {params: {id: sourceId}} : skipToken,
  );
  const {currentData: returns} = useListDocumentsInfiniteQuery(
    returnTypeOf(type)
      ? {query: {sourceId: id, limit: MOST_PER_PAGE}}
      : skipToken,
  );

  const linked = source ? [source] : returns?.pages.flatMap(page => page.items);
  if (!linked?.length) return null;
  return (
    <Section title={t(source ? 'documents.returnOf' : 'documents.returns')}>
      {linked.map(document => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </Section>
  );
}

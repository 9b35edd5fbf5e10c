import {skipToken} from '@reduxjs/toolkit/query';
import type {DocumentType} from '@stockslip/core/documents/types';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useListCostRisesQuery} from '../../services/bulkApi';

/** Tells those who see profit that a purchase has squeezed some prices. */
export function CostRiseNotice({
  document: {id: documentId, type},
}: {
  document: {id: string; type: DocumentType};
}) {
  const {t} = useTranslation();
  const counted = useCount();
  const {navigate} = useAppNavigation();
  const asks = usePermissions().can('seeProfit') && type === 'purchase';
  const {currentData} = useListCostRisesQuery(
    asks ? {query: {documentId}} : skipToken,
  );
  if (!currentData?.total) return null;
  return (
    <Notice
      tone="caution"
      message={t('margins.raised', counted(currentData.total))}
      action={{
        label: t('margins.review'),
        onPress: () => navigate('CostRises', {documentId}),
      }}
    />
  );
}

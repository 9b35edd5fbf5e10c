import {skipToken} from '@reduxjs/toolkit/query';
import type {DocumentNumber} from '@stockslip/core/api/handover';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {useListDocumentNumbersQuery} from '../../services/documentsApi';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {dropPosted, selectSharedIds} from './postedElsewhere';

/** Clears away the drafts that have been posted from another phone, as the server tells of them. */
export function usePostedElsewhere() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const ids = useAppSelector(selectSharedIds);
  const {currentData: posted} = useListDocumentNumbersQuery(
    ids ? {query: {ids}} : skipToken,
  );

  const drop = useEffectEvent(async (document: DocumentNumber) => {
    const dropped = await dispatch(dropPosted(document));
    // It is no news that a draft which was handed over has been posted.
    if (dropped && !dropped.handedOver)
      toast({
        message: t('handover.postedElsewhere', document),
        tone: 'caution',
      });
  });
  useEffect(() => {
    for (const document of posted?.items ?? []) void drop(document);
  }, [posted]);
}

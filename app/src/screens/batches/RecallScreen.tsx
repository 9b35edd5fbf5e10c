import {skipToken} from '@reduxjs/toolkit/query';
import type {RecallQuery} from '@stockslip/core/api/batches';
import {batchInCode} from '@stockslip/core/batches/gs1';
import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {NOT_IN_NAMES} from '@stockslip/core/reports/sheet';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/choices/Chip';
import {ChipRow} from '../../components/choices/ChipRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useDebounced} from '../../hooks/useDebounced';
import type {ScreenProps} from '../../navigation/types';
import {useExpiryEntry} from '../../parts/batches/useExpiryEntry';
import {useSheetActions} from '../../parts/reports/useSheetActions';
import {ACCEPTED, type ScanReply} from '../../parts/scanning/scanReply';
import {ScanSearchField} from '../../parts/scanning/ScanSearchField';
import {request} from '../../services/api';
import {useGetRecallQuery} from '../../services/batchesApi';
import {useAppDispatch} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {useProduct} from '../../sync/useRecords';
import {RecallItem} from './RecallItem';
import {recallRows, type RecallRow} from './recallRows';

const NO_ROWS: RecallRow[] = [];

/** What is typed is a lot, and failing that a date, since many lots look like dates. */
function useRecall(sought: string, day?: string, productId?: string) {
  const asLot = sought !== '' && sought.length <= TEXT_LIMITS.code;
  const ofLot: RecallQuery = {productId, lot: sought};
  const ofDay: RecallQuery = {productId, expiresOn: day};
  const byLot = useGetRecallQuery(asLot ? {query: ofLot} : skipToken);
  const isDay = day !== undefined && byLot.currentData?.items.length === 0;
  const byDay = useGetRecallQuery(isDay ? {query: ofDay} : skipToken);
  const {currentData, error, refetch} = isDay ? byDay : byLot;
  return {
    query: isDay ? ofDay : ofLot,
    batches: asLot ? currentData?.items : [],
    error,
    refetch: asLot ? refetch : undefined,
  };
}

export function RecallScreen({route, navigation}: ScreenProps<'Recall'>) {
  const {lot, expiresOn, productId} = route.params ?? {};
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const entry = useExpiryEntry();
  const product = useProduct(productId).data;
  const [text, setText] = useState(lot ?? entry.asTyped(expiresOn));
  const sought = useDebounced(text.trim());
  const day =
    sought === entry.asTyped(expiresOn) ? expiresOn : entry.read(sought);
  const {query, batches, error, refetch} = useRecall(sought, day, productId);

  // So that the address leads back to what is shown.
  useEffect(
    () => navigation.setParams({lot: sought || undefined}),
    [navigation, sought],
  );

  const exports = useSheetActions(
    options =>
      dispatch(request('exportRecall', {query: {...query, ...options}})),
    ({format}) =>
      `${t('batches.lotNamed', {lot: sought}).replace(NOT_IN_NAMES, '-')}.${format}`,
  );

  async function scan(code: string): Promise<ScanReply> {
    const batch = batchInCode(code, entry.today);
    const found = await catalogue.findByCode(code);
    if (found && !batch)
      return {outcome: 'refused', message: t('batches.entry.notInCode')};
    // Any other code is taken for a lot's own label.
    setText(batch ? (batch.lot ?? entry.asTyped(batch.expiresOn)) : code);
    if (batch) navigation.setParams({productId: found?.product.id});
    return ACCEPTED;
  }

  return (
    <Screen
      title={t('batches.recall.title')}
      scroll={false}
      menu={batches?.length ? exports : undefined}
    >
      <PagedList
        items={batches && (batches.length > 0 ? recallRows(batches) : NO_ROWS)}
        error={error}
        onRefresh={refetch}
        keyOf={row => row.key}
        getItemType={row => row.kind}
        renderItem={row => <RecallItem row={row} />}
        toolbar={
          <>
            <ScanSearchField
              value={text}
              onChangeText={setText}
              placeholder={t('batches.recall.search')}
              onScan={scan}
            />
            {product && (
              <ChipRow>
                <Chip
                  selected
                  label={product.name}
                  accessibleName={t('batches.recall.everyProduct')}
                  trailingIcon="close"
                  onPress={() => navigation.setParams({productId: undefined})}
                />
              </ChipRow>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="git-network-outline"
            title={t(`batches.recall.${sought ? 'none' : 'prompt'}`)}
            message={t(`batches.recall.${sought ? 'noneHint' : 'promptHint'}`, {
              sought,
            })}
          />
        }
      />
    </Screen>
  );
}

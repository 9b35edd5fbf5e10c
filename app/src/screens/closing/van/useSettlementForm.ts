import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ClosingInput} from '@stockslip/core/cash/closing';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {mayPost} from '@stockslip/core/roles/ownPlaces';
import {vanSettlementInput} from '@stockslip/core/vans/input';
import type {VanSettlement} from '@stockslip/core/vans/settlement';
import {
  asExpected,
  differenceOf,
  staysOf,
  withFound,
  type Found,
} from '@stockslip/core/vans/sheet';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {z} from 'zod';
import {useConfirm} from '../../../components/feedback/useConfirm';
import {useAppForm} from '../../../components/form/useAppForm';
import {closeDay} from '../../../features/closings/sending';
import {useEntryConfig} from '../../../features/entryConfig/useEntryConfig';
import {useTally} from '../../../features/vanTallies/useTally';
import {someNames} from '../../../hooks/someNames';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {useVans, type Van} from '../../../parts/vans/useVans';
import {useAppDispatch} from '../../../store/hooks';
import {useLists} from '../../../sync/useLists';
import {nameIn} from '../nameIn';
import {shouldHold, useBooks} from '../useBooks';
import {closingSchema, usualTarget} from '../useClosingForm';
import {useUnpostedText} from './useUnpostedText';
import {useVanGoods} from './useVanGoods';

export interface SettlementProps {
  van: Van;
  /** The settlement that this one takes the place of. */
  corrected?: VanSettlement;
  onSending: (id?: string) => void;
  onSettled: (id: string) => void;
}

/** A product keeps its identity until its own count changes, so that a tick redraws one card. */
const asFound = weakMapMemoize(withFound);

const foundIn = (settlement?: VanSettlement): Record<string, Found> =>
  Object.fromEntries(
    (settlement?.products ?? []).flatMap(product => {
      const {productId, counted} = product;
      const stays = settlement?.transfer ? staysOf(product)! : undefined;
      return counted ? [[productId, {counted, stays}]] : [];
    }),
  );

export function useSettlementForm({
  van,
  corrected,
  onSending,
  onSettled,
}: SettlementProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const me = useSession().staff;
  const {accounts, warehouses} = useLists();
  const {storeId} = useVans();
  const unposted = useUnpostedText();
  const tillId = useEntryConfig('sale').defaultAccountId;
  const [id] = useState(() => newId());
  const warehouseId = van.warehouse.id;

  const stores = warehouses.filter(
    each => each.active && each.id !== warehouseId,
  );
  const usualStore = stores.find(each => each.id === storeId) ?? stores[0];
  const [toWarehouseId, setStore] = useState(
    (corrected ? corrected.transfer?.warehouseId : usualStore?.id) ?? null,
  );
  const unloads = toWarehouseId !== null;

  const tally = useTally(corrected?.id ?? warehouseId);
  const found = useMemo(
    () => ({...foundIn(corrected), ...tally.found}),
    [corrected, tally.found],
  );
  const goods = useVanGoods(warehouseId, Object.keys(found), corrected);
  const products = useMemo(
    () =>
      goods.products?.map(one => asFound(one, found[one.productId], unloads)),
    [goods.products, found, unloads],
  );

  const account = accounts.find(
    each =>
      each.id === van.accountId &&
      mayPost(me, {type: 'cash_count', accountId: each.id}),
  );
  const books = {
    ...useBooks(account?.id, corrected?.cash?.id),
    onDevice: goods.byDevice ? account?.balance : undefined,
  };
  const targets = accounts.filter(
    each => each.active && each.id !== account?.id,
  );
  const handedIn = corrected?.cash?.banked;
  // A driver hands the takings in at the shop's till.
  const target = targets.find(each =>
    handedIn ? each.name === handedIn.accountName : each.id === tillId,
  );

  const uncounted = products?.filter(({counted}) => !counted) ?? [];
  const completed = () =>
    (products ?? []).map(one =>
      one.counted ? one : withFound(one, asExpected(one), unloads),
    );

  /** Only the owner can take a settlement back, so all that is odd about it is said first. */
  function approve({counted}: ClosingInput) {
    const differing = completed().filter(differenceOf);
    const cashOff = account
      ? dec(counted).minus(shouldHold(books) ?? counted)
      : dec('0');
    const remarks = [
      unposted,
      uncounted.length > 0 &&
        t('settleVan.restAsExpected', {count: uncounted.length}),
      differing.length > 0 &&
        t('settleVan.differs', {
          names: someNames(differing.map(({name}) => name)),
        }),
      !isZero(cashOff) &&
        t(cashOff.s < 0 ? 'settleVan.cashShort' : 'settleVan.cashOver', {
          amount: format.money(cashOff.abs()),
        }),
    ].filter(Boolean);
    return remarks.length === 0
      ? Promise.resolve(true)
      : confirm({
          title: t('settleVan.confirm', {van: van.warehouse.name}),
          message: remarks.join('\n'),
          confirmLabel: t('settleVan.settle'),
          cancelLabel: t('cash.countAgain'),
        });
  }

  async function send({note, ...cash}: ClosingInput) {
    const counted = completed();
    const input = vanSettlementInput.parse({
      id,
      warehouseId,
      toWarehouseId,
      note,
      salespersonId: van.driverId,
      replacesId: corrected?.id,
      countingSeconds: tally.seconds(),
      lines: counted.map(({productId, counted: countedQty, back: backQty}) => ({
        productId,
        countedQty,
        backQty,
      })),
      cash: account && cash,
    });
    onSending(id);
    try {
      const count = await dispatch(
        closeDay({
          input,
          van: {
            name: van.warehouse.name,
            storeName: nameIn(stores, toWarehouseId),
            products: counted,
          },
          accountName: account?.name ?? '',
          toAccountName: nameIn(targets, cash.toAccountId),
          salespersonName: van.driverName,
        }),
      );
      tally.clear();
      if (count) onSettled(count.id);
    } finally {
      onSending();
    }
  }

  const withCash = closingSchema(t('cash.moreThanCounted'));
  const form = useAppForm({
    // With no account to count, only the note is asked for.
    schema: account ? withCash : (z.any() as unknown as typeof withCash),
    defaultValues: {
      id,
      accountId: account?.id,
      counted: corrected?.cash?.counted ?? '',
      pieces: corrected?.cash?.pieces ?? [],
      banked: handedIn?.amount ?? null,
      toAccountId: target?.id ?? usualTarget(targets),
      note: corrected?.note ?? '',
    },
    approve,
    onSubmit: send,
  });

  return {
    form,
    goods: {...goods, products, uncounted, found, tally, unloads},
    store: {stores, toWarehouseId, setStore},
    cash: account && {account, books, targets},
  };
}

export type CountedGoods = ReturnType<typeof useSettlementForm>['goods'];

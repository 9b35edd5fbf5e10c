import {
  batchKey,
  isExpired,
  type HeldBatch,
} from '@stockslip/core/batches/batch';
import {groupBy} from '@stockslip/core/collections/groups';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {linesBringing} from '@stockslip/core/drafts/batchLines';
import {dec} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {useAttempt} from '../../hooks/useAttempt';
import {useToday} from '../../hooks/useToday';
import {useAppNavigation} from '../../navigation/types';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {useCatalogue} from '../../sync/useCatalogue';

/** The latest purchase that brought a batch and can still take some of it back, or else the latest of all. */
const purchaseOf =
  (batch: HeldBatch): AppThunk<Promise<PostedDocument | undefined>> =>
  async dispatch => {
    const {productId, expiresOn, lot} = batch;
    const query = {
      productId,
      expiresOn: expiresOn ?? undefined,
      lot: lot ?? undefined,
    };
    const {items} = await dispatch(request('getRecall', {query}));
    const purchases = (
      items.find(one => batchKey(one) === batchKey(batch))?.suppliers ?? []
    )
      .flatMap(supplier => supplier.documents)
      .filter(({type}) => type === 'purchase')
      .sort((a, b) => b.number.localeCompare(a.number));

    let latest: PostedDocument | undefined;
    for (const {id} of purchases) {
      const [purchase, left] = await Promise.all([
        dispatch(request('getDocument', {params: {id}})),
        dispatch(request('listReturnable', {params: {id}})),
      ]);
      if (linesBringing(left.items, purchase, batch).length > 0)
        return purchase;
      latest ??= purchase;
    }
    return latest;
  };

/** Starts the documents that get rid of batches. Each opens as a draft, to be checked and posted. */
export function useBatchDisposal() {
  const {t} = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const today = useToday();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const {start, create} = useStartDocument();
  const warehouseOf = (id: string) =>
    catalogue.lists().warehouses.find(one => one.id === id);

  async function writeOff(batches: readonly HeldBatch[], isExpiring: boolean) {
    const products = await catalogue.products(
      batches.map(one => one.productId),
    );
    const seeds = [...groupBy(batches, one => one.warehouseId)].map(
      ([id, held]) => ({
        type: 'write_off' as const,
        warehouse: warehouseOf(id),
        reason:
          isExpiring || held.every(one => isExpired(one, today))
            ? ('expired' as const)
            : undefined,
        lines: held.flatMap(batch => {
          const product = products.get(batch.productId);
          return product
            ? {product, batch, qty: dec(batch.qty).toString()}
            : [];
        }),
      }),
    );
    const [first, second] = seeds;
    if (first && !second) return start(first);
    const saved = await create(seeds);
    navigation.navigate('Drafts');
    toast(
      saved
        ? {message: t('batches.risk.drafted'), tone: 'good'}
        : {message: t('warnings.notSaved'), tone: 'bad'},
    );
  }

  async function sendBack(batch: HeldBatch) {
    const purchase = await dispatch(purchaseOf(batch));
    if (!purchase)
      return toast({message: t('batches.risk.notBought'), tone: 'caution'});
    await start({purchase, batch, warehouse: warehouseOf(batch.warehouseId)});
  }

  return {
    /** A recalled batch that is still in date leaves the reason to be chosen. */
    writeOff: (batches: readonly HeldBatch[], isExpiring = true) =>
      attempt(() => writeOff(batches, isExpiring)),
    sendBack: (batch: HeldBatch) => attempt(() => sendBack(batch)),
  };
}

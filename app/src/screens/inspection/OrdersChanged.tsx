import type {Draft} from '@stockslip/core/drafts/draft';
import {
  changedOrders,
  followOrders,
  jobOf,
  type Surplus,
} from '@stockslip/core/picking/drafts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {useFeedback} from '../../components/feedback/context';
import {Notice} from '../../components/feedback/Notice';
import {editDraft} from '../../features/drafts/draftActions';
import {useDraftReader} from '../../features/drafts/useDraft';
import {loadingDraft, pickingDraft} from '../../features/picking/pickingDrafts';
import {someNames} from '../../hooks/someNames';
import {useAttempt} from '../../hooks/useAttempt';
import {useToday} from '../../hooks/useToday';
import {useAppNavigation} from '../../navigation/types';
import {useDeleteDraft} from '../../parts/drafts/useDeleteDraft';
import {useOpenOrders} from '../../parts/orders/useOrders';
import {useAppDispatch} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {useUnitsText} from './useUnitsText';

const MOST_NAMED = 3;

interface Props {
  draft: Draft;
  /** What is shown while the orders are as they were. */
  children: ReactNode;
}

/** Takes the place of Finish once someone else has edited, loaded, delivered or closed an order that is being picked. */
export function OrdersChanged({draft, children}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const today = useToday();
  const {confirm, toast} = useFeedback();
  const attempt = useAttempt();
  const unitsText = useUnitsText();
  const askAndDelete = useDeleteDraft();
  const readDraft = useDraftReader(draft.id);
  const job = jobOf(draft);
  const {orders} = useOpenOrders({id: draft.delivers?.id});

  const ids = new Set(draft.picking?.orders.map(({id}) => id));
  const standing = orders?.filter(
    ({id, warehouseId}) =>
      ids.has(id) && (job !== 'load' || warehouseId === draft.warehouse?.id),
  );
  const changed = standing ? changedOrders(draft, standing) : [];
  if (!standing || changed.length === 0) return children;

  const numbers = someNames(
    changed.map(({number}) => number),
    MOST_NAMED,
  );
  const [first, ...others] = standing;

  const agreesTo = (surplus: Surplus[]) =>
    surplus.length === 0 ||
    confirm({
      title: t(`picking.changed.${job === 'receive' ? 'kept' : 'putBack'}`),
      message: surplus
        .map(({line, units}) => `${line.name}: ${unitsText(line, units)}`)
        .join('\n'),
      confirmLabel: t('common.done'),
    });

  async function follow() {
    const fresh = await dispatch(
      job === 'load'
        ? loadingDraft([first!, ...others], draft.toWarehouse, today, catalogue)
        : pickingDraft(first!, catalogue),
    );
    const now = readDraft();
    if (!now || !(await agreesTo(followOrders(now, fresh).surplus))) return;
    dispatch(editDraft(draft.id, latest => followOrders(latest, fresh).draft));
    toast({message: t('picking.changed.followed'), tone: 'good'});
  }

  if (first)
    return (
      <>
        <Notice tone="caution" message={t('picking.changed.some', {numbers})} />
        <Button
          label={t('picking.changed.follow')}
          icon="refresh-outline"
          onPress={() => attempt(follow)}
        />
      </>
    );
  // A supplier's goods may be at the door all the same.
  return job === 'receive' ? (
    <>
      <Notice
        tone="caution"
        message={t('picking.changed.received', {numbers})}
      />
      {children}
    </>
  ) : (
    <>
      <Notice tone="bad" message={t('picking.changed.gone', {numbers})} />
      <Button
        label={t('drafts.delete.action')}
        variant="danger"
        onPress={async () => (await askAndDelete(draft)) && navigation.goBack()}
      />
    </>
  );
}

import type {Draft} from '@stockslip/core/drafts/draft';
import type {Order} from '@stockslip/core/orders/order';
import {useRef} from 'react';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppNavigation} from '../../navigation/types';
import {useAppStore} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {useCatalogue} from '../../sync/useCatalogue';
import {draftEvents} from '../drafts/draftsReducer';
import {selectDrafts} from '../drafts/selectors';
import {draftDelivering, pickingDraft} from './pickingDrafts';

export function useStartPicking() {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const attempt = useAttempt();
  const starting = useRef(false);

  /** The draft is stored only once something has been counted or changed. */
  async function open(
    build: AppThunk<Promise<Draft>>,
    screen: 'Inspection' | 'Editor' = 'Inspection',
  ) {
    if (starting.current) return;
    starting.current = true;
    await attempt(async () => {
      const draft = await store.dispatch(build);
      const inspection = screen === 'Editor' ? null : draft.inspection;
      store.dispatch(draftEvents.opened({...draft, inspection}));
      navigation.navigate(screen, {draftId: draft.id});
    });
    starting.current = false;
  }

  return {
    open,
    /** Picks or receives an order, going on from where this device left off. */
    pickOrder(order: Order) {
      const begun = draftDelivering(selectDrafts(store.getState()), order.id);
      return begun
        ? navigation.navigate('Inspection', {draftId: begun.id})
        : open(pickingDraft(order, catalogue));
    },
  };
}

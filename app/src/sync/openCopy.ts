import {canPost} from '@stockslip/core/roles/permissions';
import {entryConfigsReceived} from '../features/entryConfig/entryConfigSlice';
import {selectSession} from '../features/session/selectors';
import {followWaiting} from '../features/waiting/followWaiting';
import {request} from '../services/api';
import {asFailure} from '../services/failure';
import type {AppStore} from '../store/store';
import type {AppThunk} from '../store/types';
import {keepBills} from './billsPuller';
import type {Catalogue} from './catalogue';
import {keepFresh, type Foreground} from './keepFresh';
import {createPuller} from './puller';
import type {CopyOwner} from './schema';
import type {LocalCopy} from './useCatalogue';
import {createUsualsPuller} from './usualsPuller';

/** Calls back once what the phone holds can be read, which needs no network. Returns a function that closes it. */
export const openCopy =
  (
    store: AppStore,
    owner: CopyOwner,
    catalogue: Catalogue,
    appState: Foreground,
    onOpen: (copy: LocalCopy) => void,
  ): AppThunk<() => void> =>
  (dispatch, getState, {clock, crashReports}) => {
    const onFailure = (error: unknown) => {
      if (asFailure(error).code === 'unexpected')
        crashReports.record({kind: 'sync_failed', error});
    };
    const keepsBills = () =>
      canPost(selectSession(getState())?.staff.roles ?? [], 'receipt');
    const {watchPosts, stop: stopFollowing} = followWaiting(
      store,
      catalogue,
      onFailure,
    );
    const puller = createPuller({
      catalogue,
      clock,
      watchPosts,
      keepsBills,
      async fetchPage(cursor) {
        const page = await dispatch(request('pullChanges', {query: {cursor}}));
        dispatch(
          entryConfigsReceived({
            companyId: owner.companyId,
            configs: page.entryConfigs,
          }),
        );
        return page;
      },
      onFailure,
    });

    const usuals = createUsualsPuller({
      catalogue,
      puller,
      clock,
      fetchPage: cursor => dispatch(request('pullUsuals', {query: {cursor}})),
      onFailure,
    });

    const stopKeepingBills = keepBills({
      catalogue,
      puller,
      watchPosts,
      isWanted: keepsBills,
      async fetchBills(ids) {
        const query = {partnerIds: ids.join()};
        return (await dispatch(request('listBillsToKeep', {query}))).items;
      },
      onFailure,
    });

    let closed = false;
    let stopRefreshing: (() => void) | undefined;
    void puller.load().then(() => {
      if (closed) return;
      onOpen({catalogue, puller, usuals});
      stopRefreshing = dispatch(keepFresh(puller, appState));
    });

    async function close() {
      closed = true;
      puller.stop();
      stopFollowing();
      stopKeepingBills();
      usuals.stop();
      stopRefreshing?.();
      // The copy is erased on sign-out or a switch of company, since the phone would no longer hear that a role was taken away.
      if (selectSession(getState())?.staff.id !== owner.staffId)
        await catalogue.erase();
      await catalogue.close();
    }
    return () => void close().catch(onFailure);
  };

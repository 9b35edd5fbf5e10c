import {useEffect} from 'react';
import {OverlayHost} from '../components/overlays/OverlayHost';
import {ScreenBanner} from '../components/screen/Screen';
import {DraftKeeper} from '../features/drafts/DraftKeeper';
import {claimLetterhead} from '../features/printSettings/letterhead';
import {selectSession} from '../features/session/selectors';
import {WaitingKeeper} from '../features/waiting/WaitingKeeper';
import {SessionContext} from '../hooks/useSession';
import {NoCompanyScreen} from '../screens/auth/NoCompanyScreen';
import {WaitingScreen} from '../screens/auth/WaitingScreen';
import {reload, request, asQueryResult, TAGS} from '../services/api';
import {useMeQuery} from '../services/companyApi';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {CatalogueProvider} from '../sync/CatalogueProvider';
import {AppNavigator} from './AppNavigator';
import {WaitingBar} from './WaitingBar';
import {WithinRoles} from './WithinRoles';

const PROBE_INTERVAL_MS = 5000;

const waitingBar = <WaitingBar />;

/** Chooses between setting a company up and the app proper. */
export function SignedIn() {
  const me = useAppSelector(state => state.session.me);
  const session = useAppSelector(selectSession);
  const {error, refetch} = useMeQuery();
  useProbeWhileAway();
  useClaimLetterhead(session?.company.id);

  if (!session) {
    return (
      <OverlayHost>
        {me ? (
          <NoCompanyScreen me={me} />
        ) : (
          <WaitingScreen error={error} onRetry={refetch} />
        )}
      </OverlayHost>
    );
  }
  return (
    <SessionContext key={session.staff.id} value={session}>
      <CatalogueProvider>
        <DraftKeeper />
        <WaitingKeeper />
        <WithinRoles>
          <ScreenBanner value={waitingBar}>
            <AppNavigator />
          </ScreenBanner>
        </WithinRoles>
      </CatalogueProvider>
    </SessionContext>
  );
}

function useClaimLetterhead(companyId?: string) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (companyId) dispatch(claimLetterhead(companyId));
  }, [companyId, dispatch]);
}

/** While the server is away, asks after it now and then, and reloads what is on screen once it answers. */
function useProbeWhileAway() {
  const dispatch = useAppDispatch();
  const reachable = useAppSelector(state => state.session.reachable);

  useEffect(() => {
    if (reachable) return;
    const probe = setInterval(async () => {
      const outcome = await asQueryResult(dispatch(request('health')));
      if ('data' in outcome) await dispatch(reload(TAGS));
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(probe);
  }, [reachable, dispatch]);
}

import {useEffect, useRef} from 'react';
import {DraftKeeper} from '../features/drafts/DraftKeeper';
import {selectSession} from '../features/session/selectors';
import {useOnline} from '../hooks/useOnline';
import {SessionContext} from '../hooks/useSession';
import {CreateCompanyScreen} from '../screens/auth/CreateCompanyScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {WaitingScreen} from '../screens/auth/WaitingScreen';
import {api, TAGS} from '../services/api';
import {useMeQuery} from '../services/companyApi';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {CatalogueProvider} from '../sync/CatalogueProvider';
import {AppNavigator} from './AppNavigator';

const PROBE_INTERVAL_MS = 5000;

/** Chooses between signing in, setting a company up, and the app proper. */
export function SessionGate() {
  const status = useAppSelector(state => state.session.status);
  if (status === 'restoring') return <WaitingScreen />;
  return status === 'signedIn' ? <SignedIn /> : <SignInScreen />;
}

function SignedIn() {
  const me = useAppSelector(state => state.session.me);
  const reachable = useAppSelector(state => state.session.reachable);
  const session = useAppSelector(selectSession);
  // While the server is away, asking who we are is also how we learn that it is back.
  const {error, refetch} = useMeQuery(undefined, {
    pollingInterval: reachable ? 0 : PROBE_INTERVAL_MS,
    selectFromResult: result => ({error: result.error}),
  });
  useReloadWhenBackOnline();

  if (!me) return <WaitingScreen error={error} onRetry={refetch} />;
  if (!session) return <CreateCompanyScreen companies={me.companies} />;
  return (
    <SessionContext key={session.staff.id} value={session}>
      <CatalogueProvider>
        <DraftKeeper />
        <AppNavigator />
      </CatalogueProvider>
    </SessionContext>
  );
}

function useReloadWhenBackOnline() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const wasOnline = useRef(online);
  useEffect(() => {
    if (online && !wasOnline.current)
      dispatch(api.util.invalidateTags([...TAGS]));
    wasOnline.current = online;
  }, [online, dispatch]);
}

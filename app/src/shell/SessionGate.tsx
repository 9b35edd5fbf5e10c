import {useCallback, useEffect, useState} from 'react';
import {OverlayHost} from '../components/overlays/OverlayHost';
import {useBrowserStatus} from '../parts/browser/useBrowserStatus';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {WaitingScreen} from '../screens/auth/WaitingScreen';
import {useAppSelector} from '../store/hooks';

/** Chooses between Sign-in and all that lies behind it. */
export function SessionGate() {
  const status = useAppSelector(state => state.session.status);
  // An invite link that is opened later starts the form afresh.
  const inviteCode = useBrowserStatus()?.inviteCode;
  if (status === 'restoring') return <WaitingScreen />;
  return status === 'signedIn' ? (
    <BehindSignIn />
  ) : (
    <OverlayHost>
      <SignInScreen key={inviteCode} />
    </OverlayHost>
  );
}

type Loaded = Partial<typeof import('./SignedIn')> & {error?: unknown};

/** Loaded apart, so that a browser need not fetch it to show Sign-in. Suspense would hold it back for 300 ms. */
function BehindSignIn() {
  const [{SignedIn, error}, setLoaded] = useState<Loaded>({});
  const load = useCallback(
    () => import('./SignedIn').then(setLoaded, error => setLoaded({error})),
    [],
  );
  useEffect(() => void load(), [load]);

  return SignedIn ? (
    <SignedIn />
  ) : (
    <OverlayHost>
      <WaitingScreen error={error} onRetry={load} />
    </OverlayHost>
  );
}

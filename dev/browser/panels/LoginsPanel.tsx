import {en} from '@stockslip/app/src/locales/en';
import {credentialStore} from '@stockslip/app/src/services/credentials';
import type {Tokens} from '@stockslip/core/api/auth';
import {useState} from 'react';
import {DEMO_LOGINS, type DemoLogin} from '../../demo/logins';
import {browserDevices} from '../browserDevices';

/** Puts a real sign-in into the phone's keychain and restarts, so that the app knows nothing of test logins. */
async function signInAs({role}: DemoLogin) {
  const reply = await fetch(`/dev/logins/${role}`, {method: 'POST'});
  if (!reply.ok) throw new Error(await reply.text());
  await credentialStore(browserDevices).write({
    ...((await reply.json()) as Tokens),
    address: browserDevices.defaultServerAddress,
    receivedAt: Date.now(),
    me: null,
  });
  window.parent.location.reload();
}

export function LoginsPanel() {
  const [failure, setFailure] = useState<Error>();
  return (
    <section className="panel" aria-label="Test logins">
      <h2>Test logins</h2>
      <div className="pairs">
        {DEMO_LOGINS.map(login => (
          <button
            key={login.role}
            onClick={() => signInAs(login).catch(setFailure)}
          >
            {en.common.roles[login.role]}
            <small>{login.name}</small>
          </button>
        ))}
      </div>
      {failure && <p role="alert">{failure.message}</p>}
    </section>
  );
}

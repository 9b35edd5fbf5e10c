import {en} from '@stockslip/app/src/locales/en';
import {credentialStore} from '@stockslip/app/src/services/credentials';
import type {Tokens} from '@stockslip/core/api/auth';
import {useState} from 'react';
import {
  DEMO_LOGINS,
  loginPathOf,
  TAXED_LOGINS,
  type DemoLogin,
} from '../../demo/logins';
import {browserDevices} from '../browserDevices';

/** Puts a real sign-in into the phone's keychain and restarts, so that the app knows nothing of test logins. */
async function signInAs(login: DemoLogin) {
  const reply = await fetch(loginPathOf(login), {method: 'POST'});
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
  const buttonsFor = (logins: DemoLogin[]) => (
    <div className="pairs">
      {logins.map(login => (
        <button
          key={login.role}
          onClick={() => signInAs(login).catch(setFailure)}
        >
          {en.common.roles[login.role]}
          <small>{login.name}</small>
        </button>
      ))}
    </div>
  );
  return (
    <section className="panel" aria-label="Test logins">
      <h2>Test logins</h2>
      {buttonsFor(DEMO_LOGINS)}
      {import.meta.env.VITE_TAXED_DEMO && (
        <>
          <h2>In a company with VAT</h2>
          {buttonsFor(TAXED_LOGINS)}
        </>
      )}
      {failure && <p role="alert">{failure.message}</p>}
    </section>
  );
}

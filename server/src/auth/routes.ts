import {routes} from '@stockslip/core/api/routes';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {Context} from '../context';
import {addAddress} from './addAddress';
import {readAddress} from './address';
import {readCodeAttempt} from './codes';
import {clientOf} from './limits';
import {describeMe} from './me';
import {sendCode} from './sendCode';
import {
  companiesOpenTo,
  endSignIn,
  openSession,
  refreshSession,
} from './sessions';
import {signIn} from './signIn';

export function serveAuth(context: Context) {
  const {serve, keys} = context;

  serve(routes.sendCode, async ({body, request}) =>
    sendCode(context, readAddress(body.address), body.language, request),
  );

  serve(routes.signIn, ({body, request}) =>
    signIn(context, body, clientOf(request)),
  );

  serve(routes.refresh, ({body}) => refreshSession(context, body.refreshToken));

  serve(routes.signOut, async ({body}) => {
    const token = keys.readRefreshToken(body.refreshToken);
    if (token) await endSignIn(context, token.sessionId);
  });

  serve(routes.switchCompany, async ({body, session}) => {
    const companies = await companiesOpenTo(context, session);
    const staff = companies.find(({companyId}) => companyId === body.companyId);
    if (!staff) throw new Refusal('not_found', 'No such company.');
    return openSession(context, {...session, ...staff});
  });

  serve(routes.me, ({session}) => describeMe(context, session));

  serve(routes.addAddress, async ({body, session, caller}) =>
    addAddress(
      context,
      caller,
      session.id,
      readCodeAttempt(body.address, body.code),
    ),
  );
}

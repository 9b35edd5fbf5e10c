import {routes} from '@stockslip/core/api/routes';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {Context} from '../context';
import {addAddress} from './addAddress';
import {readAddress} from './address';
import {signedOut} from './caller';
import {readCodeAttempt} from './codes';
import {asksForCookie, clearCookie, handOut, readPresented} from './cookie';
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

  serve(routes.signIn, async ({body, request, reply}) => {
    const inCookie = asksForCookie(request);
    const grant = await signIn(context, body, clientOf(request));
    return handOut(keys, {...grant, inCookie}, reply);
  });

  serve(routes.refresh, async ({body, request, reply}) => {
    const token = readPresented(keys, body.refreshToken, request);
    if (!token) throw signedOut();
    return handOut(keys, await refreshSession(context, token), reply);
  });

  serve(routes.signOut, async ({body, request, reply}) => {
    const token = readPresented(keys, body.refreshToken, request);
    if (token?.inCookie) clearCookie(reply);
    if (token) await endSignIn(context, token.sessionId);
  });

  serve(routes.switchCompany, async ({body, session, request, reply}) => {
    const companies = await companiesOpenTo(context, session);
    const staff = companies.find(({companyId}) => companyId === body.companyId);
    if (!staff) throw new Refusal('not_found', 'No such company.');
    const grant = await openSession(context, {...session, ...staff});
    return handOut(keys, {...grant, inCookie: request.inCookie}, reply);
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

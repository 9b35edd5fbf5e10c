import {Refusal} from '@stockslip/core/api/errors';
import {routes} from '@stockslip/core/api/routes';
import type {Context} from '../context';
import {signInMessage} from '../messages/signInMessage';
import {readAddress} from './address';
import type {Session} from './caller';
import {CODE_MINUTES, issueCode} from './codes';
import {clientOf, spend} from './limits';
import {companiesOf, endSignIn, openSession, refreshSession} from './sessions';
import {signIn} from './signIn';

export function serveAuth(context: Context) {
  const {serve, keys, senders} = context;

  const openTo = async (session: Session) =>
    session.userId ? companiesOf(context, session.userId, session.signIn) : [];

  // Nothing here looks at users, so no reply can tell whether an address is known.
  serve(routes.sendCode, async ({body, request}) => {
    const {channel, to} = readAddress(body.address);
    const send = senders[channel];
    if (!send)
      throw new Refusal(
        'invalid',
        `This server sends no codes by ${channel}.`,
        {fields: {address: 'not_allowed'}},
      );
    await spend(context, `${channel}FromClient`, clientOf(request));
    await spend(context, 'codesToAddress', to);
    await spend(context, 'dailyCodesToAddress', to);
    const code = await issueCode(context, to);
    try {
      await send({to, ...signInMessage[body.language](code, CODE_MINUTES)});
    } catch (error) {
      // A gateway's refusal may quote the message.
      request.log.error(
        `No code was sent by ${channel}: ${String(error).replaceAll(code, '…')}`,
      );
      throw new Refusal(
        'unavailable',
        'The code could not be sent. Try again shortly.',
      );
    }
  });

  serve(routes.signIn, ({body, request}) =>
    signIn(context, body, clientOf(request)),
  );

  serve(routes.refresh, ({body}) => refreshSession(context, body.refreshToken));

  serve(routes.signOut, async ({body}) => {
    const token = keys.readRefreshToken(body.refreshToken);
    if (token) await endSignIn(context, token.sessionId);
  });

  serve(routes.switchCompany, async ({body, session}) => {
    const companies = await openTo(session);
    const staff = companies.find(({companyId}) => companyId === body.companyId);
    if (!staff) throw new Refusal('not_found', 'No such company.');
    return openSession(context, {...session, ...staff});
  });

  serve(routes.me, async ({session, caller}) => ({
    staff: caller && {
      id: caller.staffId,
      name: caller.name,
      roles: caller.roles,
    },
    company: caller && caller.company,
    companies: (await openTo(session)).map(({companyId, name}) => ({
      id: companyId,
      name,
    })),
  }));
}

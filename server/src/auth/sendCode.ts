import {Refusal} from '@stockslip/core/checks/refusal';
import type {Language} from '@stockslip/core/text/languages';
import type {FastifyRequest} from 'fastify';
import type {Context} from '../context';
import {deliver, TOO_SLOW} from '../messages/deliver';
import {signInMessage} from '../messages/signInMessage';
import type {Address} from './address';
import {CODE_MINUTES, newCode, storeCode} from './codes';
import {clientOf, uncountUse, countUse, type CountedLimit} from './limits';

/** Nothing here looks at users, so no reply can tell whether an address is known. */
export async function sendCode(
  context: Context,
  {channel, to}: Address,
  language: Language,
  request: FastifyRequest,
) {
  const send = context.senders[channel];
  if (!send)
    throw new Refusal('invalid', `This server sends no codes by ${channel}.`, {
      fields: {address: 'not_allowed'},
    });

  // Every try counts against its client. The other limits count only codes that were really sent.
  await countUse(context, `${channel}FromClient`, clientOf(request));
  const ofAddress: CountedLimit[] = [];
  const code = newCode();
  try {
    for (const limit of ['codesToAddress', 'dailyCodesToAddress'] as const) {
      await countUse(context, limit, to);
      ofAddress.push(limit);
    }
    if (channel === 'sms') await countSms(context, request);

    const message = {to, ...signInMessage[language](code, CODE_MINUTES)};
    const failure = await deliver(send, message);
    if (failure) {
      request.log.error(`No code was sent by ${channel}: ${failure}`);
      // An endpoint that did not answer may yet have sent it, and charged for it.
      if (channel === 'sms' && failure !== TOO_SLOW)
        await uncountUse(context, 'smsFromServer');
      throw new Refusal('code_not_sent', 'The code could not be sent.');
    }
  } catch (error) {
    for (const limit of ofAddress) await uncountUse(context, limit, to);
    throw error;
  }
  // Stored last, so that a failure neither ends the code before it nor gives fresh guesses.
  await storeCode(context, to, code);
}

async function countSms(context: Context, {log}: FastifyRequest) {
  await countUse(context, 'smsFromServer', undefined, retryAfter => {
    log.error('No code was sent by sms: SMS_PER_DAY is used up');
    return new Refusal(
      'sms_used_up',
      'This server has sent all its text messages for today.',
      {retryAfter},
    );
  });
}

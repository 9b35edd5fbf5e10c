import {Refusal} from '@stockslip/core/checks/refusal';
import {fileNameOf, nameOf, PDF_TYPE} from '@stockslip/core/printouts/printout';
import {printoutWords} from '@stockslip/core/printouts/wording';
import type {FastifyReply} from 'fastify';
import type {Caller} from '../auth/caller';
import {uncountUse, countUse} from '../auth/limits';
import type {Context} from '../context';
import {deliver} from '../messages/deliver';
import type {PartnersPrintout} from './read';

/** It goes only to the address on the partner's record, and in our own words, so it is no way to send just anything to anyone. */
export async function mailToPartner(
  context: Context,
  {caller: {companyId, company}, reply}: {caller: Caller; reply: FastifyReply},
  {printout, partnerId = null}: PartnersPrintout,
  pdf: Uint8Array,
) {
  const send = context.senders.mail;
  if (!send)
    throw new Refusal('no_mail_server', 'This server has no SMTP_URL.');
  const partner = await context.db
    .selectFrom('partners')
    .select(['name', 'email'])
    .where('companyId', '=', companyId)
    .where('id', '=', partnerId)
    .executeTakeFirst();
  if (!partner?.email)
    throw new Refusal(
      'no_email',
      'There is no partner with an e-mail address to send it to.',
    );

  const words = printoutWords[printout.language];
  const what = printout.stamp
    ? `${nameOf(printout)} (${printout.stamp})`
    : nameOf(printout);
  const content = Buffer.from(pdf);
  await countUse(context, 'pdfsFromCompany', companyId);
  const mail = {
    to: partner.email,
    replyTo: company.email ?? undefined,
    subject: words.mailSubject(what, company.name),
    text: [
      words.mailText(what, partner.name),
      '',
      company.name,
      ...printout.company.details,
    ].join('\n'),
    attachments: [
      {filename: fileNameOf(printout), contentType: PDF_TYPE, content},
    ],
  };
  const failure = await deliver(send, mail, reply.elapsedTime);
  if (failure) {
    reply.log.error(`No PDF was mailed: ${failure}`);
    await uncountUse(context, 'pdfsFromCompany', companyId);
    throw new Refusal(
      'mail_not_sent',
      'The mail server did not take the message.',
    );
  }
  return {sentTo: partner.email};
}

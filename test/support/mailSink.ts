import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {createMailbox} from '../../dev/mailbox';

/** An SMTP server on a free loopback port, whose mail lands in a mailbox. */
export async function startMailSink() {
  const mailbox = createMailbox();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, done) {
      const {
        subject,
        text = '',
        replyTo,
        attachments,
      } = await PostalMime.parse(await buffer(stream));
      for (const {address} of envelope.rcptTo)
        await mailbox.deliver({
          to: address,
          replyTo: replyTo?.[0]?.address,
          subject,
          text,
          attachments,
        });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailbox,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

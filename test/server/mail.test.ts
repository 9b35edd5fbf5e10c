import {once} from 'node:events';
import {smtpSender} from '@stockslip/server/messages/smtp';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test, vi} from 'vitest';

test('the mail password is not sent to a server that offers no TLS', async () => {
  const onAuth = vi.fn((_auth, _session, done) => done(null, {user: 'books'}));
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth,
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));

  const send = smtpSender(
    `smtp://books:secret@127.0.0.1:${listener.address().port}`,
    'books@example.com',
  );
  await expect(
    send({to: 'ana@example.com', subject: 'Code', text: 'Code'}),
  ).rejects.toMatchObject({code: 'ETLS'});
  expect(onAuth).not.toHaveBeenCalled();
});

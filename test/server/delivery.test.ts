import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {json, text} from 'node:stream/consumers';
import {DAY} from '@stockslip/server/clock';
import {smsSender} from '@stockslip/server/messages/sms';
import {smtpSender} from '@stockslip/server/messages/smtp';
import {SMTPServer} from 'smtp-server';
import {afterAll, describe, expect, inject, test, vi} from 'vitest';
import {newAddress, newVisitor} from '../support/company';
import {refusal} from '../support/refusal';
import {startServer} from '../support/server';
import {openShop} from '../support/shop';

const NOT_SENT = {status: 503, code: 'code_not_sent'};
const PHONE = '+34612345678';

const stops = [];
afterAll(() => Promise.all(stops.map(stop => stop())));

async function listen(server) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  listener.on('connection', socket => stops.push(() => socket.destroy()));
  stops.push(() => listener.close());
  return `127.0.0.1:${listener.address().port}`;
}

const mailTo = url => ({mail: smtpSender(url, 'books@example.com')});

const mailServer = options =>
  listen(
    new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      ...options,
    }).on('error', () => {}),
  );

const byMail = async options => mailTo(`smtp://${await mailServer(options)}`);
const byBareMail = async onSocket =>
  mailTo(`smtp://${await listen(net.createServer(onSocket))}`);
const bySms = async answer => ({
  sms: smsSender(`http://${await listen(http.createServer(answer))}/?key=k3y`),
});

/** A server with those senders. Its secret is its own, so it shares no count with another. */
async function serverWith(options) {
  const log = [];
  const server = await startServer(inject('databaseUrl'), {
    tokenSecret: crypto.randomUUID(),
    log: {level: 'info', stream: {write: line => log.push(line)}},
    ...options,
  });
  stops.push(server.stop);
  const address = options.sms ? PHONE : newAddress();
  const visitor = newVisitor(server.url);
  return {
    ...server,
    address,
    log: () => log.join(''),
    ask: (to = address) => visitor.sendCode({body: {address: to}}),
    enter: code => visitor.signIn({body: {address, code}}),
  };
}

const smtpError = (responseCode, words) =>
  Object.assign(new Error(words), {responseCode});

describe('a code that cannot be sent', () => {
  test.each([
    [
      'the mail server refuses the address',
      'EENVELOPE RCPT TO 550',
      () =>
        byMail({
          onRcptTo: ({address}, _, done) =>
            done(smtpError(550, `<${address}>: no such user`)),
        }),
    ],
    [
      'the mail server fails, quoting the message',
      'EMESSAGE DATA 451',
      () =>
        byMail({
          onData: async (stream, _, done) =>
            done(smtpError(451, (await text(stream)).replace(/\s+/g, ' '))),
        }),
    ],
    [
      'the mail server hangs up',
      'ECONNECTION',
      () => byBareMail(socket => socket.end()),
    ],
    [
      'the SMS endpoint refuses, quoting the message',
      'HTTP 400',
      () =>
        bySms(async (request, response) =>
          response.writeHead(400).end(await text(request)),
        ),
    ],
    [
      'the SMS endpoint fails',
      'HTTP 502',
      () => bySms((_, response) => response.writeHead(502).end()),
    ],
    [
      'the SMS endpoint redirects',
      'HTTP 302',
      () =>
        bySms((_, response) => response.writeHead(302, {location: '/'}).end()),
    ],
    [
      'the SMS endpoint hangs up',
      'UND_ERR_SOCKET',
      () => bySms(request => text(request).then(() => request.socket.end())),
    ],
  ])(
    'because %s locks nothing, and logs the reason alone',
    async (_, reason, senders) => {
      const server = await serverWith({...(await senders()), smsPerDay: 2});
      for (let tries = 0; tries < 7; tries++)
        expect(await refusal(server.ask())).toMatchObject(NOT_SENT);
      expect(server.log()).toMatch(new RegExp(`sent by \\w+: ${reason}`));
      for (const secret of [server.address.slice(1, 12), 'is your', 'k3y'])
        expect(server.log()).not.toContain(secret);
    },
  );

  const slowly = (...args) => void setTimeout(args.at(-1), 3000);
  const delivered = vi.fn((stream, _, done) => text(stream).then(() => done()));

  test.concurrent.each([
    ['the mail server never greets', () => byBareMail(() => {})],
    [
      'the mail server takes 3 s over each step',
      () =>
        byMail({
          onConnect: slowly,
          onMailFrom: slowly,
          onRcptTo: slowly,
          onData: delivered,
        }),
    ],
    ['the SMS endpoint never answers', () => bySms(() => {})],
  ])('because %s is told before the app gives up', async (_, senders) => {
    const server = await serverWith(await senders());
    const appGivesUp = new Promise(resolve => setTimeout(resolve, 10_000));
    expect(
      await Promise.race([refusal(server.ask()), appGivesUp]),
    ).toMatchObject(NOT_SENT);
    expect(server.log()).toContain('no answer in 8 s');
    // A code that arrived after that would not work.
    await appGivesUp;
    expect(delivered).not.toHaveBeenCalled();
  });

  test.concurrent(
    'and so is a PDF that the mail server is slow to take',
    async () => {
      const slow = await byBareMail(() => {});
      const server = await serverWith({
        mail: (mail, signal) =>
          mail.attachments
            ? slow.mail(mail, signal)
            : server.mailbox.deliver(mail),
      });
      const {owner, customer, sell, line, buy} = await openShop(server);
      await owner.updatePartner({
        params: {id: customer.id},
        body: {email: newAddress()},
      });
      await buy(line('1', '1'));
      const params = {id: (await sell(line('1', '2'))).id};
      await owner.getDocumentPdf({params, query: {}});
      const appGivesUp = new Promise(resolve => setTimeout(resolve, 10_000));
      expect(
        await Promise.race([
          refusal(owner.mailDocument({params, body: {}})),
          appGivesUp,
        ]),
      ).toMatchObject({status: 503, code: 'mail_not_sent'});
    },
  );

  test('neither ends the code before it nor gives it fresh tries', async () => {
    const sent = [];
    let status = 200;
    const server = await serverWith(
      await bySms(async (request, response) => {
        sent.push((await json(request)).text.slice(0, 6));
        response.writeHead(status).end();
      }),
    );
    async function failAfterOneSent(wrongTries) {
      status = 200;
      await server.ask();
      const code = sent.at(-1);
      for (let n = 0; n < wrongTries; n++) await refusal(server.enter('1'));
      status = 500;
      await refusal(server.ask());
      return server.enter(code);
    }
    expect(await failAfterOneSent(0)).toHaveProperty('accessToken');
    expect(await refusal(failAfterOneSent(5))).toMatchObject({status: 401});
  });
});

test('past SMS_PER_DAY no SMS leaves until the day is over, and mail still does', async () => {
  const sms = vi.fn(async () => {});
  const server = await serverWith({sms, smsPerDay: 3});
  const asked = await Promise.all(
    [1, 2, 3, 4, 5].map(n =>
      newVisitor(server.url).send('sendCode', {
        body: {address: `+3461234500${n}`},
      }),
    ),
  );
  const refused = asked.filter(({status}) => status === 429);
  expect([sms.mock.calls.length, refused.length]).toEqual([3, 2]);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(86_000);
  for (let tries = 0; tries < 7; tries++)
    expect(await refusal(server.ask())).toMatchObject({code: 'sms_used_up'});
  expect(server.log()).toContain('SMS_PER_DAY is used up');

  await server.ask(newAddress());
  server.clock.advance(DAY);
  await server.ask();
  expect(sms).toHaveBeenCalledTimes(4);
});

describe('the mail password', () => {
  async function sendWithPassword(scheme, options, query = '') {
    const overTls = [];
    const host = await mailServer({
      disabledCommands: [],
      allowInsecureAuth: true,
      onAuth(_auth, {secure}, done) {
        overTls.push(secure);
        done(null, {user: 'books'});
      },
      ...options,
    });
    const server = await serverWith(
      mailTo(`${scheme}://books:secret@${host}${query}`),
    );
    const sent = await server.ask().then(
      () => true,
      () => false,
    );
    return {sent, overTls};
  }
  const WITHHELD = {sent: false, overTls: []};

  test('is not sent to a server that offers no TLS', async () => {
    expect(
      await sendWithPassword('smtp', {disabledCommands: ['STARTTLS']}),
    ).toEqual(WITHHELD);
  });

  test.each([
    ['smtp', {}],
    ['smtps', {secure: true}],
  ])('goes by %s over TLS, if the certificate is accepted', async (...how) => {
    expect(await sendWithPassword(...how)).toEqual(WITHHELD);
    expect(
      await sendWithPassword(...how, '?tls.rejectUnauthorized=false'),
    ).toEqual({sent: true, overTls: [true]});
  });
});

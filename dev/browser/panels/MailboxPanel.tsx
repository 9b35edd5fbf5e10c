import {useEffect, useState} from 'react';
import type {Message} from '../../mailbox';

export function MailboxPanel() {
  const [messages, setMessages] = useState<Message[]>([]);

  useEffect(() => {
    const receive = (message: Message) =>
      setMessages(earlier => [...earlier, message]);
    import.meta.hot?.on('mailbox:message', receive);
    return () => import.meta.hot?.off('mailbox:message', receive);
  }, []);

  return (
    <section className="panel" aria-label="Mailbox">
      <h2>Mailbox</h2>
      {messages.length === 0 && (
        <p>
          Sign in with any e-mail address or phone number, and its code arrives
          here.
        </p>
      )}
      <ul>
        {messages
          .map(({to, subject, text}, index) => (
            <li key={index}>
              <small>To {to}</small>
              {subject ?? text}
            </li>
          ))
          .reverse()}
      </ul>
    </section>
  );
}

import {useSyncExternalStore} from 'react';
import {journal} from '../standIns/journal';

export function JournalPanel() {
  const entries = useSyncExternalStore(journal.subscribe, journal.entries);
  return (
    <section className="panel" aria-label="Sent from the phone">
      <h2>Sent from the phone</h2>
      {entries.length === 0 && <p>Shared text and crash reports show here.</p>}
      <ul>
        {entries
          .map(({title, text}, index) => (
            <li key={index}>
              {title}
              {text && <pre>{text}</pre>}
            </li>
          ))
          .reverse()}
      </ul>
    </section>
  );
}

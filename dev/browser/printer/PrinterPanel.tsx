import {useSyncExternalStore} from 'react';
import {Paper} from './Paper';
import {tray} from './tray';

export function PrinterPanel() {
  const {slips, failedSends} = useSyncExternalStore(
    tray.subscribe,
    tray.contents,
  );
  return (
    <section className="panel" aria-label="Printer">
      <h2>Printer</h2>
      <p>
        Slips come out here, latest first, drawn from the bytes that the app
        sends.
      </p>
      {failedSends > 0 && (
        <output aria-label="Failed sends">Failed sends: {failedSends}</output>
      )}
      {slips.length > 0 && (
        <button onClick={tray.clear}>Throw the slips away</button>
      )}
      {slips.map(({number, printout}) => (
        <Paper key={number} label={`Slip ${number}`} printout={printout} />
      ))}
    </section>
  );
}

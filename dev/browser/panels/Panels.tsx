import {PrinterPanel} from '../printer/PrinterPanel';
import {ScannerPanel} from '../scanner/ScannerPanel';
import {JournalPanel} from './JournalPanel';
import {LoginsPanel} from './LoginsPanel';
import {MailboxPanel} from './MailboxPanel';
import {ShowAsPanel} from './ShowAsPanel';
import {SwitchesPanel} from './SwitchesPanel';

export function Panels() {
  return (
    <>
      <div>
        <ShowAsPanel />
        {/* These two need `npm run dev` behind them, which the tests' build lacks. */}
        {import.meta.env.VITE_API_URL && (
          <>
            <LoginsPanel />
            <MailboxPanel />
          </>
        )}
        <ScannerPanel />
        <SwitchesPanel />
      </div>
      <div>
        <PrinterPanel />
        <JournalPanel />
      </div>
    </>
  );
}

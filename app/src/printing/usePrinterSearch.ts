import {useEffect, useState} from 'react';
import type {Printer, PrinterFailureReason} from '../devices/printer';
import {useDevices} from '../devices/useDevices';
import {reasonOf} from './sendCopies';

/** The phone's paired devices at once, and those nearby as they answer. It stops when the screen goes. */
export function usePrinterSearch() {
  const {printer: transport} = useDevices();
  const [paired, setPaired] = useState<Printer[]>([]);
  const [found, setFound] = useState<Printer[]>([]);
  const [searching, setSearching] = useState(true);
  const [failure, setFailure] = useState<PrinterFailureReason>();

  useEffect(() => {
    if (!searching) return;
    const search = new AbortController();
    const add = (printer: Printer) =>
      setFound(known =>
        known.some(({id}) => id === printer.id) ? known : [...known, printer],
      );

    async function run() {
      try {
        setPaired(await transport.paired());
        if (!search.signal.aborted) await transport.scan(add, search.signal);
      } catch (error) {
        setFailure(reasonOf(error));
      }
      if (!search.signal.aborted) setSearching(false);
    }
    void run();
    return () => search.abort();
  }, [transport, searching]);

  return {
    paired,
    nearby: found.filter(({id}) => !paired.some(printer => printer.id === id)),
    searching,
    failure,
    stop: () => setSearching(false),
    searchAgain() {
      setFailure(undefined);
      setFound([]);
      setSearching(true);
    },
  };
}

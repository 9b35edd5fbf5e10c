import {useEffect, useState} from 'react';
import type {
  PhonePrinters,
  Printer,
  PrinterFailureReason,
} from '../devices/printer';
import {reasonOf} from './sendCopies';

/** The phone's paired devices at once, and those nearby as they answer. It stops when the screen goes. */
export function usePrinterSearch(printers: PhonePrinters) {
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
        setPaired(await printers.paired());
        if (!search.signal.aborted) await printers.scan(add, search.signal);
      } catch (error) {
        setFailure(reasonOf(error));
      }
      if (!search.signal.aborted) setSearching(false);
    }
    void run();
    return () => search.abort();
  }, [printers, searching]);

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

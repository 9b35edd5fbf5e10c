import {NavigationContext} from '@react-navigation/native';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useCallback, useContext, useEffect, useRef, useState} from 'react';
import type {Catalogue} from './catalogue';
import {oneAtATime} from './oneAtATime';
import {useCatalogue} from './useCatalogue';
import type {CatalogueTable} from './writes';

type Read<Data> = (catalogue: Catalogue) => Promise<Data>;

interface Answer<Data> {
  read?: Read<Data>;
  data?: Data;
  error?: unknown;
}

/** What has not changed keeps its identity, so that someone else's sale redraws only its own rows. */
function after<Data>(before: Answer<Data>, read: Read<Data>, fresh: Data) {
  const data = copyWithStructuralSharing<Data>(before.data, fresh);
  return read === before.read && data === before.data ? before : {read, data};
}

/**
 * Runs a read now, and again when it or one of its tables changes. Reads never
 * queue up behind quick typing, and the last answer stays, marked `stale`,
 * until the next is in. `tables` and `read` must keep their identity between renders.
 *
 * With no `read`, it has no data, and neither watches nor redraws.
 * A `costly` read waits while its screen is covered, or a scan would queue behind it.
 */
export function useLiveRead<Data>(
  tables: readonly CatalogueTable[],
  read: Read<Data> | undefined,
  costly = false,
) {
  const catalogue = useCatalogue();
  const navigation = useContext(NavigationContext);
  const screen = costly ? navigation : undefined;
  const [answer, setAnswer] = useState<Answer<Data>>({});
  const latest = useRef({catalogue, read});

  const [refetch] = useState(() =>
    oneAtATime(async () => {
      const {catalogue, read} = latest.current;
      if (!read) return;
      try {
        const data = await read(catalogue);
        setAnswer(before => after(before, read, data));
      } catch (error) {
        setAnswer({read, error});
      }
    }),
  );

  useEffect(() => {
    latest.current = {catalogue, read};
    if (!read) return undefined;
    void refetch();
    const stops = [
      catalogue.watch(tables, () => {
        if (screen?.isFocused() ?? true) void refetch();
      }),
      screen?.addListener('focus', refetch),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [catalogue, tables, read, refetch, screen]);

  /** Puts `next` in the place of `data`, unless a newer answer has come since. */
  const amend = useCallback(
    (data: Data, next: Data) =>
      setAnswer(now => (now.data === data ? {...now, data: next} : now)),
    [],
  );

  const shown: Answer<Data> = read ? answer : {};
  const {data, error} = shown;
  return {data, error, stale: shown.read !== read, refetch, amend};
}

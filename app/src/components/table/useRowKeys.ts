import {useEffect, useRef, useState, type RefObject} from 'react';
import type {FlatList, View} from 'react-native';
import {useStableHandler} from '../../hooks/useStableHandler';
import {useKeys} from '../keys/useKeys';

/** Longer than a held key takes to repeat, so that the rows it passes are not opened. */
const REST_MS = 150;

interface Options<Row> {
  list: RefObject<FlatList<Row> | null>;
  rows: readonly Row[];
  keyOf: (row: Row, index: number) => string;
  /** Changes with the filters and the order, which starts the list from its top again. */
  asked: string;
  chosen?: string;
  /** The chosen row is open beside the table, and the arrows take that along. */
  follows: boolean;
  onOpen: (row: Row) => void;
}

/** The arrows move the focus from row to row. Enter needs nothing more, since it presses what has the focus. */
export function useRowKeys<Row>({
  list,
  rows,
  keyOf,
  asked,
  chosen,
  follows,
  onOpen,
}: Options<Row>) {
  const [views] = useState(() => new Map<string, View>());
  const [reached, setReached] = useState(chosen);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** A row that takes the focus once it has been scrolled to and drawn. */
  const awaited = useRef<string>(undefined);
  const at = rows.findIndex((row, index) => keyOf(row, index) === reached);

  const [seen, setSeen] = useState({asked, chosen});
  if (asked !== seen.asked || chosen !== seen.chosen) {
    setSeen({asked, chosen});
    if (chosen && chosen !== seen.chosen) setReached(chosen);
    else if (asked !== seen.asked) setReached(undefined);
  }

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [asked, list]);

  // The focus may have been inside the row that has just closed.
  const wasOpen = useRef<string>(undefined);
  useEffect(() => {
    if (!chosen && wasOpen.current) views.get(wasOpen.current)?.focus();
    wasOpen.current = chosen;
  }, [chosen, views]);

  useEffect(() => () => clearTimeout(resting.current), [follows]);

  function move(step: number) {
    const index = Math.max(0, Math.min(at + step, rows.length - 1));
    const row = rows[index];
    if (!row) return false;
    const key = keyOf(row, index);
    setReached(key);
    const view = views.get(key);
    awaited.current = view ? undefined : key;
    if (view) view.focus();
    else list.current?.scrollToIndex({index, animated: false});
    clearTimeout(resting.current);
    if (follows) resting.current = setTimeout(() => onOpen(row), REST_MS);
  }

  useKeys({ArrowDown: () => move(1), ArrowUp: () => move(-1)});

  return {
    tabStop: Math.max(at, 0),
    onPress: useStableHandler((row: Row, key: string) => {
      clearTimeout(resting.current);
      setReached(key);
      onOpen(row);
    }),
    onMount: useStableHandler((key: string, view: View | null) => {
      if (!view) return void views.delete(key);
      views.set(key, view);
      if (key !== awaited.current) return;
      awaited.current = undefined;
      view.focus();
    }),
  };
}

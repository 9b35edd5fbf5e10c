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
  chosen,
  follows,
  onOpen,
}: Options<Row>) {
  const [views] = useState(() => new Map<string, View>());
  const [reached, setReached] = useState(chosen);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const at = rows.findIndex((row, index) => keyOf(row, index) === reached);

  useEffect(() => () => clearTimeout(resting.current), [follows]);

  function move(step: number) {
    const index = Math.max(0, Math.min(at + step, rows.length - 1));
    const row = rows[index];
    if (!row) return false;
    const key = keyOf(row, index);
    setReached(key);
    const view = views.get(key);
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
      if (view) views.set(key, view);
      else views.delete(key);
    }),
  };
}

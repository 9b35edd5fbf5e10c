import {useFormat} from './useFormat';

/** A count for i18next: `count` picks the plural form, and `n` is it with thousands separators. */
export function useCount() {
  const format = useFormat();
  return (count: number) => ({count, n: format.qty(String(count))});
}

import {dec} from '@stockslip/core/numbers/decimal';

/** Choices, read one after another from random numbers. */
export function chooser(numbers: number[], taxed: boolean) {
  let next = 0;
  const below = (bound: number) => numbers[next++ % numbers.length]! % bound;
  const decimal = (most: number, places: number) =>
    dec(`${1 + below(most * 10 ** places)}e-${places}`).toFixed();
  return {
    taxed,
    below,
    decimal,
    one: <Option>(...options: Option[]) => options[below(options.length)]!,
    some: <Item>(make: () => Item) => Array.from({length: 1 + below(3)}, make),
  };
}

export type Choose = ReturnType<typeof chooser>;

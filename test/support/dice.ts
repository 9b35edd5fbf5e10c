import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';

/** Seeded chances. */
export function createDice(seed: number) {
  const generator = mersenne(seed);
  const fraction = () => uniformFloat64(generator);
  const below = (bound: number) => Math.floor(fraction() * bound);
  return {
    fraction,
    below,
    chance: (share: number) => fraction() < share,
    one: <Option>(options: readonly Option[]) =>
      options[below(options.length)]!,
  };
}

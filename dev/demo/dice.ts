import {createHash} from 'node:crypto';

/** Chance that comes out the same for the same seed. */
export function createDice(seed: string) {
  let throws = 0;
  const fraction = () =>
    createHash('sha256').update(`${seed}/${throws++}`).digest().readUInt32BE() /
    2 ** 32;

  return {
    chance: (share: number) => fraction() < share,
    between: (low: number, high: number) =>
      low + Math.floor(fraction() * (high - low + 1)),
    /** Up to `count` different items, those in more demand more often. */
    draw: <Item>(items: Item[], count: number, demandOf = (_: Item) => 1) =>
      items
        .map(item => ({item, rank: fraction() ** (1 / demandOf(item))}))
        .sort((a, b) => b.rank - a.rank)
        .slice(0, count)
        .map(({item}) => item),
  };
}
export type Dice = ReturnType<typeof createDice>;

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** The same seed gives the same sample and the same benchmark. */
export interface Random {
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const between: Random['between'] = (least, most) =>
    least + Math.floor(uniformFloat64(generator) * (most - least + 1));
  return {
    between,
    chance: probability => uniformFloat64(generator) < probability,
    pick: items => items[between(0, items.length - 1)]!,
  };
}

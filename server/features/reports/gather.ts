import { Refusal } from '../../../core/domain/refusal';

interface Limit<Item> {
  most: number;
  code: 'reportTooLong' | 'tooManyToSort';
  /** How many rows an item counts as. */
  weigh?(item: Item): number;
}

/** Stops reading as soon as the limit is passed. */
export async function gather<Item>(
  batches: AsyncIterable<Item[]>,
  { most, code, weigh = () => 1 }: Limit<Item>,
): Promise<Item[]> {
  const gathered: Item[][] = [];
  let count = 0;
  for await (const batch of batches) {
    count = batch.reduce((sum, item) => sum + weigh(item), count);
    if (count > most) {
      throw new Refusal(code, { params: { limit: String(most) } });
    }
    gathered.push(batch);
  }
  return gathered.flat();
}

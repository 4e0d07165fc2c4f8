import type { Context } from '../context';

/** By its defaults, PostgreSQL shares out only far larger queries than ours. */
const SHARING = Object.entries({
  parallel_setup_cost: '100',
  parallel_tuple_cost: '0.01',
  min_parallel_table_scan_size: "'512kB'",
  min_parallel_index_scan_size: "'128kB'",
});

const START = SHARING.map(([name, to]) => `set local ${name} = ${to}`).join(
  ';',
);
const END = SHARING.map(([name]) => `set local ${name} to default`).join(';');

/** For reads that add up a whole project. A prepared statement would keep its shared-out plan, so use none inside. */
export async function acrossCores<Result>(
  { tx }: Context,
  read: () => PromiseLike<Result>,
): Promise<Result> {
  await tx.execute(START);
  const result = await read();
  await tx.execute(END);
  return result;
}

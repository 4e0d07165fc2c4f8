import { findOperations, findRights } from '../support/rights/discover';
import { walk } from '../support/rights/walk';
import { newWorld } from '../support/rights/world';

const operations = await findOperations();
const rights = await findRights();

// Each file of rows has its own two companies, so it behaves the same when it is run alone.
const worlds = {};
const worldsOf = slice =>
  (worlds[slice] ??= Promise.all([newWorld(), newWorld()]));

for (const { slice, operation, route } of operations) {
  const rows = rights.filter(row => row.operation === operation);

  test(`${rows[0]?.slice ?? slice}: ${route}`, async () => {
    const faults = rows.length ? [] : ['it has no row in test/rights'];
    for (const row of rows) {
      faults.push(...(await walk(row, ...(await worldsOf(row.slice)))));
    }
    expect(faults).toEqual([]);
  });
}

test('the server offers no operation that the walk can’t find', async () => {
  const { paths } = await (
    await fetch(`${process.env.TEST_SERVER_URL}/openapi.json`)
  ).json();
  const offered = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(offered.sort()).toEqual(operations.map(({ route }) => route).sort());
});

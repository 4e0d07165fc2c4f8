import { accountApi } from '../../core/contracts/accounts';
import { memberApi } from '../../core/contracts/members';
import { PASSWORD } from '../support/company';
import { findOperations, findRights } from '../support/rights/discover';
import { EVERY_ROLE } from '../support/rights/right';
import { walk } from '../support/rights/walk';
import { newWorld } from '../support/rights/world';
import { tablesHolding } from '../support/searchTables';

// Nobody else in the database has this name, so a search for it is exact.
const SURNAME = `Walker${crypto.randomUUID().slice(0, 8)}`;

const operations = await findOperations();
const rights = await findRights();

// Each file of rows has its own two companies, so it behaves the same when it is run alone.
const worlds = {};
const worldsOf = slice =>
  (worlds[slice] ??= Promise.all([newWorld(SURNAME), newWorld('Neighbour')]));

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

test('after doing all of that, people who delete their data are found in no table', async () => {
  worldsOf('accounts');
  const companies = (await Promise.all(Object.values(worlds))).map(
    ([ours]) => ours,
  );
  const peopleOf = world => EVERY_ROLE.map(role => world[role]);
  const traces = [
    SURNAME,
    ...companies.flatMap(peopleOf).map(({ user }) => user.email),
  ];
  const erase = person => person.call(accountApi.erase, { password: PASSWORD });
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining(['public.parties', 'public.users']),
  );

  for (const world of companies) {
    await world.admin.call(memberApi.update, {
      id: world.rival.user.id,
      role: 'admin',
    });
    await Promise.all(peopleOf(world).map(erase));
  }
  expect(await tablesHolding(traces)).toEqual([]);

  for (const { rival: lastAdmin } of companies) {
    const { items } = await lastAdmin.call(memberApi.list, {});
    await Promise.all(
      items
        .filter(({ id }) => id !== lastAdmin.user.id)
        .map(member => lastAdmin.call(memberApi.remove, member)),
    );
    await erase(lastAdmin);
  }
}, 180_000);

import { findSpoilers, trySpoiled } from '../support/badInput';
import { findRights } from '../support/rights/discover';
import { prepare } from '../support/rights/walk';
import { newWorld } from '../support/rights/world';

const isRead = ({ operation }) => operation.method === 'GET';

// Reads follow the writes, so that they meet the odd values that were let in.
const rights = (await findRights()).sort(
  (a, b) => a.slice.localeCompare(b.slice) || isRead(a) - isRead(b),
);

const isSpentByUse = ({ method, path }) =>
  method === 'DELETE' || (method === 'POST' && path.includes(':'));

let world = await newWorld('Oddity');

/** An odd value that was taken can leave a company in which the fixture is refused. */
async function prepareGood(row) {
  const [role] = [row.who].flat();
  return prepare(row, world, role).catch(async error => {
    if (!/answered 4\d\d/.test(error.message)) {
      throw error;
    }
    world = await newWorld('Oddity');
    return prepare(row, world, role);
  });
}

for (const row of rights) {
  const { operation } = row;

  test(`${row.slice}: ${operation.method} ${operation.path} never fails on bad input`, async () => {
    const faults = [];
    let good = await prepareGood(row);
    for (const { name, spoil } of findSpoilers(operation, good.input)) {
      const { isTaken, isFault } = await trySpoiled(
        good.caller,
        operation,
        spoil(good.input),
      );
      if (isFault) {
        faults.push(name);
      }
      if (isTaken && isSpentByUse(operation)) {
        good = await prepareGood(row);
      }
    }
    expect(faults).toEqual([]);
  });
}

test.each([
  ['/parties', 'application/json', '{"name":'],
  ['/parties', 'application/json', '[]'],
  ['/parties', 'application/json', '{"__proto__":{"a":1}}'],
  [
    '/parties',
    'application/json',
    `{"name":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
  ],
  ['/parties', 'text/xml', '<a/>'],
  ['/parties', 'multipart/form-data; boundary=b', '--b--'],
  ['/boq-imports', 'application/json', '{}'],
  ['/boq-imports', 'multipart/form-data', 'no boundary'],
  [
    '/boq-imports',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
  ],
  ['/bills/%E0%A4/verify', 'application/json', '{}'],
])(
  'a malformed request to %s as %s gets 400 (%#)',
  async (path, type, body) => {
    const { admin } = world;
    const { status } = await fetch(admin.url + path, {
      method: 'POST',
      headers: { ...admin.headers, 'content-type': type },
      body,
    });
    expect(status).toBe(400);
  },
);

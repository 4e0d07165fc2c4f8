import { boqApi } from '../../core/contracts/boq';
import { partyApi } from '../../core/contracts/parties';
import { progressApi } from '../../core/contracts/progress';
import { projectApi } from '../../core/contracts/projects';
import { newCompany, today, visitor } from '../support/company';
import { runSql } from '../support/database';

let company;
beforeEach(async () => {
  company = await newCompany();
});

test('a call with no token is 401, and one in the wrong role is 403', async () => {
  const storekeeper = await company.addMember('storekeeper');
  expect(await visitor().refused(projectApi.list, {})).toMatchObject({
    status: 401,
  });
  expect(await storekeeper.refused(projectApi.create, {})).toMatchObject({
    status: 403,
    detail: 'Not allowed',
  });
});

test('bad input is named field by field, in the caller’s language', async () => {
  const input = {
    ...company.project,
    name: ' ',
    budget: `8'4"`,
    startDate: '2027-02-30',
  };
  const problem = await company.admin.refused(projectApi.create, input);
  expect(problem.status).toBe(400);
  expect(problem.errors).toEqual({
    name: 'Fill this in.',
    startDate: 'Enter a real date.',
    budget: expect.stringContaining('plain number'),
  });
  const inHindi = await company.admin
    .with({ 'accept-language': 'hi' })
    .refused(projectApi.create, input);
  expect(inHindi.errors.name).toBe('इसे भरें।');
});

test('another company’s records are not found, by path or by body', async () => {
  const other = await newCompany();
  const [item, theirParty] = await Promise.all([
    company.addBoqItem(),
    other.addParty(),
  ]);
  const problems = await Promise.all([
    company.admin.refused(projectApi.read, { id: other.projectId }),
    company.admin.refused(boqApi.create, {
      projectId: other.projectId,
      description: 'Theirs',
    }),
    company.admin.refused(progressApi.log, {
      boqItemId: item.id,
      qty: '1',
      date: today(),
      partyId: theirParty.id,
    }),
  ]);
  expect(problems.map(problem => problem.status)).toEqual([404, 404, 404]);
});

test('one idempotency key makes one record, also from simultaneous calls', async () => {
  const keyed = company.admin.with({ 'idempotency-key': 'first' });
  const vendor = { type: 'vendor', name: 'Depot' };
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => keyed.call(partyApi.create, vendor)),
  );
  expect(new Set(answers.map(party => party.id)).size).toBe(1);
  expect((await company.admin.call(partyApi.list, {})).items).toHaveLength(1);
  expect(
    await keyed.refused(partyApi.create, { ...vendor, name: 'Other' }),
  ).toMatchObject({ code: 'keyReused' });
});

test('a write whose answer can’t be kept for its key is undone', async () => {
  const keyed = company.admin.with({ 'idempotency-key': 'first' });
  const vendor = { type: 'vendor', name: 'Depot' };
  await runSql(
    `alter table idempotency_keys add constraint no_answer check (answer is null or company_id <> '${company.companyId}') not valid`,
  );
  const { status } = await keyed.send(partyApi.create, vendor);
  await runSql('alter table idempotency_keys drop constraint no_answer');
  expect(status).toBe(500);
  expect((await company.admin.call(partyApi.list, {})).items).toEqual([]);
  await keyed.call(partyApi.create, vendor);
  expect((await company.admin.call(partyApi.list, {})).items).toHaveLength(1);
});

test('pages hold every row once, also among equal names', async () => {
  const added = await Promise.all(
    Array.from({ length: 5 }, () => company.addParty()),
  );
  const first = await company.admin.call(partyApi.list, { limit: 3 });
  const second = await company.admin.call(partyApi.list, {
    limit: 3,
    cursor: first.nextCursor,
  });
  expect([...first.items, ...second.items].map(party => party.id)).toEqual(
    added.map(party => party.id).sort(),
  );
  expect(second.nextCursor).toBeNull();
  expect(
    await company.admin.refused(partyApi.list, { cursor: 'nonsense' }),
  ).toMatchObject({ code: 'badCursor' });
});

test('a body over 1 MB is refused by name', async () => {
  const problem = await company.admin.refused(partyApi.create, {
    name: 'x'.repeat(1_100_000),
  });
  expect(problem).toMatchObject({
    status: 413,
    detail: expect.stringContaining('1 MB'),
  });
});

test('row-level security guards every company table', async () => {
  const unguarded = await runSql(`
    select relname from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and attname = 'company_id' and attnotnull and not relrowsecurity`);
  expect(unguarded).toEqual([]);
});

test('the API describes itself', async () => {
  const { paths } = await (await fetch(`${visitor().url}/openapi.json`)).json();
  expect(
    paths['/projects'].post.requestBody.content['application/json'].schema
      .required,
  ).toContain('budget');
});

test('an empty query parameter counts as left out', async () => {
  const { id } = await company.addBoqItem();
  const { url, headers } = company.admin;
  const response = await fetch(`${url}/boq-items?projectId=&limit=&cursor=`, {
    headers,
  });
  expect(await response.json()).toMatchObject({
    items: [{ id }],
    nextCursor: null,
  });
});

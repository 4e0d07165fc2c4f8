import { activityApi } from '../../core/contracts/activity';
import { attendanceApi } from '../../core/contracts/attendance';
import { partyApi } from '../../core/contracts/parties';
import { workerImportApi } from '../../core/contracts/workerImport';
import { workerApi } from '../../core/contracts/workers';
import { daysAgo, newCompany, today } from '../support/company';
import { tablesHolding } from '../support/searchTables';
import { addWorker, markOf, workerSheet } from '../support/workforce';

let company, admin, projectId;

beforeEach(async () => {
  company = await newCompany();
  ({ admin, projectId } = company);
});

it('gives each worker a party, and pages namesakes by name', async () => {
  const added = [];
  for (const name of ['Raju', 'Anil', 'Raju']) {
    added.push(await addWorker(admin, projectId, { name }));
  }
  const first = await admin.call(workerApi.list, { projectId, limit: 2 });
  const rest = await admin.call(workerApi.list, {
    projectId,
    cursor: first.nextCursor,
  });
  expect([...first.items, ...rest.items]).toEqual([
    added[1],
    added[0],
    added[2],
  ]);
  expect(
    await admin.call(partyApi.read, { id: added[1].partyId }),
  ).toMatchObject({ type: 'worker', name: 'Anil' });
});

it('refuses pay that can’t be worked out', async () => {
  const { id } = await addWorker(admin, projectId);
  const vendor = await company.addParty({ type: 'vendor' });
  const refusalOf = async changes =>
    (await admin.refused(workerApi.update, { id, ...changes })).code;
  expect(await refusalOf({ kind: 'piece' })).toBe('pieceRateMissing');
  expect(await refusalOf({ dailyWage: null })).toBe('dailyWageMissing');
  expect(await refusalOf({ pieceRate: '40' })).toBe('dailyWageMissing');
  expect(await refusalOf({ paidBy: 'contractor' })).toBe(
    'payingContractorMissing',
  );
  expect(await refusalOf({ contractorId: vendor.id })).toBe(
    'gangNeedsContractor',
  );
});

it('dates each change of pay, logs it, and undoes it with the old pay', async () => {
  const { id, partyId } = await addWorker(admin, projectId);
  const pay = (dailyWage, startsOn) =>
    admin.call(workerApi.update, { id, dailyWage, startsOn });
  await pay('1000', daysAgo(-7));
  expect(await pay('900', undefined)).toMatchObject({
    dailyWage: '900',
    terms: [
      { startsOn: null, rate: '800' },
      { startsOn: today(), rate: '900' },
      { startsOn: daysAgo(-7), rate: '1000' },
    ],
  });
  expect((await admin.call(activityApi.list, {})).items[0]).toMatchObject({
    kind: 'dailyWage',
    subjectId: partyId,
    before: '800',
    after: '900',
  });
  expect((await pay('800.00', today())).terms).toMatchObject([
    { rate: '800' },
    { rate: '1000' },
  ]);
  expect((await pay('750', daysAgo(400))).terms).toMatchObject([
    { startsOn: null, rate: '750' },
    { rate: '1000' },
  ]);
});

it('keeps each stint, and takes no mark between two', async () => {
  const worker = await addWorker(admin, projectId);
  const { id } = worker;
  await admin.call(attendanceApi.mark, markOf(worker, daysAgo(10)));
  expect(
    await admin.refused(workerApi.leave, { id, leftAt: daysAgo(11) }),
  ).toMatchObject({ code: 'workedOffRoll' });
  await admin.call(workerApi.leave, { id, leftAt: daysAgo(9) });
  expect(
    await admin.refused(workerApi.leave, { id, leftAt: today() }),
  ).toMatchObject({
    status: 409,
    current: { leftAt: daysAgo(9) },
  });
  expect(
    await admin.refused(workerApi.rejoin, { id, joinedAt: daysAgo(9) }),
  ).toMatchObject({ code: 'rejoinsBeforeLeaving' });
  expect(
    await admin.call(workerApi.rejoin, { id, joinedAt: daysAgo(3) }),
  ).toMatchObject({
    joinedAt: daysAgo(3),
    leftAt: null,
    pastStints: [{ joinedAt: daysAgo(400), leftAt: daysAgo(9) }],
  });

  const statuses = [];
  for (const days of [9, 8, 4, 3]) {
    statuses.push(
      (await admin.send(attendanceApi.mark, markOf(worker, daysAgo(days))))
        .status,
    );
  }
  expect(statuses).toEqual([201, 422, 422, 201]);
});

it('deletes only a worker with no records', async () => {
  const [mistake, real] = [
    await addWorker(admin, projectId),
    await addWorker(admin, projectId),
  ];
  await admin.call(attendanceApi.mark, markOf(real, today()));
  await admin.call(workerApi.remove, { id: mistake.id });
  expect(await admin.refused(workerApi.remove, { id: real.id })).toMatchObject({
    code: 'inUse',
  });
  expect((await admin.call(partyApi.list, {})).items).toMatchObject([
    { id: real.partyId },
  ]);
});

it('erases a worker’s name, phone and places, and keeps their days', async () => {
  const keyed = admin.with({ 'idempotency-key': crypto.randomUUID() });
  const worker = await addWorker(keyed, projectId, {
    name: 'Zorawar Khedkar',
    phone: '98220 11223',
  });
  await keyed.call(
    attendanceApi.mark,
    markOf(worker, today(), { lat: 18.520731 }),
  );
  await keyed.call(
    workerImportApi.preview,
    workerSheet(projectId, 'Name,Wage', 'Zorawar Khedkar,800'),
  );
  const traces = () =>
    tablesHolding(['Zorawar Khedkar', '98220 11223', '18.520731']);
  expect(await traces()).not.toEqual([]);

  expect(await admin.call(workerApi.erase, { id: worker.id })).toMatchObject({
    isErased: true,
    leftAt: today(),
  });
  expect(await traces()).toEqual([]);
  expect(
    (await admin.call(attendanceApi.list, { projectId })).items,
  ).toMatchObject([{ status: 'present', lat: null }]);
  expect(
    await admin.refused(workerApi.update, { id: worker.id, name: 'Back' }),
  ).toMatchObject({ code: 'workerErased' });
});

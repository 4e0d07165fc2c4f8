import { boqApi } from '../../core/contracts/boq';
import { progressApi } from '../../core/contracts/progress';
import { projectApi } from '../../core/contracts/projects';
import { daysAgo, newCompany, today } from '../support/company';

let company, admin, projectId;
beforeEach(async () => {
  company = await newCompany();
  ({ admin, projectId } = company);
});

const descriptions = async input =>
  (await admin.call(boqApi.list, { projectId, ...input })).items.map(
    item => item.description,
  );

test('a new item joins the end of its section, and a search takes % as text', async () => {
  await company.addBoqItem({ section: 'Frame', description: 'Columns' });
  await company.addBoqItem({
    section: 'Walls',
    description: 'Blocks, 5% waste',
  });
  await company.addBoqItem({ section: 'Frame', description: 'Slabs' });
  expect(await descriptions()).toEqual([
    'Columns',
    'Slabs',
    'Blocks, 5% waste',
  ]);
  expect(await descriptions({ search: '%' })).toEqual(['Blocks, 5% waste']);
});

test('an edit changes only the fields that it gives', async () => {
  const item = await company.addBoqItem();
  expect(await admin.call(boqApi.update, { id: item.id, rate: null })).toEqual({
    ...item,
    rate: null,
  });
});

test('only an unused item can be deleted', async () => {
  const used = await company.addBoqItem({ description: 'Used' });
  const unused = await company.addBoqItem();
  await admin.call(progressApi.log, {
    boqItemId: used.id,
    qty: '1',
    date: today(),
  });
  await admin.call(boqApi.remove, { id: unused.id });
  expect(await admin.refused(boqApi.remove, { id: used.id })).toMatchObject({
    status: 422,
    code: 'inUse',
  });
  expect(await descriptions()).toEqual(['Used']);
});

test('a storekeeper gets names, but no rate or budget', async () => {
  const { id } = await company.addBoqItem();
  const storekeeper = await company.addMember('storekeeper');
  expect(await storekeeper.call(boqApi.read, { id })).toMatchObject({
    description: 'Concrete',
    rate: null,
  });
  expect(
    await storekeeper.call(projectApi.read, { id: projectId }),
  ).toMatchObject({ budget: null });
});

test('measurement lines multiply out, less deductions', async () => {
  const { id } = await company.addBoqItem();
  const measurements = [
    { number: '2', length: '4.5', breadth: '0.23', depth: '3' },
    { length: '0.9', breadth: '0.23', depth: '2.1', isDeduction: true },
  ];
  expect(
    await admin.call(progressApi.log, {
      boqItemId: id,
      measurements,
      date: today(),
    }),
  ).toMatchObject({ qty: '5.7753' });
});

test('today is the site’s day, not the server’s', async () => {
  const { id } = await company.addBoqItem();
  const entry = { boqItemId: id, qty: '1', date: daysAgo(1) };
  expect(
    await admin.at(`${daysAgo(2)}T18:29:00Z`).refused(progressApi.log, entry),
  ).toMatchObject({ code: 'futureDate' });
  expect(
    await admin.at(`${daysAgo(2)}T18:30:00Z`).call(progressApi.log, entry),
  ).toMatchObject(entry);
});

test('simultaneous entries all count', async () => {
  const { id } = await company.addBoqItem();
  await Promise.all(
    Array.from({ length: 20 }, () =>
      admin.call(progressApi.log, { boqItemId: id, qty: '0.1', date: today() }),
    ),
  );
  expect(await admin.call(boqApi.read, { id })).toMatchObject({
    installedQty: '2',
  });
});

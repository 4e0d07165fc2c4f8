import { boqApi } from '../../core/contracts/boq';
import { boqImportApi } from '../../core/contracts/boqImport';
import { createTranslator } from '../../core/locales/translator';
import { connect } from '../../server/shared/database/connect';
import { expirePreviews } from '../../server/shared/sheets/previews';
import { newCompany } from '../support/company';
import { runSql } from '../support/database';
import { csv, workbook } from '../support/sheetFiles';

const HEADER = 'Code,Description,Unit,Qty,Rate';
const BILL = csv(
  HEADER,
  ',FRAME,,,',
  '1,Columns,m³,12.5,"1,480.00"',
  '1,Beams,m³,RO,1600',
);

let company, admin, projectId;
beforeEach(async () => {
  company = await newCompany();
  ({ admin, projectId } = company);
});

const upload = (bytes, options = undefined) => ({
  projectId,
  options,
  file: new Blob([bytes]),
});
const preview = (bytes, options = undefined) =>
  admin.call(boqImportApi.preview, upload(bytes, options));
const storedItems = async () =>
  (await admin.call(boqApi.list, { projectId })).items;

test('a preview adds nothing, and its commit appends the items once', async () => {
  await company.addBoqItem();
  const { id, ...shown } = await preview(BILL);
  expect(shown).toMatchObject({
    sheets: [],
    sheet: null,
    headerRow: 1,
    columns: {
      code: 'A',
      description: 'B',
      unit: 'C',
      quantity: 'D',
      rate: 'E',
    },
    itemCount: 2,
    pricedItems: 1,
    total: '18500.00',
    problems: [],
    importedAt: null,
  });
  expect(await storedItems()).toHaveLength(1);

  await admin.call(boqImportApi.commit, { id });
  expect(
    await admin.refused(boqImportApi.commit, { id, confirmDuplicate: true }),
  ).toMatchObject({ status: 409, current: { id, itemCount: 2 } });
  expect(await storedItems()).toMatchObject([
    { description: 'Concrete' },
    {
      section: 'FRAME',
      code: '1',
      description: 'Columns',
      unit: 'm³',
      plannedQty: '12.5',
      rate: '1480',
    },
    {
      section: 'FRAME',
      code: '1',
      description: 'Beams',
      plannedQty: null,
      rate: '1600',
    },
  ]);
});

test('options choose the sheet, header, columns and decimal mark', async () => {
  const file = await workbook({
    Civil: [HEADER.split(','), ['1', 'Walls', 'm2', 1, 1]],
    Ducts: [
      ['Tender'],
      ['What', 'Many', 'Buy', 'Fit'],
      ['Duct', '1,500', 80, 20],
    ],
  });
  const options = {
    sheet: 'Ducts',
    headerRow: 2,
    decimalMark: ',',
    columns: { description: 'A', quantity: 'B', rate: 'C+D' },
  };
  expect(await preview(file, options)).toMatchObject({
    ...options,
    sheets: ['Civil', 'Ducts'],
    total: '150.00',
    problems: [],
  });
});

test('unreadable rows are named, and skipped only with consent', async () => {
  const { id, problems } = await preview(
    csv(HEADER, '1,Slab,m2,#REF!,90', '2,Roof,m2,10,90'),
  );
  expect(problems).toMatchObject([
    {
      row: 2,
      outcome: 'skipped',
      detail: 'Column D holds the spreadsheet error #REF!',
    },
  ]);
  expect(await admin.refused(boqImportApi.commit, { id })).toMatchObject({
    status: 422,
    code: 'importSkipsRows',
  });
  expect(await storedItems()).toEqual([]);
  await admin.call(boqImportApi.commit, { id, skipProblems: true });
  expect(await storedItems()).toMatchObject([{ description: 'Roof' }]);
});

test('the same sheet twice asks first, even at once or saved anew', async () => {
  const files = [BILL, csv('Tower B', BILL.toString())];
  const previews = [await preview(files[0]), await preview(files[1])];
  const answers = await Promise.all(
    previews.map(({ id }) => admin.send(boqImportApi.commit, { id })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);

  const imported = files[answers.findIndex(({ ok }) => ok)];
  const { id, importedAt } = await preview(imported, {
    columns: { code: null },
  });
  expect(importedAt).toMatch(/^\d{4}-.+Z$/);
  expect(await admin.refused(boqImportApi.commit, { id })).toMatchObject({
    code: 'importedBefore',
  });
  await admin.call(boqImportApi.commit, { id, confirmDuplicate: true });
  expect(await storedItems()).toHaveLength(4);
});

test('a commit that fails at its last item adds nothing', async () => {
  const { id } = await preview(BILL);
  await runSql(
    `update sheet_imports set items = replace(items::text, '"Beams"', 'null')::json where id = $1`,
    [id],
  );
  await admin.refused(boqImportApi.commit, { id });
  expect(await storedItems()).toEqual([]);
  expect((await preview(BILL)).importedAt).toBeNull();
});

test('bad files and options are refused by name', async () => {
  const refusal = (bytes, options = undefined) =>
    admin.refused(boqImportApi.preview, upload(bytes, options));
  expect(await refusal(csv('%PDF-1.7'))).toMatchObject({
    status: 422,
    code: 'notASheet',
  });
  expect(
    await refusal(csv(HEADER, '1,Wall,m2,1,1\n'.repeat(25_000))),
  ).toMatchObject({
    status: 413,
    detail: expect.stringContaining('20,000 rows'),
  });
  expect(await refusal(Buffer.alloc(10 * 2 ** 20 + 1))).toMatchObject({
    status: 413,
    detail: expect.stringContaining('10 MB'),
  });
  expect(await refusal(BILL, '{oops')).toMatchObject({
    status: 400,
    errors: { options: expect.any(String) },
  });
  expect((await refusal(BILL, { columns: { rate: '5' } })).errors).toEqual({
    'options.columns.rate': expect.stringContaining('E+F'),
  });
  const { id } = await preview(csv(HEADER));
  expect(await admin.refused(boqImportApi.commit, { id })).toMatchObject({
    status: 422,
    code: 'nothingToImport',
  });
});

test('only the company’s own admins and engineers import', async () => {
  const { id } = await preview(BILL);
  for (const [caller, status] of [
    [(await newCompany()).admin, 404],
    [await company.addMember('storekeeper'), 403],
  ]) {
    expect(
      await caller.refused(boqImportApi.preview, upload(BILL)),
    ).toMatchObject({ status });
    expect(await caller.refused(boqImportApi.commit, { id })).toMatchObject({
      status,
    });
  }
  const engineer = await company.addMember('engineer');
  expect(await engineer.call(boqImportApi.commit, { id })).toMatchObject({
    itemCount: 2,
  });
});

test('a preview expires after a day, and the trace of an import stays', async () => {
  const [committed, stale, fresh] = [
    await preview(BILL),
    await preview(BILL),
    await preview(BILL),
  ];
  await admin.call(boqImportApi.commit, { id: committed.id });
  await runSql(
    `update sheet_imports set created_at = now() - interval '25 hours' where id = any($1)`,
    [[committed.id, stale.id]],
  );
  const database = connect(process.env.TEST_DATABASE_URL, () => {});
  await expirePreviews.run({
    database,
    translator: createTranslator(),
    ports: { clock: { now: () => new Date().toISOString() } },
  });
  await database.pool.end();

  expect(
    await admin.refused(boqImportApi.commit, { id: stale.id }),
  ).toMatchObject({ status: 404 });
  expect(
    await admin.refused(boqImportApi.commit, { id: fresh.id }),
  ).toMatchObject({ code: 'importedBefore' });
});

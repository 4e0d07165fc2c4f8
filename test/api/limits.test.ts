import { randomUUID } from 'node:crypto';
import { zipSync } from 'fflate';
import { boqImportApi } from '../../core/contracts/boqImport';
import { partyApi } from '../../core/contracts/parties';
import { photosApi } from '../../core/contracts/photos';
import { progressApi } from '../../core/contracts/progress';
import { reportApi } from '../../core/contracts/reports';
import { syncApi } from '../../core/contracts/sync';
import { drawPhoto } from '../../dev/sample/photos';
import { builtServers } from '../support/builtServers';
import { newCompany, today } from '../support/company';
import { runSql } from '../support/database';
import { withSheetXml, workbook } from '../support/sheetFiles';
import { queued } from '../support/sync';

const MEGABYTE = 2 ** 20;

const { databaseUrl, start } = builtServers();

async function underMemoryCap() {
  const { visitor } = await start({ NODE_OPTIONS: '--max-old-space-size=200' });
  return newCompany({ client: visitor });
}

const many = (length, make) => Array.from({ length }, make);
const boqOf = rows =>
  new Blob([
    'Description,Unit,Quantity,Rate',
    many(rows, (_, row) => `\nWall ${row},m2,10,5`).join(''),
  ]);

/** A small JPEG whose header claims 60,000 pixels each way. */
async function swollenPhoto() {
  const bytes = Buffer.from(await drawPhoto());
  const frame = bytes.indexOf('ffc0', 'hex');
  return new Blob([bytes.fill('ea60', frame + 5, frame + 9, 'hex')]);
}

test('a server with little memory refuses what is past each limit, names the limit and lives', async () => {
  const { admin, projectId, addBoqItem, addParty } = await underMemoryCap();
  const entry = { boqItemId: (await addBoqItem()).id, qty: '1', date: today() };
  const photo = file => [photosApi.upload, { id: randomUUID(), file }];
  const sheet = (...parts) => [
    boqImportApi.preview,
    { projectId, file: new Blob(parts) },
  ];
  const farCell = withSheetXml(
    await workbook({ BOQ: [['Description']] }),
    xml =>
      xml.replace(
        '</sheetData>',
        '<row r="9000"><c r="XFD9000"><v>1</v></c></row>$&',
      ),
  );

  for (const [limit, operation, input] of [
    ['15 MB', ...photo(new Blob([Buffer.alloc(15 * MEGABYTE + 1)]))],
    ['15 MB', ...photo(new Blob([Buffer.alloc(60 * MEGABYTE)]))],
    ['65 megapixels', ...photo(await swollenPhoto())],
    [
      '10',
      progressApi.log,
      { ...entry, photoIds: many(11, () => randomUUID()) },
    ],
    ['10 MB', ...sheet(Buffer.alloc(10 * MEGABYTE + 1))],
    ['100 MB', ...sheet(zipSync({ 'a.xml': new Uint8Array(101 * MEGABYTE) }))],
    ['20,000 rows', ...sheet(boqOf(300_000))],
    ['cells', ...sheet(farCell)],
    [
      '500',
      syncApi.send,
      {
        deviceId: 'a phone',
        items: many(501, () => queued('progress', entry)),
      },
    ],
    ['1 MB', partyApi.create, { type: 'vendor', name: 'x'.repeat(MEGABYTE) }],
  ]) {
    const {
      status,
      detail,
      errors = {},
    } = await admin.refused(operation, input);
    expect([detail, ...Object.values(errors)].join()).toContain(limit);
    expect([400, 413, 422]).toContain(status);
  }
  await addParty();
});

test('a report too long for a PDF is refused, and still comes as CSV', async () => {
  const { admin, projectId, addBoqItem } = await underMemoryCap();
  const { id } = await admin.call(boqImportApi.preview, {
    projectId,
    file: boqOf(20_000),
  });
  await admin.call(boqImportApi.commit, { id });
  await addBoqItem();
  await runSql(
    `insert into progress_entries (company_id, id, project_id, boq_item_id, qty, date, created_by, captured_at, received_at)
     select company_id, id, project_id, id, 1, $1, $2, now(), now() from boq_items`,
    [today(), admin.user.id],
    databaseUrl,
  );
  const report = {
    template: 'progress',
    projectId,
    from: today(),
    to: today(),
  };

  expect(
    (await admin.refused(reportApi.file, { ...report, format: 'pdf' })).detail,
  ).toContain('20,000');
  const csv = await admin.send(reportApi.file, { ...report, format: 'csv' });
  expect(await csv.text()).toContain('Wall 19999');
});

test('a crowd of imports leaves connections for other calls', async () => {
  const { admin, projectId } = await underMemoryCap();
  const file = boqOf(500);
  const imports = many(20, () =>
    admin.call(boqImportApi.preview, { projectId, file }),
  );
  await Promise.race(imports);

  const [{ count }] = await runSql(
    `select count(*)::int from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
    [],
    databaseUrl,
  );
  expect(count).toBeLessThan(8);
  await Promise.all(imports);
});

import { expect, test } from '@jest/globals';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { progressApi } from '../../core/contracts/progress';
import { reportApi } from '../../core/contracts/reports';
import { reportTemplateApi } from '../../core/contracts/reportTemplates';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { workerApi } from '../../core/contracts/workers';
import { REPORT_KEYS } from '../../core/domain/reportSources';
import { uploadPhoto } from '../../dev/sample/photos';
import { daysAgo, newCompany } from '../support/company';
import { siteWithContractor } from '../support/fieldNotes';
import { newLedger } from '../support/ledger';
import { day, newPayroll } from '../support/payroll';
import { csvOf, pdfOf, request, xlsxOf } from '../support/reports';
import { newStore } from '../support/stock';
import { addCrew } from '../support/workforce';

test('4 present, 3 half, 1 absent and 2 unmarked at 655: the muster shows 4, 3, 1 and the register 3,602.50', async () => {
  const site = await newPayroll();
  const worker = await site.hire({ name: 'Anil More', dailyWage: '655' });
  await site.hire({ name: 'Joined later', joinedAt: day(11) });
  const statuses = 'present present present present half half half absent';
  for (const [at, status] of statuses.split(' ').entries()) {
    await site.mark(worker, at + 1, { status });
  }
  await site.mark(worker, 11);
  const period = { from: day(1), to: day(10) };

  const { rows } = await csvOf(site.admin, request(site, 'attendance', period));
  expect(rows.map(row => row.Worker)).toEqual([
    'Anil More',
    'Ramesh Jadhav',
    'Total',
  ]);
  expect(rows[0]).toMatchObject({
    [day(1)]: 'P',
    [day(5)]: 'H',
    [day(8)]: 'A',
    [day(9)]: '',
    Present: '4',
    Half: '3',
    Absent: '1',
  });
  expect(rows[2]).toMatchObject({
    [day(1)]: '1',
    [day(5)]: '0.5',
    [day(8)]: '0',
    'Days worked': '5.5',
  });

  const register = () => csvOf(site.admin, request(site, 'payroll', period));
  const draft = await site.preview(1, 10);
  expect((await register()).rows).toEqual([]);
  const run = await site.approve(draft);
  expect((await register()).rows).toMatchObject([
    {
      Worker: 'Anil More',
      'Days worked': '5.5',
      Gross: '3602.50',
      Signature: '',
    },
    { Worker: 'Total', 'Net pay': '3602.50' },
  ]);
  await site.offset(run.lines[0]);
  expect((await register()).rows).toEqual([]);
});

test('progress splits each item’s work at the period’s ends', async () => {
  const site = await newCompany();
  const { id: boqItemId } = await site.addBoqItem();
  await site.addBoqItem({ code: 'C2', plannedQty: null, rate: null });
  for (const [qty, ago] of [
    ['10', 9],
    ['25', 5],
    ['40', 0],
  ]) {
    await site.admin.call(progressApi.log, {
      boqItemId,
      qty,
      date: daysAgo(ago),
    });
  }
  const { rows, facts } = await csvOf(
    site.admin,
    request(site, 'progress', { from: daysAgo(5), to: daysAgo(1) }),
  );
  expect(rows).toMatchObject([
    { 'Done in period': '25', 'Done to date': '35', '% done': '35' },
    { Code: 'C2', '% done': '', 'Value to date': '' },
    { 'Value in period': '1250.00', 'Value to date': '1750.00' },
  ]);
  expect(facts['Complete at the period’s end']).toBe('35');
});

test('stock runs from opening to closing, and its cost is the admin’s alone', async () => {
  const store = await newStore();
  const { admin, move } = store;
  await move('receive', '100', { date: daysAgo(9) });
  await move('receive', '50', { date: daysAgo(3), rejectedQty: '7' });
  await move('issue', '40', { date: daysAgo(3) });
  await move('return', '5', { date: daysAgo(2) });
  await move('wastage', '2', { date: daysAgo(2) });
  await admin.call(stockCountApi.approve, await store.count('110', daysAgo(1)));
  await move('issue', '9');
  const period = { from: daysAgo(5), to: daysAgo(1) };

  expect(
    (await csvOf(admin, request(store, 'materials', period))).rows[0],
  ).toMatchObject({
    Opening: '100',
    Received: '50',
    Issued: '40',
    Returned: '5',
    Wasted: '2',
    'Count difference': '-3',
    Closing: '110',
    'Wastage %': '5',
    'Cost of use': '14000.00',
    'Closing value': '44000.00',
  });
  expect(
    (await csvOf(admin, request(store, 'daily', period))).rows.at(-1),
  ).toMatchObject({ Record: 'Count difference', Quantity: '-3' });
  expect(
    (await csvOf(admin, request(store, 'reconciliation', period))).rows[0],
  ).toMatchObject({
    Received: '150',
    Issued: '35',
    Unexplained: '3',
    Closing: '110',
    'Cost of losses': '2000.00',
  });
  const engineer = await store.addMember('engineer');
  for (const template of ['materials', 'reconciliation']) {
    const { columns } = await engineer.call(
      reportApi.preview,
      request(store, template),
    );
    expect(columns.map(column => column.kind)).not.toContain('money');
  }
});

test('quality shows photos, place and what stays charged, and a contractor only their own', async () => {
  const site = await siteWithContractor();
  const { admin } = site;
  const note = await site.addNote({ photoIds: [await uploadPhoto(admin)] });
  await admin.call(fieldNoteApi.charge, { id: note.id });
  const rival = await site.addParty({ name: 'Rival Works' });
  const rivals = await site.addNote({
    partyId: rival.id,
    lat: null,
    lng: null,
    penalty: '70',
  });

  expect((await csvOf(admin, request(site, 'quality'))).rows).toMatchObject([
    { Place: '18.52030°N 73.85040°E', Outcome: 'Charged', Charged: '5000.00' },
    { Place: 'Location unavailable', Outcome: '', Charged: '' },
    { Penalty: '5070.00', Charged: '5000.00' },
  ]);

  await admin.call(fieldNoteApi.charge, { id: rivals.id });
  const contractor = await site.addMember('contractor', site.partyId);
  for (const template of ['quality', 'ledger']) {
    const { text, imageCount } = await pdfOf(
      contractor,
      request(site, template),
    );
    expect(text).toContain('₹5,000.00');
    expect(text).not.toMatch(/Rival|70\.00/);
    expect(imageCount).toBe(template === 'quality' ? 1 : 0);
  }
});

test('a long daily report’s preview counts the rows that its file has beyond it', async () => {
  const site = await newPayroll();
  const { id: boqItemId } = await site.addBoqItem();
  for (let number = 5; number <= 40; number++) {
    await site.mark(site.worker, number);
    await site.admin.call(progressApi.log, {
      boqItemId,
      qty: '1',
      date: day(number),
    });
  }
  const asked = request(site, 'daily', { from: day(1) });
  const { lines, linesLeftOut } = await site.admin.call(
    reportApi.preview,
    asked,
  );
  expect(lines).toHaveLength(50);
  expect(lines.filter(line => !line.role).length + linesLeftOut).toBe(72);
  expect((await csvOf(site.admin, asked)).rows).toHaveLength(72);
});

test('a preview that leaves rows out has the totals of the whole file', async () => {
  const site = await newPayroll();
  const crew = await addCrew(site, 60);
  await Promise.all(
    crew.map(async (worker, at) => {
      const status = ['present', 'half', 'absent'][at % 3];
      const otHours = status === 'absent' ? '0' : '1.5';
      await site.mark(worker, 36 + (at % 5), { status, otHours });
      const { id: boqItemId } = await site.addBoqItem({ rate: `${at}.335` });
      await site.admin.call(progressApi.log, {
        boqItemId,
        qty: `${at}.5`,
        date: day(1 + (at % 40)),
      });
    }),
  );
  const columns = ['plannedQty', 'qtyBefore', 'qtyInPeriod', 'qtyToDate'];
  const { id: quantities } = await site.admin.call(reportTemplateApi.create, {
    name: 'Quantities',
    source: 'progress',
    columns: ['description', ...columns],
    totals: columns,
  });

  for (const template of ['attendance', 'progress', quantities]) {
    const asked = request(site, template, { to: day(39) });
    const { lines, linesLeftOut } = await site.admin.call(
      reportApi.preview,
      asked,
    );
    const { head, rows } = await csvOf(site.admin, asked);
    expect(linesLeftOut).toBeGreaterThan(1);
    expect(lines.length + linesLeftOut).toBe(rows.length);
    expect(lines.at(-1).cells.slice(1)).toEqual(
      head.slice(1).map(label => rows.at(-1)[label] || null),
    );
  }
});

test('a day’s report, productivity and turnover come from the site’s records', async () => {
  const site = await newPayroll();
  const { admin, worker } = site;
  const { id: boqItemId } = await site.addBoqItem();
  await site.mark(worker, 39, { otHours: '2' });
  await site.mark(worker, 40, { status: 'half' });
  await admin.call(progressApi.log, { boqItemId, qty: '30', date: day(39) });
  const leaver = await site.hire({ name: 'Anil More' });
  await admin.call(workerApi.leave, { id: leaver.id, leftAt: day(39) });
  const read = template =>
    csvOf(admin, request(site, template, { from: day(39) }));

  expect((await read('daily')).rows).toMatchObject([
    {
      Date: day(39),
      Record: 'Labour',
      Description: 'Workers: 1 present, 2 h overtime',
    },
    {
      Date: day(39),
      Record: 'Work done',
      Description: 'C1 Concrete',
      Quantity: '30',
    },
    { Date: day(40), Record: 'Labour', Quantity: '0.5' },
  ]);
  expect((await read('productivity')).rows).toMatchObject([
    { 'Days worked': '1.5', 'Value per day worked': '1000.00' },
  ]);
  expect((await read('turnover')).facts).toMatchObject({
    'Average headcount': '1.5',
    'Turnover %': '66.67',
  });
});

test('every report of an empty project comes in every format, over any period', async () => {
  const site = await newCompany();
  for (const template of REPORT_KEYS) {
    const asked = request(site, template, {
      from: '1970-01-01',
      to: '2199-12-31',
    });
    expect((await pdfOf(site.admin, asked)).text).toContain('Rao Builders');
    expect((await xlsxOf(site.admin, asked)).facts.Project).toBe('Lake View');
    expect(
      (await csvOf(site.admin, { ...asked, from: '2190-01-01' })).rows,
    ).toEqual([]);
  }
});

test('a request that can’t be met names its fault', async () => {
  const site = await newLedger();
  const errorsOf = async fields =>
    (
      await site.admin.refused(
        reportApi.file,
        request(site, 'progress', { format: 'pdf', ...fields }),
      )
    ).errors;
  expect(await errorsOf({ template: 'constructor' })).toHaveProperty(
    'template',
  );
  expect(await errorsOf({ format: 'docx' })).toHaveProperty('format');
  expect(await errorsOf({ to: daysAgo(90) })).toHaveProperty('to');
  expect(await errorsOf({ partyId: site.partyId })).toHaveProperty('partyId');
});

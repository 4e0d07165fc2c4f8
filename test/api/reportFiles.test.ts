import { expect, test } from '@jest/globals';
import { strFromU8, unzipSync } from 'fflate';
import { partyApi } from '../../core/contracts/parties';
import { reportApi } from '../../core/contracts/reports';
import { newBilling } from '../support/bills';
import { daysAgo, newCompany, today } from '../support/company';
import { runSql } from '../support/database';
import { newLedger } from '../support/ledger';
import { day, newPayroll } from '../support/payroll';
import { csvOf, pdfOf, request, xlsxOf } from '../support/reports';
import { addCrew } from '../support/workforce';

test('Hindi names, a comma, quotes and ₹ survive, with the same total everywhere', async () => {
  const site = await newBilling({ name: 'भवन 2' });
  const { admin, partyId: id } = site;
  const name = 'निर्माण, Block "B"';
  await admin.call(partyApi.update, { id, name });
  await site.post({ amount: '123456.50' });
  const asked = request(site, 'ledger', { from: today() });

  const pdf = await pdfOf(admin, asked);
  expect(pdf.name).toBe(`Ledger भवन 2 ${today()}.pdf`);
  expect(pdf.text).toContain('भवन 2');
  // A PDF keeps a syllable's signs in the order in which they are drawn.
  const [, drawn] = /([\p{sc=Devanagari} ]+),\s+Block\s+"B"/u.exec(pdf.text);
  expect([...drawn.replaceAll(' ', '')].sort()).toEqual([...'निर्माण'].sort());
  expect(pdf.text).toContain('Total ₹1,23,456.50');

  const csv = await csvOf(admin, asked);
  expect(csv.name).toBe(`Ledger भवन 2 ${today()}.csv`);
  expect(csv.rows).toMatchObject([
    { Party: name, Credit: '123456.50' },
    { Credit: '123456.50' },
  ]);
  expect((await xlsxOf(admin, asked)).rows).toMatchObject([
    { Party: name, Date: new Date(today()) },
    { Date: 'Total', Credit: 123456.5 },
  ]);
  expect(
    (await admin.call(reportApi.preview, asked)).lines.at(-1).cells,
  ).toContain('123456.50');
});

test('text that looks like a formula stays text, and a negative amount stays a number', async () => {
  const site = await newLedger();
  const reasons = [
    '=1+1',
    '+91 crane',
    '-5',
    '@home',
    '=1\n+2',
    'bell \u0007 <b>&',
  ];
  for (const reason of reasons) {
    await site.debit('5', { reason });
  }
  const csv = await csvOf(site.admin, request(site, 'ledger'));
  expect(csv.rows.slice(0, 5).map(row => row.Reason)).toEqual(
    reasons.slice(0, 5).map(reason => `'${reason}`),
  );
  expect(csv.rows[0]['Party’s balance']).toBe('-5.00');

  const xlsx = await xlsxOf(site.admin, request(site, 'ledger'));
  expect(xlsx.rows.slice(0, 5).map(row => row.Reason)).toEqual(
    reasons.slice(0, 5),
  );
  expect(xlsx.rows[0]['Party’s balance']).toBe(-5);
  const xml = Object.values(unzipSync(xlsx.bytes))
    .map(part => strFromU8(part))
    .join();
  expect(xml).not.toContain('<f>');
  expect(xml).not.toContain('\u0007');
});

test('a figure too long for a spreadsheet keeps every digit', async () => {
  const site = await newLedger({ currency: 'KWD' });
  await site.debit('999999999999999.999');
  const { rows } = await xlsxOf(site.admin, request(site, 'ledger'));
  expect(rows[0].Debit).toBe('999999999999999.999');
});

test('every page has the letterhead, the table’s head and its number; the preview totals rows that it leaves out', async () => {
  const site = await newPayroll({ name: 'A/B: "east"' });
  const crew = await addCrew(site, 70);
  await site.mark(
    crew.find(worker => worker.name === 'Worker 0070'),
    40,
  );
  const asked = request(site, 'attendance');

  const { pages, name } = await pdfOf(site.admin, asked);
  expect(name).toMatch(/^Attendance A B east [\d -]+\.pdf$/);
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, at) => {
    expect(page).toMatch(/Rao Builders.*A\/B: "east".*Worker Trade.*Present/s);
    expect(page).toContain(`Page ${at + 1} / ${pages.length}`);
  });
  expect(new Set(pages.join().match(/Worker\s\d{4}/g)).size).toBe(70);

  const { lines, linesLeftOut } = await site.admin.call(
    reportApi.preview,
    asked,
  );
  expect(lines.length + linesLeftOut).toBe(72);
  expect(lines.at(-1).cells.slice(-5)).toEqual(['1', '0', '0', '1', '0']);
});

test('a muster roll of several months is printed month by month', async () => {
  const site = await newPayroll();
  await site.mark(site.worker, 1);
  await site.mark(site.worker, 40, { status: 'half' });
  const asked = request(site, 'attendance', { from: daysAgo(300) });
  expect((await pdfOf(site.admin, asked)).text).toMatch(
    /Jadhav P.*Jadhav H.*The whole period.*Jadhav 1 1 0 1\.5/s,
  );
  expect((await csvOf(site.admin, asked)).head.slice(2, -5)).toEqual(
    Array.from({ length: 40 }, (_, at) => day(at + 1)),
  );
});

test('long text runs over pages and loses no word, in any script that has a font', async () => {
  const site = await newCompany();
  const words = Array.from({ length: 500 }, (_, at) => `w${at}`);
  const scripts =
    'شركة (البناء) 12 নির্মাণ બાંધકામ ਉਸਾਰੀ ನಿರ್ಮಾಣ നിർമ്മാണം கட்டுமானம் నిర్మాణం श्री कृष्णा Стройка';
  await site.addBoqItem({ description: words.join('\n') });
  await site.addBoqItem({ description: `${scripts} ${'x'.repeat(900)}` });
  const { text } = await pdfOf(
    site.admin.with({ 'accept-language': 'hi' }),
    request(site, 'progress'),
  );
  expect(text.match(/w\d+/g)).toEqual(words);
  expect(text.match(/x/g)).toHaveLength(900);
  expect(text).toContain('कोड');
  expect(text).not.toContain('\0');
});

test('a PDF past its limit is refused by name, and the CSV still comes', async () => {
  const site = await newCompany();
  await runSql(`
    insert into boq_items (company_id, id, project_id, position, description)
    select '${site.companyId}', gen_random_uuid(), '${site.projectId}', n, 'Item'
    from generate_series(1, 20001) n`);
  const asked = request(site, 'progress');
  const problem = await site.admin.refused(reportApi.file, {
    ...asked,
    format: 'pdf',
  });
  expect(problem).toMatchObject({ status: 422, code: 'reportTooLong' });
  expect(problem.detail).toContain('20,000');
  expect((await csvOf(site.admin, asked)).rows).toHaveLength(20002);
});

test.each([
  ['INR', '1234567.5', /₹12,34,567\.50/],
  ['KWD', '1234567.505', /KWD\s1,234,567\.505/],
])(
  'in %s, an amount can be copied whole from a PDF',
  async (currency, amount, written) => {
    const site = await newLedger({ currency });
    await site.debit(amount);
    expect((await pdfOf(site.admin, request(site, 'ledger'))).text).toMatch(
      written,
    );
  },
);

import { expect, test } from '@jest/globals';
import { partyApi } from '../../core/contracts/parties';
import { reportApi } from '../../core/contracts/reports';
import { reportTemplateApi } from '../../core/contracts/reportTemplates';
import { newCompany } from '../support/company';
import { newLedger } from '../support/ledger';
import { csvOf, pdfOf, request } from '../support/reports';

const DEBITS = {
  name: 'Debits',
  source: 'ledger',
  columns: ['party', 'reason', 'debit'],
  totals: ['debit'],
};
const STOCK = {
  name: 'Stock',
  source: 'materials',
  columns: ['material', 'closing', 'closingValue'],
};

test('a template filters, groups, totals and orders, and keeps namesakes apart', async () => {
  const site = await newLedger();
  const { admin } = site;
  const { id: partyId } = await site.addParty();
  await site.debit('9', { reason: 'Small' });
  await site.debit('20', { reason: 'Middling' });
  await site.debit('30', { reason: 'Other firm', partyId });
  await site.debit('100', { reason: 'Large' });
  await site.advance('500');
  const { id } = await admin.call(reportTemplateApi.create, {
    ...DEBITS,
    filters: [
      { column: 'entryKind', test: 'is', value: 'debitNote' },
      { column: 'debit', test: 'atLeast', value: '10' },
    ],
    groupBy: 'party',
    sortBy: 'debit',
    isDescending: true,
  });
  const rowsFor = async client =>
    (await csvOf(client, request(site, id))).rows.map(Object.values);

  expect(await rowsFor(admin)).toEqual([
    ['Contractor A', 'Large', '100.00'],
    ['Contractor A', 'Middling', '20.00'],
    ['Total: Contractor A', '', '120.00'],
    ['Contractor A', 'Other firm', '30.00'],
    ['Total: Contractor A', '', '30.00'],
    ['Total', '', '150.00'],
  ]);
  expect(
    (await rowsFor(admin.with({ 'accept-language': 'hi' }))).at(-1),
  ).toEqual(['कुल', '', '150.00']);
  const { text } = await pdfOf(admin, request(site, id));
  expect(text).toMatch(/Debits.*Debit is at least\s₹10\.00.*Total ₹150\.00/s);
  expect(text).not.toContain('Closing balance');

  await admin.call(reportTemplateApi.update, { id, isSummary: true });
  expect((await rowsFor(admin)).map(row => row[2])).toEqual([
    '120.00',
    '30.00',
    '150.00',
  ]);

  await admin.call(reportTemplateApi.update, {
    id,
    filters: [{ column: 'party', test: 'is', value: partyId }],
  });
  await admin.call(partyApi.update, { id: partyId, name: 'Renamed' });
  expect((await rowsFor(admin))[0]).toEqual(['Renamed', '', '30.00']);
});

test('a template shows no role more than its source would, and only its maker or an admin changes it', async () => {
  const site = await newCompany();
  const { admin } = site;
  const keeper = await site.addMember('storekeeper');
  const save = fields => admin.call(reportTemplateApi.create, fields);
  const byValue = { ...STOCK, name: 'By value', sortBy: 'closingValue' };
  const stock = await save(STOCK);
  const statusOf = async (operation, input) =>
    (await keeper.refused(operation, input)).status;

  for (const hidden of [DEBITS, byValue]) {
    expect(await statusOf(reportTemplateApi.create, hidden)).toBe(403);
    expect(
      await statusOf(reportApi.preview, request(site, (await save(hidden)).id)),
    ).toBe(403);
  }
  expect((await keeper.call(reportTemplateApi.list, {})).items).toEqual([
    stock,
  ]);
  expect((await csvOf(keeper, request(site, stock.id))).head).toEqual([
    'Material',
    'Closing',
  ]);
  expect(
    await statusOf(reportTemplateApi.update, { id: stock.id, name: 'Mine' }),
  ).toBe(403);
  expect(await statusOf(reportTemplateApi.remove, { id: stock.id })).toBe(403);
});

test('a template that could not be drawn is refused at its field', async () => {
  const { admin } = await newCompany();
  const { id } = await admin.call(reportTemplateApi.create, DEBITS);
  const filter = (column, check, value) => ({
    filters: [{ column, test: check, value }],
  });
  for (const [field, changes] of [
    ['columns', { columns: [] }],
    ['columns', { columns: ['debit', 'gross'] }],
    ['totals', { totals: ['party'] }],
    ['totals', { isSummary: true }],
    ['groupBy', { groupBy: 'date' }],
    ['filters.0.value', filter('debit', 'atLeast', 'ten')],
    ['filters.0.value', filter('party', 'is', 'Contractor A')],
    ['filters.0.test', filter('entryKind', 'contains', 'bill')],
  ]) {
    const { errors } = await admin.refused(reportTemplateApi.update, {
      id,
      ...changes,
    });
    expect(Object.keys(errors)).toContain(field);
  }
  const { code } = await admin.refused(reportTemplateApi.create, {
    ...STOCK,
    name: 'debits',
  });
  expect(code).toBe('templateNameTaken');
});

import { expect, test } from '@jest/globals';
import { changeOrderApi } from '../../core/contracts/changeOrders';
import { clientReceiptApi } from '../../core/contracts/clientReceipts';
import { advanceApi } from '../../core/contracts/advances';
import { reportApi } from '../../core/contracts/reports';
import { daysAgo, today } from '../support/company';
import { newLedger } from '../support/ledger';
import { csvOf, request } from '../support/reports';
import { siteClock } from '../support/workforce';

test('a statement runs from opening to closing balance by the site’s days, and carries the chain’s head', async () => {
  const site = await newLedger();
  const { admin, projectId, partyId } = site;
  const advanceAt = (date, time, amount) =>
    admin
      .at(siteClock(date, time))
      .call(advanceApi.give, { projectId, partyId, amount, date });
  await advanceAt(daysAgo(3), '23:59', '100');
  await advanceAt(daysAgo(2), '00:01', '20');
  await advanceAt(daysAgo(1), '00:01', '3');
  const head = (await site.entries()).at(-1);

  const { rows, facts } = await csvOf(
    admin,
    request(site, 'ledger', { from: daysAgo(2), to: daysAgo(2) }),
  );
  expect(rows).toMatchObject([
    {
      Date: daysAgo(2),
      Entry: 'Advance',
      Debit: '20.00',
      'Party’s balance': '-120.00',
    },
    { Date: 'Total', Credit: '0.00', Debit: '20.00' },
  ]);
  expect(facts).toMatchObject({
    'Opening balance': '-100.00',
    'Closing balance': '-120.00',
    'Head of the chain: entry': '3',
    'Head of the chain: hash': head.hash,
  });
});

test('a long statement’s preview has the totals and the row count of its file', async () => {
  const site = await newLedger();
  for (let count = 1; count <= 52; count++) {
    await site.advance(`${count}.01`);
  }
  await site.debit('70');
  await site.offset((await site.entries()).at(-1).id, '30');
  const asked = request(site, 'ledger');

  const { lines, linesLeftOut } = await site.admin.call(
    reportApi.preview,
    asked,
  );
  const { rows } = await csvOf(site.admin, asked);
  expect(lines.length + linesLeftOut).toBe(rows.length);
  expect(lines[49].cells.at(-1)).toBe(rows[49]['Party’s balance']);
  expect(lines.at(-1).cells.filter(Boolean)).toEqual(['30.00', '1448.52']);
  expect(rows.at(-1)).toMatchObject({ Credit: '30.00', Debit: '1448.52' });
});

test('cash flow sets what came in against what was paid', async () => {
  const site = await newLedger();
  const { admin, projectId } = site;
  await admin.call(clientReceiptApi.create, {
    projectId,
    amount: '700',
    date: today(),
  });
  await site.advance('1000');
  const { rows } = await csvOf(
    admin,
    request(site, 'cashFlow', { from: '1970-01-01', to: '2199-12-31' }),
  );
  expect(rows).toHaveLength(2);
  expect(rows[1]).toMatchObject({
    'From the client': '700.00',
    Advances: '1000.00',
    'Net cash': '-300.00',
  });
});

test('variations total what was approved, and a contractor sees no draft', async () => {
  const site = await newLedger();
  const { admin, projectId, partyId } = site;
  const engineer = await site.addMember('engineer');
  const raise = (amount, reason) =>
    engineer.call(changeOrderApi.create, {
      projectId,
      partyId,
      amount,
      reason,
    });
  const { id } = await raise('900', 'Deeper footing');
  await engineer.call(changeOrderApi.verify, { id });
  await admin.call(changeOrderApi.approve, { id });
  await raise('50', 'Still a draft');

  const { rows, facts } = await csvOf(admin, request(site, 'variations'));
  expect(rows.map(row => row['Amount approved'])).toEqual([
    '900.00',
    '0.00',
    '900.00',
  ]);
  expect(facts['Amount waiting']).toBe('50.00');
  const contractor = await site.addMember('contractor', partyId);
  const theirs = await csvOf(contractor, request(site, 'variations'));
  expect(JSON.stringify(theirs)).not.toMatch(/Still a draft|50\.00/);
});

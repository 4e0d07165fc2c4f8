import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import { beneficiaryApi } from '../../core/contracts/beneficiaries';
import { payoutBatchApi } from '../../core/contracts/payoutBatches';
import { payoutApi } from '../../core/contracts/payouts';
import { ACCOUNT, newPayer, PIN, resultSheet } from '../support/payouts';

const readCsv = text => Papa.parse(text, { header: true }).data;
const readXml = text =>
  new XMLParser({ parseTagValue: false }).parse(text, true).Document
    .CstmrCdtTrfInitn;

it('keeps names as text and account numbers whole, in both formats', async () => {
  const world = await newPayer();
  await world.admin.call(beneficiaryApi.setPayingAccount, {
    ...ACCOUNT,
    accountNumber: '000111222333',
    pin: PIN,
  });
  const names = [
    'निर्माण, Block "B"',
    "D'Souza & <Sons> R&D; &amp; Co",
    '=SUM(A1:A9)',
  ];
  const payouts = [];
  for (const accountName of names) {
    await world.setBankDetails({ accountName });
    payouts.push(await world.send('1000.50'));
  }
  const batch = await world.batch(...payouts);
  const references = payouts.map(({ reference }) => reference);

  expect(readCsv(await world.bankFile(batch))).toEqual(
    [names[0], names[1], `'${names[2]}`].map((name, index) => ({
      Reference: references[index],
      'Beneficiary name': name,
      'Account number': '00501234567891',
      'Bank code': 'HDFC0001234',
      Amount: '1000.50',
      Currency: 'INR',
      'Payment date': batch.date,
      'Debit account': '000111222333',
    })),
  );
  const xml = await world.bankFile(batch, 'xml');
  expect(readXml(xml)).toMatchObject({
    GrpHdr: { MsgId: batch.reference, NbOfTxs: '3', CtrlSum: '3001.50' },
    PmtInf: {
      DbtrAcct: { Id: { Othr: { Id: '000111222333' } } },
      CdtTrfTxInf: names.map((Nm, index) => ({
        PmtId: { EndToEndId: references[index] },
        Cdtr: { Nm },
        CdtrAcct: { Id: { Othr: { Id: '00501234567891' } } },
      })),
    },
  });
  expect(await world.bankFile(batch, 'xml')).toBe(xml);
});

it.each([
  ['JPY', '1234', '8'],
  ['KWD', '1234.567', '8.086'],
])('writes %s with its own digits', async (currency, amount, fee) => {
  const world = await newPayer({ currency });
  const payout = await world.send(amount);
  expect(payout.fee).toBe(fee);
  expect(await world.bankFile(await world.batch(payout), 'xml')).toContain(
    `<InstdAmt Ccy="${currency}">${amount}</InstdAmt>`,
  );
});

it('puts a payout in one batch only, and in no file once it has settled', async () => {
  const world = await newPayer();
  const { admin } = world;
  const [first, second, third] = [
    await world.send('1'),
    await world.send('2'),
    await world.send('3'),
  ];
  const batch = await world.batch(first, second, second);
  expect(batch).toMatchObject({
    payoutCount: 2,
    processingCount: 2,
    amount: '3.00',
  });
  expect(
    await admin.refused(payoutBatchApi.create, {
      payoutIds: [third.id, first.id],
    }),
  ).toMatchObject({ status: 409, current: { id: batch.id } });
  expect((await admin.refused(payoutApi.cancel, first)).status).toBe(409);
  expect(await admin.call(payoutApi.cancel, third)).toMatchObject({
    state: 'failed',
    isCancelled: true,
  });

  await world.settle(first, 'failed');
  expect(readCsv(await world.bankFile(batch))).toMatchObject([
    { Reference: second.reference },
  ]);
  await world.settle(second);
  expect((await admin.refused(payoutBatchApi.file, batch)).code).toBe(
    'batchSettled',
  );
});

it('settles from a result sheet only what is beyond doubt', async () => {
  const world = await newPayer();
  const payouts = await Promise.all(
    Array.from({ length: 9 }, () => world.send('100')),
  );
  const refs = payouts.map(({ reference }) => reference);
  const batchId = (await world.batch(...payouts.slice(0, 8))).id;
  const file = resultSheet(
    `${refs[0].toLowerCase()},SUCCESS,00123,100.00,`,
    `${refs[1]},Rejected,,100.00,Account closed`,
    `${refs[2]},In progress,,100.00,`,
    `${refs[3]},Not paid,,100.00,`,
    `${refs[4]},Paid,U5,10.00,`,
    `${refs[5]},Rejected,,100.00,Duplicate transaction`,
    `${refs[6]},Paid,U7,100.00,`,
    `${refs[6]},Returned,U7,100.00,`,
    `${refs[7]},Paid,,100.00,`,
    `${refs[8]},Paid,U9,100.00,`,
  );
  const preview = () =>
    world.admin.call(payoutBatchApi.previewResults, { batchId, file });
  const [{ id, items, problems }, rival] = [await preview(), await preview()];
  expect(items).toMatchObject([
    { outcome: 'paid', partyName: 'Contractor A' },
    { outcome: 'failed' },
  ]);
  expect(problems.map(({ code }) => code)).toEqual([
    'resultStatusUnknown',
    'resultAmountDiffers',
    'resultIsOfDuplicate',
    'resultRepeated',
    'resultRepeated',
    'resultLacksReference',
    'resultNotInBatch',
  ]);

  const commit = { id, pin: PIN, skipProblems: true };
  const refusal = async fields =>
    (
      await world.admin.refused(payoutBatchApi.commitResults, {
        ...commit,
        ...fields,
      })
    ).code;
  expect(await refusal({ pin: '000000' })).toBe('wrongPin');
  expect(await refusal({ skipProblems: false })).toBe('importSkipsRows');
  await world.admin.call(payoutBatchApi.commitResults, commit);
  expect(await refusal({ id: rival.id })).toBe('resultsStale');
  expect((await preview()).itemCount).toBe(0);
  expect(await world.listPayouts({ state: 'paid' })).toMatchObject([
    { reference: refs[0], providerRef: '00123' },
  ]);
  expect(await world.listPayouts({ state: 'failed' })).toMatchObject([
    { failureReason: 'Account closed' },
  ]);
  expect(await world.balance()).toMatchObject({
    balance: '9900.00',
    available: '9200.00',
  });
});

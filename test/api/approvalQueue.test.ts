import { approvalQueueApi } from '../../core/contracts/approvalQueue';
import { billApi } from '../../core/contracts/bills';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { indentApi } from '../../core/contracts/indents';
import { openingBalanceApi } from '../../core/contracts/openingBalances';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { newBilling } from '../support/bills';
import { today } from '../support/company';
import { payrollOf } from '../support/payroll';
import { changesOf } from '../support/tenders';

const queueOf = async member =>
  (await member.call(approvalQueueApi.list, {})).items.map(
    ({ step, kind, name, amount }) => `${step} ${kind}, ${name}, ${amount}`,
  );

test('each role gets what it can decide, longest wait first', async () => {
  const site = await newBilling();
  const { admin, engineer, projectId, account } = site;
  const payroll = payrollOf(site);
  await site.post({ amount: '9' });
  await site.draft({ amount: '1' });
  await changesOf(site).verified({ amount: '2' });
  await engineer.call(debitNoteApi.create, {
    ...account,
    amount: '3',
    reason: 'Crane hire',
  });
  await admin.call(openingBalanceApi.create, {
    projectId,
    partyId: (await site.addParty({ name: 'Old firm' })).id,
    owed: '4',
  });
  await site.order({}, engineer);
  const { materialId } = await site.receive('10');
  const indent = {
    projectId,
    neededBy: today(),
    lines: [{ materialId, qty: '5' }],
  };
  await engineer.call(indentApi.create, indent);
  await engineer.call(indentApi.submit, {
    id: (await engineer.call(indentApi.create, indent)).id,
  });
  await engineer.call(stockCountApi.submit, {
    projectId,
    date: today(),
    lines: [{ materialId, countedQty: '9' }],
  });
  await payroll.mark(await payroll.hire(), 1);
  await payroll.preview(1, 7);

  expect(await queueOf(admin)).toEqual([
    'verify bill, Contractor A, 1.00',
    'approve changeOrder, Contractor A, 2.00',
    'approve debitNote, Contractor A, 3.00',
    'verify openingBalance, Old firm, 4.00',
    'approve workOrder, Contractor A, 4000.00',
    'approve indent, The engineer, null',
    'approve stockCount, The engineer, null',
    'approve payrollRun, Asha Rao, 800.00',
  ]);
  expect(await queueOf(engineer)).toEqual([
    'verify bill, Contractor A, 1.00',
    'verify openingBalance, Old firm, 4.00',
  ]);
});

test('what an admin verified waits for another admin', async () => {
  const { admin, draft, addMember } = await newBilling();
  await admin.call(billApi.verify, { id: (await draft({ amount: '1' })).id });
  expect(await queueOf(admin)).toEqual([]);
  expect(await queueOf(await addMember('admin'))).toEqual([
    'approve bill, Contractor A, 1.00',
  ]);
});

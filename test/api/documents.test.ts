import { billApi } from '../../core/contracts/bills';
import { companyApi } from '../../core/contracts/companies';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { documentApi } from '../../core/contracts/documents';
import { ledgerApi } from '../../core/contracts/ledger';
import { stockApi } from '../../core/contracts/stock';
import { newBilling } from '../support/bills';
import { ACCOUNT, newPayer } from '../support/payouts';
import { newPayroll } from '../support/payroll';
import { readPdf } from '../support/reports';
import { newStore } from '../support/stock';

/** Each page's text, on one line. */
async function pagesOf(client, kind, { id }, more = {}) {
  const response = await client.send(documentApi[kind], { id, ...more });
  expect(response.headers.get('content-type')).toBe('application/pdf');
  const { pages } = await readPdf(await response.arrayBuffer());
  return pages.map(page => page.replace(/\s+/g, ' '));
}

const printed = async (...request) => (await pagesOf(...request)).join(' ');

describe('documents', () => {
  it('certifies a running bill only once it is approved, with every step to its net', async () => {
    const { admin, engineer, order, draft, pass, post } = await newBilling({
      retentionPct: '10',
    });
    await admin.call(companyApi.update, { taxName: 'GST' });
    const { some } = await order({ measured: '60' });
    await post(some('30'));
    const bill = await draft({ ...some('25'), taxPct: '15' });
    await engineer.call(billApi.verify, { id: bill.id });
    await admin.call(billApi.reject, { id: bill.id, reason: 'Measure again' });

    const sentBack = await printed(admin, 'bill', bill);
    expect(sentBack).toContain('DRAFT');
    expect(sentBack).not.toMatch(/certifi|The engineer/);

    const text = await printed(admin, 'bill', await pass(bill));
    expect(text).toContain('Running bill 2 and payment certificate');
    expect(text).toContain('Concrete m³ 55 30 25 ₹40.00 ₹1,000.00');
    expect(text).toContain(
      'Retention at 10% −₹100.00 GST at 15% ₹150.00 Net payable ₹1,050.00',
    );
    expect(text).toMatch(/Verified by The engineer.*Approved by Asha Rao/);
    expect(text).not.toContain('DRAFT');
  });

  it('gives a contractor their order at its own rates, never the BOQ’s', async () => {
    const { addMember, partyId, order } = await newBilling({
      retentionPct: '5',
    });
    const { workOrderId: id } = await order();
    const text = await printed(
      await addMember('contractor', partyId),
      'workOrder',
      { id },
    );
    expect(text).toContain('100 ₹40.00 ₹4,000.00');
    expect(text).toContain('Retention of 5%');
    expect(text).not.toContain('₹50.00');
  });

  it('shows what was taken back of a debit note', async () => {
    const { admin, account } = await newBilling();
    const { id } = await admin.call(debitNoteApi.create, {
      ...account,
      amount: '900',
      reason: 'Crane hire',
    });
    const { ledgerEntryId } = await admin.call(debitNoteApi.approve, { id });
    await admin.call(ledgerApi.offset, {
      id: ledgerEntryId,
      amount: '200',
      reason: 'Half a day',
    });
    expect(await printed(admin, 'debitNote', { id })).toContain(
      'Crane hire ₹900.00 Taken back since −₹200.00 Amount debited ₹700.00',
    );
  });

  it('advises of a payout without the whole account number, and says when it is not paid', async () => {
    const { admin, send, settle } = await newPayer();
    const payout = await send('8000');
    expect(await printed(admin, 'payout', payout)).toContain('NOT PAID YET');

    const text = await printed(admin, 'payout', await settle(payout));
    expect(text).toMatch(/UTR1.*7891.*Bill 1.*Amount ₹8,000.00/);
    expect(text).not.toContain('NOT PAID');
    expect(text).not.toContain(ACCOUNT.accountNumber);
  });

  it('prints a wage slip a page, with its working', async () => {
    const { admin, worker, hire, present, advance, run, offset } =
      await newPayroll();
    const other = await hire({ name: 'Sita More' });
    await Promise.all([
      present(worker, 1, 5),
      present(other, 1, 2),
      advance(worker, '1500'),
    ]);
    const approved = await run(1, 7);

    const [first, second] = await pagesOf(admin, 'wageSlips', approved);
    expect(first).toMatch(
      /Ramesh Jadhav.*5 × ₹800.00.*Gross ₹4,000.00 Advance recovery −₹1,500.00 Net pay ₹2,500.00/,
    );
    expect(second).toMatch(/Sita More.*Net pay ₹1,600.00/);

    await offset(approved.lines[1]);
    expect(await pagesOf(admin, 'wageSlips', approved)).toHaveLength(1);
    expect(
      await pagesOf(admin, 'wageSlips', approved, { workerId: other.id }),
    ).toEqual([expect.stringContaining('CANCELLED')]);
  });

  it('notes both parts of a split delivery, and issues without the cost', async () => {
    const { admin, move } = await newStore();
    const receipt = await move('receive', '40', {
      rejectedQty: '60',
      deliveryNote: 'DC-17',
    });
    const issue = await move('issue', '12');
    expect(await printed(admin, 'stockMovement', receipt)).toMatch(
      /Goods received note.*DC-17.*Cement Grade A bags 60 40 ₹400.00 ₹16,000.00/,
    );

    const slip = await printed(admin, 'stockMovement', issue);
    expect(slip).toMatch(/Issue slip.*Contractor A.*Cement bags 12/);
    expect(slip).not.toMatch(/₹|CANCELLED/);
    await admin.call(stockApi.cancel, {
      id: issue.id,
      reason: 'Never left the store',
    });
    expect(await printed(admin, 'stockMovement', issue)).toContain('CANCELLED');
  });
});

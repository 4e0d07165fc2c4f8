import { advanceApi } from '../../core/contracts/advances';
import { attendanceApi } from '../../core/contracts/attendance';
import { incentiveApi } from '../../core/contracts/incentives';
import { ledgerApi } from '../../core/contracts/ledger';
import { payrollApi } from '../../core/contracts/payroll';
import { daysAgo, newCompany } from './company';
import { addWorker, markOf } from './workforce';

/** Days are numbered from 1, and day 40 is today. */
export const day = number => daysAgo(40 - number);

export const ON_PIECE_RATE = {
  name: 'Santosh Kamble',
  kind: 'piece',
  dailyWage: null,
  pieceRate: '70',
};

/** Short ways to earn and run wages in a company that exists. */
export function payrollOf({ admin, projectId }) {
  const mark = (worker, number, fields = {}) =>
    admin.call(
      attendanceApi.mark,
      markOf(worker, day(number), { markedAt: undefined, ...fields }),
    );
  const preview = (from, to) =>
    admin.call(payrollApi.preview, { projectId, from: day(from), to: day(to) });
  const approve = ({ id }) => admin.call(payrollApi.approve, { id });
  return {
    mark,
    preview,
    approve,
    hire: (fields = {}) => addWorker(admin, projectId, fields),
    present: (worker, from, to) =>
      Promise.all(
        Array.from({ length: to - from + 1 }, (_, offset) =>
          mark(worker, from + offset),
        ),
      ),
    run: async (from, to) => approve(await preview(from, to)),
    advance: ({ partyId }, amount, fields = {}) =>
      admin.call(advanceApi.give, {
        projectId,
        partyId,
        amount,
        date: day(1),
        ...fields,
      }),
    reward: fields =>
      admin.call(incentiveApi.give, {
        projectId,
        amount: '100',
        reason: 'Slab cast early',
        date: day(1),
        ...fields,
      }),
    offset: line =>
      admin.call(ledgerApi.offset, {
        id: line.ledgerEntryId,
        reason: 'Run by mistake',
      }),
    standing: ({ partyId }) => admin.call(ledgerApi.balance, { id: partyId }),
    earnings: ({ id }) => admin.call(payrollApi.earnings, { id }),
  };
}

/** A new company with one `worker`, on 800 a day. */
export async function newPayroll(options = {}) {
  const company = await newCompany(options);
  const payroll = payrollOf(company);
  return { ...company, ...payroll, worker: await payroll.hire() };
}

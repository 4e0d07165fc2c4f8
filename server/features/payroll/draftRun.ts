import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { payrollApi, PayrollRun } from '../../../core/contracts/payroll';
import { totalsOf } from '../../../core/domain/payroll';
import { conflict } from '../../../core/domain/refusal';
import { ADMINS } from '../../../core/domain/roles';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import {
  deleteOwned,
  findOwned,
  updateOwned,
} from '../../shared/database/records';
import { raiseAlert, withdrawAlert } from '../alerts';
import { figureRun } from './figureRun';
import { readRun, withLines } from './queries';
import { payrollLines, payrollRuns } from './tables';

export async function discardDraft(
  context: MemberContext,
  id: string,
): Promise<void> {
  const { state } = await findOwned(context, payrollRuns, id, 'lock');
  if (state !== 'draft') {
    throw conflict(await readRun(context, id));
  }
  await deleteOwned(context, payrollRuns, id);
  await withdrawAlert(context, 'payrollToApprove', id);
}

export async function draftRun(
  context: MemberContext,
  { replaces, ...scope }: ParsedInputOf<typeof payrollApi.preview>,
): Promise<PayrollRun> {
  if (replaces) {
    await discardDraft(context, replaces);
  }
  const run = { ...scope, id: newId() };
  // Its lines refer to it, so it is stored before its figures are known.
  await context.tx.insert(payrollRuns).values({
    ...run,
    totals: totalsOf([], context.currency),
    workerCount: 0,
    overtimeFactor: '0',
    dayHours: '0',
    state: 'draft',
    createdBy: context.userId,
    createdAt: context.now,
  });
  const { lines, summary } = await figureRun(context, run, some =>
    insertMany(context, payrollLines, some),
  );
  await updateOwned(context, payrollRuns, run.id, summary);
  if (lines.length > 0 && context.role !== 'admin') {
    await raiseAlert(context, {
      kind: 'payrollToApprove',
      refId: run.id,
      projectId: run.projectId,
      to: { roles: ADMINS },
      params: {
        userId: context.userId,
        amount: summary.totals.net,
        date: run.to,
      },
    });
  }
  return withLines(context, run.id, lines);
}

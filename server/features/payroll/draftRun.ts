import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { payrollApi, PayrollRun } from '../../../core/contracts/payroll';
import { conflict } from '../../../core/domain/refusal';
import { ADMINS } from '../../../core/domain/roles';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { deleteOwned, findOwned } from '../../shared/database/records';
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
  const { lines, summary } = await figureRun(context, run);
  await context.tx.insert(payrollRuns).values({
    ...run,
    ...summary,
    state: 'draft',
    createdBy: context.userId,
    createdAt: context.now,
  });
  await insertMany(context, payrollLines, lines);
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

import { eq, getTableColumns } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  payrollApi,
  PayrollLine,
  PayrollRun,
  RunSummary,
} from '../../../core/contracts/payroll';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  lookUp,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { figureRun, haveSameFigures } from './figureRun';
import { payrollLines, payrollRuns } from './tables';

const withNames = {
  ...getTableColumns(payrollRuns),
  createdByName: lookUp(users.name, payrollRuns.createdBy),
  approvedByName: lookUp(users.name, payrollRuns.approvedBy),
};

/** The run, around lines that the caller already holds. */
export async function withLines(
  context: CompanyContext,
  id: string,
  lines: PayrollLine[],
): Promise<PayrollRun> {
  const run = await one(
    context.tx
      .select(withNames)
      .from(payrollRuns)
      .where(ownedById(context, payrollRuns, id)),
  );
  return { ...run, lines, isStale: false };
}

export const readLines = (
  context: CompanyContext,
  runId: string,
): Promise<PayrollLine[]> =>
  context.tx
    .select({ ...getTableColumns(payrollLines), workerName: parties.name })
    .from(payrollLines)
    .innerJoin(parties, eq(parties.id, payrollLines.partyId))
    .where(owned(context, payrollLines, eq(payrollLines.runId, runId)))
    .orderBy(parties.name, parties.id);

/** A draft keeps the figures that were previewed, and says whether they still hold. */
export async function readRun(
  context: CompanyContext,
  id: string,
): Promise<PayrollRun> {
  const run = await withLines(context, id, await readLines(context, id));
  const isStale =
    run.state === 'draft' &&
    !haveSameFigures(run.lines, (await figureRun(context, run)).lines);
  return { ...run, isStale };
}

export const listRuns = (
  context: CompanyContext,
  { projectId, state, ...page }: ParsedInputOf<typeof payrollApi.list>,
): Promise<Page<RunSummary>> =>
  readPage(context.tx.select(withNames).from(payrollRuns), {
    where: owned(
      context,
      payrollRuns,
      eqIfGiven(payrollRuns.projectId, projectId),
      eqIfGiven(payrollRuns.state, state),
    ),
    by: { to: payrollRuns.to, id: payrollRuns.id },
    isDescending: true,
    page,
  });

import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { PayrollLine } from '../../../core/contracts/payroll';
import type { RecoveryPlan } from '../../../core/domain/advances';
import { chunksOf } from '../../../core/domain/chunks';
import { settleLine, totalsOf } from '../../../core/domain/payroll';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { readOpenAdvances } from '../advances';
import { readCompany } from '../companies';
import { parties } from '../parties';
import { workers } from '../workers';
import { isWorthALine, readDues } from './readDues';
import type { RunRow } from './tables';

export type FiguredLine = PayrollLine & { runId: string; plan: RecoveryPlan };

interface Figured {
  lines: FiguredLine[];
  summary: Pick<
    RunRow,
    'totals' | 'workerCount' | 'overtimeFactor' | 'dayHours'
  >;
}

/** Crews take turns on the connection, so that PostgreSQL and the server work at the same time. */
const CREW_SIZE = 500;

/** What a run would pay as things stand, by name. It writes nothing but through `keep`. */
export async function figureRun(
  context: CompanyContext,
  run: Pick<RunRow, 'id' | 'projectId' | 'from' | 'to'>,
  keep?: (lines: FiguredLine[]) => Promise<void>,
): Promise<Figured> {
  const { tx, currency } = context;
  const { overtimeFactor, dayHours, recoveryCapPct } =
    await readCompany(context);
  const advances = await readOpenAdvances(context, run.projectId);
  const roll = await tx
    .select({
      workerId: workers.id,
      partyId: parties.id,
      workerName: parties.name,
      leftAt: workers.leftAt,
    })
    .from(workers)
    .innerJoin(parties, eq(parties.id, workers.partyId))
    .where(owned(context, workers, eq(workers.projectId, run.projectId)))
    .orderBy(parties.name, parties.id);

  async function figureCrew(crew: typeof roll): Promise<FiguredLine[]> {
    const dues = await readDues(
      context,
      { ...run, workerIds: crew.map(worker => worker.workerId) },
      { overtimeFactor, dayHours },
    );
    const figured = crew.flatMap(
      ({ workerId, partyId, workerName, leftAt }) => {
        const due = dues.get(workerId);
        if (!due || !isWorthALine(due)) {
          return [];
        }
        const debts = {
          advances: advances.get(partyId) ?? [],
          capPct: recoveryCapPct,
          hasLeft: leftAt !== null,
        };
        return {
          id: newId(),
          runId: run.id,
          workerId,
          partyId,
          workerName,
          working: due.working,
          ledgerEntryId: null,
          isOffset: false,
          settledAt: null,
          ...settleLine(due, debts, currency),
        };
      },
    );
    await keep?.(figured);
    return figured;
  }

  const crews = chunksOf(roll, CREW_SIZE).map(figureCrew);
  // After a failure, no crew may go on using the connection once it is given back.
  const lines = (
    await Promise.all(crews).finally(() => Promise.allSettled(crews))
  ).flat();
  return {
    lines,
    summary: {
      totals: totalsOf(lines, currency),
      workerCount: lines.length,
      overtimeFactor,
      dayHours,
    },
  };
}

const figuresOf = (lines: readonly PayrollLine[]): string =>
  lines
    .map(line =>
      [
        line.workerId,
        line.gross,
        line.incentives,
        line.arrears,
        line.carried,
        line.advanceRecovery,
      ].join(),
    )
    .sort()
    .join();

export const haveSameFigures = (
  previewed: readonly PayrollLine[],
  current: readonly PayrollLine[],
): boolean => figuresOf(previewed) === figuresOf(current);

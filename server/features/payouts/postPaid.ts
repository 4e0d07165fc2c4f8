import { eq, isNull } from 'drizzle-orm';
import type { Instant } from '../../../core/domain/calendar';
import { groupBy } from '../../../core/domain/groupBy';
import type { CompanyContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { raiseAlert } from '../alerts';
import { postEntries } from '../ledger';
import { payrollLines, restateRun } from '../payroll';
import type { PayoutRow } from './tables';

interface Paid extends Pick<
  PayoutRow,
  'id' | 'projectId' | 'partyId' | 'amount'
> {
  ledgerEntryId: string;
  providerRef?: string | null;
  payrollRunId?: string | null;
}

/** Null opens the workers' lines again. */
export async function markLinesSettled(
  context: CompanyContext,
  runId: string,
  workers: readonly { partyId: string }[],
  settledAt: Instant | null,
): Promise<void> {
  if (workers.length === 0) {
    return;
  }
  const partyIds = workers.map(({ partyId }) => partyId);
  await context.tx
    .update(payrollLines)
    .set({ settledAt })
    .where(
      owned(
        context,
        payrollLines,
        eq(payrollLines.runId, runId),
        amongIds(payrollLines.partyId, partyIds),
      ),
    );
  await restateRun(context, runId);
}

async function tellParties(
  context: CompanyContext,
  paid: readonly Paid[],
): Promise<void> {
  const logins = await context.tx
    .select({ partyId: members.partyId })
    .from(members)
    .where(owned(context, members, isNull(members.removedAt)));
  const reachable = new Set(logins.map(({ partyId }) => partyId));
  await raiseAlert(
    context,
    paid
      .filter(({ partyId }) => reachable.has(partyId))
      .map(({ id, projectId, partyId, amount }) => ({
        kind: 'payoutPaid',
        refId: id,
        projectId,
        to: { partyId },
        params: { partyId, amount },
      })),
  );
}

/** All that follows from money having arrived. The fee is the company's cost, and stays off the party's ledger. */
export async function postPaid(
  context: CompanyContext,
  paid: readonly Paid[],
): Promise<void> {
  await postEntries(
    context,
    paid.map(
      ({ id, ledgerEntryId, projectId, partyId, amount, providerRef }) => ({
        id: ledgerEntryId,
        projectId,
        partyId,
        kind: 'payout',
        amount,
        source: 'payout',
        refId: id,
        reason: providerRef,
      }),
    ),
  );
  for (const [runId, wages] of groupBy(paid, payout => payout.payrollRunId)) {
    if (runId) {
      await markLinesSettled(context, runId, wages, context.now);
    }
  }
  await tellParties(context, paid);
}

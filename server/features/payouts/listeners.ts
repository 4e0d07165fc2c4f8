import { eq, sql } from 'drizzle-orm';
import type { Listener } from '../../shared/context';
import {
  amongIds,
  eqIfGiven,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { on } from '../../shared/events';
import { withdrawAlert } from '../alerts';
import { beneficiaryErased } from '../beneficiaries';
import { companyClosed } from '../erasure';
import { entriesOffset, reservationsWanted } from '../ledger';
import { markLinesSettled } from './postPaid';
import { isInFlight, payouts } from './tables';

export const listeners: Listener[] = [
  on(reservationsWanted, async (context, { partyIds, projectId }) =>
    context.tx
      .select({ partyId: payouts.partyId, amount: payouts.amount })
      .from(payouts)
      .where(
        owned(
          context,
          payouts,
          isInFlight(payouts),
          amongIds(payouts.partyId, partyIds),
          eqIfGiven(payouts.projectId, projectId),
        ),
      ),
  ),

  on(entriesOffset, async (context, { source, refId }) => {
    if (source !== 'payout') {
      return;
    }
    const payout = await updateOwned(context, payouts, refId, {
      returnedAt: context.now,
    });
    await withdrawAlert(context, 'payoutPaid', refId);
    if (payout.payrollRunId) {
      await markLinesSettled(context, payout.payrollRunId, [payout], null);
    }
  }),

  on(beneficiaryErased, async (context, { partyId }) => {
    await context.tx
      .update(payouts)
      .set({
        isErased: true,
        failureReason: null,
        sealedAccount: sql`case when ${isInFlight(payouts)} then ${payouts.sealedAccount} end`,
      })
      .where(owned(context, payouts, eq(payouts.partyId, partyId)));
  }),

  // Nobody is left to settle a batch. Only a linked bank can still answer.
  on(companyClosed, async context => {
    await context.tx
      .update(payouts)
      .set({
        providerRef: null,
        sealedAccount: sql`case when ${payouts.isLinked} then ${payouts.sealedAccount} end`,
      })
      .where(owned(context, payouts));
  }),
];

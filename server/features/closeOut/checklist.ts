import Big from 'big.js';
import { eq, gt, ne } from 'drizzle-orm';
import type { Check } from '../../../core/contracts/closeOut';
import { outstandingOf } from '../../../core/domain/advances';
import {
  advanceStillOut,
  CLOSE_OUT_CHECKS,
  type CloseOutCheck,
} from '../../../core/domain/closeOut';
import { sum, type Numeric } from '../../../core/domain/decimal';
import { totalOf } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { readAccrued } from '../accruals';
import { readOpenAdvances } from '../advances';
import { readUndecided } from '../approvalQueue';
import { boqItems } from '../boq';
import { fieldNotes } from '../fieldNotes';
import { ledgerBalances } from '../ledger';
import { readStandingChecks } from '../reconciliation';
import { materials } from '../stock';

type Figures = Omit<Check, 'key'>;

/** Items with work installed whose latest handover check, if they have one, did not pass. */
async function countNotHandedOver(
  context: CompanyContext,
  projectId: string,
): Promise<number> {
  const handedOver = new Set(
    (await readStandingChecks(context, projectId))
      .filter(
        ({ stage, outcome }) => stage === 'handover' && outcome === 'passed',
      )
      .map(check => check.boqItemId),
  );
  const installed = await context.tx
    .select({ id: boqItems.id })
    .from(boqItems)
    .where(
      owned(
        context,
        boqItems,
        eq(boqItems.projectId, projectId),
        gt(boqItems.installedQty, '0'),
      ),
    );
  return installed.filter(item => !handedOver.has(item.id)).length;
}

export async function readChecks(
  context: CompanyContext,
  projectId: string,
): Promise<Check[]> {
  const { tx, currency } = context;
  const counted = (count: number): Figures => ({ count, amount: null });
  const byParty = (amounts: Numeric[]): Figures => ({
    count: amounts.filter(amount => !Big(amount).eq(0)).length,
    amount: totalOf(amounts, currency),
  });
  const { unbilled, wages } = await readAccrued(context, projectId);
  const advances = await readOpenAdvances(context, projectId);
  const standings = await tx
    .select()
    .from(ledgerBalances)
    .where(
      owned(context, ledgerBalances, eq(ledgerBalances.projectId, projectId)),
    );
  const inStore = await tx
    .select({ value: materials.stockValue })
    .from(materials)
    .where(
      owned(
        context,
        materials,
        eq(materials.projectId, projectId),
        gt(materials.onHand, '0'),
      ),
    );
  const figures: Record<CloseOutCheck, Figures> = {
    notes: counted(
      await tx.$count(
        fieldNotes,
        owned(
          context,
          fieldNotes,
          eq(fieldNotes.projectId, projectId),
          ne(fieldNotes.state, 'closed'),
        ),
      ),
    ),
    handover: counted(await countNotHandedOver(context, projectId)),
    stock: {
      count: inStore.length,
      amount: totalOf(
        inStore.map(material => material.value),
        currency,
      ),
    },
    unbilled: byParty(
      unbilled.map(party => sum([party.measured, party.receipts])),
    ),
    onAccount: byParty(unbilled.map(party => party.onAccount)),
    wages: { count: wages.workerCount, amount: wages.amount },
    approvals: counted((await readUndecided(context, projectId)).length),
    advances: byParty(
      standings.map(party =>
        advanceStillOut(
          sum(advances.get(party.partyId)?.map(outstandingOf) ?? []),
          party,
        ),
      ),
    ),
    retention: byParty(standings.map(party => party.retentionHeld)),
    // What one party owes doesn't settle what another is owed.
    balances: byParty(standings.map(party => Big(party.balance).abs())),
  };
  return CLOSE_OUT_CHECKS.map(key => ({ key, ...figures[key] }));
}

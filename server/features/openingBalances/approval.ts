import Big from 'big.js';
import type { OpeningBalance } from '../../../core/contracts/openingBalances';
import {
  openingWorkflowOf,
  unpaidWorkOf,
} from '../../../core/domain/openingBalance';
import type { MemberContext } from '../../shared/context';
import { findOwned, updateOwned } from '../../shared/database/records';
import { recordAdvance } from '../advances';
import { afterOffset, partyRecords, type ApprovalSubject } from '../approvals';
import { postEntries, type NewEntry, type Offset } from '../ledger';
import { findProject, todayOn } from '../projects';
import { openingBalances, type OpeningBalanceRow } from './tables';

const AS_OPENING = { source: 'openingBalance', purpose: 'opening' } as const;

export const { read: readOpening, list: listOpenings } =
  partyRecords(openingBalances);

/** The advance takes the opening balance's id, so that its entries are offset with the rest. */
async function bringAdvanceForward(
  context: MemberContext,
  {
    id,
    projectId,
    partyId,
    advance: amount,
    recoveryPct,
    note,
  }: OpeningBalance,
): Promise<NewEntry[]> {
  if (Big(amount).eq(0)) {
    return [];
  }
  const date = todayOn(context, await findProject(context, projectId));
  const { entries } = await recordAdvance(
    context,
    { id, projectId, partyId, amount, date, recoveryPct, note },
    AS_OPENING,
  );
  return entries;
}

export const openingApproval: ApprovalSubject<
  OpeningBalance & OpeningBalanceRow
> = {
  table: openingBalances,
  workflowOf: openingWorkflowOf,
  read: readOpening,
  alertKinds: { verify: 'openingToVerify', approve: 'openingToApprove' },
  alertParamsOf: ({ partyId }) => ({ partyId }),
  async onApprove(context, opening) {
    const { id: refId, projectId, partyId } = opening;
    const origin = { ...AS_OPENING, refId, projectId, partyId };
    await postEntries(context, [
      {
        ...origin,
        kind: 'bill',
        amount: unpaidWorkOf(opening).toFixed(),
        reason: opening.note,
      },
      { ...origin, kind: 'retention', amount: opening.retentionHeld },
      ...(await bringAdvanceForward(context, opening)),
    ]);
    return 'posted';
  },
};

export async function recordOffset(
  context: MemberContext,
  offset: Offset,
): Promise<void> {
  if (offset.source === 'openingBalance') {
    const opening = await findOwned(
      context,
      openingBalances,
      offset.refId,
      'lock',
    );
    await updateOwned(
      context,
      openingBalances,
      opening.id,
      afterOffset(context, opening, offset),
    );
  }
}

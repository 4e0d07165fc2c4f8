import Big from 'big.js';
import { v7 as newId } from 'uuid';
import type {
  OutputOf,
  ParsedInputOf,
} from '../../../core/contracts/operation';
import type { retentionApi } from '../../../core/contracts/retention';
import { exactMoney, toMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { lockLedger, postEntries, readBalance } from '../ledger';
import { findProject } from '../projects';

type Release = typeof retentionApi.release;

/** The ledger entry is the whole record of a release. */
export async function releaseRetention(
  context: MemberContext,
  { projectId, partyId, reason, ...input }: ParsedInputOf<Release>,
): Promise<OutputOf<Release>> {
  const { currency, now } = context;
  const amount = exactMoney(input.amount, currency);
  await findProject(context, projectId);
  await lockLedger(context);
  const { retentionHeld } = await readBalance(context, partyId, projectId);
  if (Big(amount).gt(retentionHeld)) {
    throw new Refusal('releaseAboveHeld', {
      field: 'amount',
      params: { held: retentionHeld, currency },
    });
  }
  const release = { id: newId(), projectId, partyId };
  await postEntries(context, [
    {
      ...release,
      kind: 'retention',
      purpose: 'release',
      amount: toMoney(Big(amount).neg(), currency),
      source: 'retentionRelease',
      refId: release.id,
      reason,
    },
  ]);
  return {
    ...release,
    amount,
    retentionHeld: toMoney(Big(retentionHeld).minus(amount), currency),
    postedAt: now,
  };
}

import type { Waiting } from '../../../core/contracts/approvalQueue';
import { TWO_PERSON_APPROVAL } from '../../../core/domain/approval';
import { toMoney } from '../../../core/domain/money';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { SOURCES, type Undecided } from './sources';

/** What waits for anyone, on one project or on all, longest wait first. */
export async function readUndecided(
  context: CompanyContext,
  projectId?: string,
): Promise<Undecided[]> {
  const found: Undecided[][] = [];
  for (const read of SOURCES) {
    found.push(await read(context, projectId));
  }
  return found
    .flat()
    .map(item => ({
      ...item,
      amount: item.amount && toMoney(item.amount, context.currency),
    }))
    .sort((a, b) => a.since.localeCompare(b.since));
}

/** What the caller verified waits for somebody else. */
export const readWaitingForMe = async (
  context: MemberContext,
  projectId?: string,
): Promise<Waiting[]> =>
  (await readUndecided(context, projectId)).filter(
    ({ step, verifiedBy }) =>
      TWO_PERSON_APPROVAL[step].roles.includes(context.role) &&
      verifiedBy !== context.userId,
  );

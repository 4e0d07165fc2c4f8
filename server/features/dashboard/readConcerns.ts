import Big from 'big.js';
import { eq, inArray } from 'drizzle-orm';
import { dayIn, daysBetween } from '../../../core/domain/calendar';
import {
  isRunningOut,
  type Concern,
  type ConcernKind,
} from '../../../core/domain/concerns';
import type { Decimal } from '../../../core/domain/decimal';
import { isOverdue, UNRESOLVED_STATES } from '../../../core/domain/fieldNotes';
import { totalOf } from '../../../core/domain/money';
import type { MemberContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { readWaitingForMe } from '../approvalQueue';
import { fieldNotes } from '../fieldNotes';
import { todayOn, type ProjectRow } from '../projects';
import { reconcile } from '../reconciliation';
import { readStock } from '../stock';

interface Case {
  id: string;
  name: string;
  amount?: Decimal | null;
  days?: number | null;
}

/** Gives the cases of one kind, worst first. */
type Finder = (context: MemberContext, project: ProjectRow) => Promise<Case[]>;

const findShortStock: Finder = async (context, project) =>
  (project.status === 'active' ? await readStock(context, project.id) : [])
    .filter(isRunningOut)
    .map(({ id, name, daysOfCover }) => ({ id, name, days: daysOfCover }))
    .sort(
      (a, b) => (a.days ?? Number.MAX_VALUE) - (b.days ?? Number.MAX_VALUE),
    );

/** What has been charged to a contractor is dealt with. */
const findExcessUse: Finder = async (context, project) =>
  (await reconcile(context, { projectId: project.id, isOverallOnly: true }))
    .filter(({ chargeableQty }) => Big(chargeableQty).gt(0))
    .map(use => ({
      id: use.materialId,
      name: use.materialName,
      amount: use.chargeableCost,
    }))
    .sort((a, b) => Big(b.amount).cmp(a.amount));

const findOverdueNotes: Finder = async (context, project) => {
  const { id, text, penalty, state, dueDate } = fieldNotes;
  const today = todayOn(context, project);
  const unresolved = await context.tx
    .select({ id, name: text, amount: penalty, state, dueDate })
    .from(fieldNotes)
    .where(
      owned(
        context,
        fieldNotes,
        eq(fieldNotes.projectId, project.id),
        inArray(state, UNRESOLVED_STATES),
      ),
    )
    .orderBy(dueDate);
  return unresolved
    .filter(note => isOverdue(note, today))
    .map(note => ({
      ...note,
      days: daysBetween(note.dueDate ?? today, today),
    }));
};

const findApprovals: Finder = async (context, project) =>
  (await readWaitingForMe(context, project.id)).map(
    ({ id, name, amount, since }) => ({
      id,
      name: name ?? '',
      amount: amount && Big(amount).abs().toFixed(),
      days: daysBetween(
        dayIn(project.timeZone, since),
        todayOn(context, project),
      ),
    }),
  );

const FINDERS: [ConcernKind, Finder][] = [
  ['stock', findShortStock],
  ['excessUse', findExcessUse],
  ['overdueNotes', findOverdueNotes],
  ['approvals', findApprovals],
];

export async function readConcerns(
  context: MemberContext,
  project: ProjectRow,
): Promise<Concern[]> {
  const concerns: Concern[] = [];
  for (const [kind, find] of FINDERS) {
    const cases = await find(context, project);
    const [worst] = cases;
    const total = totalOf(
      cases.flatMap(each => each.amount ?? []),
      context.currency,
    );
    if (worst) {
      concerns.push({
        kind,
        worst,
        count: cases.length,
        days: worst.days ?? null,
        amount: context.role === 'admin' && Big(total).gt(0) ? total : null,
      });
    }
  }
  return concerns;
}

import { and, eq, gt, or } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import {
  stockCountApi,
  type StockCount,
} from '../../../core/contracts/stockCounts';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { toQuantity } from '../../../core/domain/decimal';
import { conflict, Refusal } from '../../../core/domain/refusal';
import { ADMINS } from '../../../core/domain/roles';
import {
  COUNT_WORKFLOW,
  countMovement,
} from '../../../core/domain/stockCounts';
import { nextState } from '../../../core/domain/workflow';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  deleteOwned,
  eqIfGiven,
  findOwned,
  lookUp,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { raiseAlert, withdrawAlert } from '../alerts';
import {
  findProject,
  refuseForeign,
  refuseIfClosed,
  todayOn,
} from '../projects';
import { saveLines } from './countLines';
import { countWithNames, readCount, withLines } from './countQueries';
import { lockMaterials } from './lockMaterials';
import { postMovements } from './postMovements';
import { materials, stockCountLines, stockCounts } from './tables';

type CountInput = ParsedInputOf<typeof stockCountApi.submit>;

/** Two counts that don't know of each other would each post the same shortage. */
async function refuseOverlap(
  context: MemberContext,
  { date, lines }: CountInput,
): Promise<void> {
  const materialIds = lines.map(line => line.materialId);
  await lockMaterials(context, materialIds);
  const isInTheWay = or(
    eq(stockCounts.state, 'submitted'),
    and(eq(stockCounts.state, 'approved'), gt(stockCounts.date, date)),
  );
  const [other] = await context.tx
    .select({
      state: stockCounts.state,
      date: stockCounts.date,
      name: lookUp(materials.name, stockCountLines.materialId),
    })
    .from(stockCountLines)
    .innerJoin(stockCounts, eq(stockCounts.id, stockCountLines.countId))
    .where(
      owned(
        context,
        stockCountLines,
        amongIds(stockCountLines.materialId, materialIds),
        isInTheWay,
      ),
    )
    .limit(1);
  if (other) {
    throw new Refusal(
      other.state === 'submitted' ? 'countIsWaiting' : 'countedLater',
      { params: other },
    );
  }
}

async function submitCount(
  context: MemberContext,
  input: CountInput,
): Promise<StockCount> {
  const { projectId, date, lines } = input;
  const project = await findProject(context, projectId);
  refuseIfClosed(project, context.now);
  const today = todayOn(context, project);
  refuseFutureDay(date, today);
  await refuseForeign(
    context,
    projectId,
    materials,
    lines.map(line => line.materialId),
  );
  await refuseOverlap(context, input);
  const { id } = await one(
    context.tx
      .insert(stockCounts)
      .values({
        projectId,
        date,
        isAtDayEnd: date < today,
        countedBy: context.userId,
        countedAt: context.now,
      })
      .returning(),
  );
  await insertMany(
    context,
    stockCountLines,
    lines.map(line => ({
      ...line,
      countId: id,
      countedQty: toQuantity(line.countedQty),
    })),
  );
  await raiseAlert(context, {
    kind: 'countToApprove',
    refId: id,
    projectId,
    to: { roles: ADMINS },
    params: { userId: context.userId, date },
    seenBy: context.userId,
  });
  return readCount(context, id);
}

async function postDifferences(
  context: MemberContext,
  { lines, date, countedAt }: StockCount,
): Promise<void> {
  const differences = lines.flatMap(line => {
    const movement = countMovement(line, date);
    return movement ? { ...line, ...movement, capturedAt: countedAt } : [];
  });
  const outcomes = await postMovements(context, differences);
  const refused = differences.find((_, at) => outcomes[at] instanceof Refusal);
  if (refused) {
    throw new Refusal('countContradicted', {
      params: { name: refused.materialName },
    });
  }
  const materialIds = lines.map(line => line.materialId);
  await context.tx
    .update(materials)
    .set({ lastCountedOn: date })
    .where(owned(context, materials, amongIds(materials.id, materialIds)));
}

async function decideCount(
  context: MemberContext,
  id: string,
  action: keyof typeof COUNT_WORKFLOW,
  rejectionReason?: string,
): Promise<StockCount> {
  await findOwned(context, stockCounts, id, 'lock');
  const waiting = await readCount(context, id);
  const state = nextState(COUNT_WORKFLOW, waiting, action, context.role);
  await lockMaterials(
    context,
    waiting.lines.map(line => line.materialId),
  );
  const count = await readCount(context, id);
  await saveLines(
    context,
    count.lines.map(line => ({ ...line, differenceId: line.id })),
  );
  if (state === 'approved') {
    await postDifferences(context, count);
  }
  await updateOwned(context, stockCounts, id, {
    state,
    rejectionReason,
    decidedBy: context.userId,
    decidedAt: context.now,
  });
  await withdrawAlert(context, 'countToApprove', id);
  return readCount(context, id);
}

export const countRoutes: Route[] = [
  handle(stockCountApi.list, async (context, { projectId, state, ...page }) => {
    const { items, nextCursor } = await readPage(
      context.tx.select(countWithNames).from(stockCounts),
      {
        where: owned(
          context,
          stockCounts,
          eqIfGiven(stockCounts.projectId, projectId),
          eqIfGiven(stockCounts.state, state),
        ),
        by: { date: stockCounts.date, id: stockCounts.id },
        isDescending: true,
        page,
      },
    );
    return { items: await withLines(context, items), nextCursor };
  }),
  handle(stockCountApi.read, (context, { id }) => readCount(context, id)),
  handle(stockCountApi.submit, submitCount),
  handle(stockCountApi.approve, (context, { id }) =>
    decideCount(context, id, 'approve'),
  ),
  handle(stockCountApi.reject, (context, { id, reason }) =>
    decideCount(context, id, 'reject', reason),
  ),
  handle(stockCountApi.withdraw, async (context, { id }) => {
    const count = await findOwned(context, stockCounts, id, 'lock');
    if (count.state !== 'submitted') {
      throw conflict(count);
    }
    await deleteOwned(context, stockCounts, id);
    await withdrawAlert(context, 'countToApprove', id);
  }),
];

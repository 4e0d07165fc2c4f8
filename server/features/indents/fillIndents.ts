import Big from 'big.js';
import { eq, inArray } from 'drizzle-orm';
import { smaller, toQuantity } from '../../../core/domain/decimal';
import { isFilled, stillDue } from '../../../core/domain/indents';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import type { AcceptedDelivery } from '../stock';
import { isShortOf, readLines } from './queries';
import { indentFills, indentLines, indents } from './tables';

/** A delivery fills the approved indents that were raised before it came, the most urgent first. */
export async function fillIndents(
  context: MemberContext,
  deliveries: AcceptedDelivery[],
): Promise<void> {
  const open = await context.tx
    .select()
    .from(indents)
    .where(
      owned(
        context,
        indents,
        eq(indents.state, 'approved'),
        isShortOf(deliveries.map(each => each.materialId)),
      ),
    )
    .orderBy(indents.neededBy, indents.id)
    .for('no key update');
  if (open.length === 0) {
    return;
  }
  const linesOf = await readLines(context, open);
  const fills: (typeof indentFills.$inferInsert)[] = [];
  for (const delivery of deliveries) {
    let rest = Big(delivery.qty);
    for (const indent of open.filter(
      ({ createdAt }) => createdAt <= delivery.capturedAt,
    )) {
      const line = linesOf
        .get(indent.id)
        ?.find(({ materialId }) => materialId === delivery.materialId);
      if (line && !isFilled(line) && rest.gt(0)) {
        const qty = smaller(rest, stillDue(line));
        rest = rest.minus(qty);
        line.receivedQty = toQuantity(qty.plus(line.receivedQty));
        fills.push({
          lineId: line.id,
          receiptId: delivery.id,
          qty: toQuantity(qty),
        });
      }
    }
  }
  await insertMany(context, indentFills, fills);
  const complete = [...linesOf].flatMap(([id, lines]) =>
    lines.every(isFilled) ? id : [],
  );
  await context.tx
    .update(indents)
    .set({ state: 'fulfilled', fulfilledAt: context.now })
    .where(owned(context, indents, amongIds(indents.id, complete)));
}

/** Opens again what a cancelled receipt had filled, unless someone closed it short. */
export async function unfillIndents(
  context: MemberContext,
  receipt: { id: string },
): Promise<void> {
  const fills = await context.tx
    .delete(indentFills)
    .where(owned(context, indentFills, eq(indentFills.receiptId, receipt.id)))
    .returning();
  const affected = context.tx
    .select({ id: indentLines.indentId })
    .from(indentLines)
    .where(
      owned(
        context,
        indentLines,
        amongIds(
          indentLines.id,
          fills.map(fill => fill.lineId),
        ),
      ),
    );
  await context.tx
    .update(indents)
    .set({ state: 'approved', fulfilledAt: null })
    .where(
      owned(
        context,
        indents,
        inArray(indents.id, affected),
        eq(indents.isClosedShort, false),
      ),
    );
}

import Big from 'big.js';
import { eq } from 'drizzle-orm';
import type {
  ChangeOrder,
  changeOrderApi,
  VariationLine,
} from '../../../core/contracts/changeOrders';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Decimal } from '../../../core/domain/decimal';
import { exactMoney, totalOf } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import {
  deleteOwned,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { emit } from '../../shared/events';
import { withdrawAlert } from '../alerts';
import {
  afterEdit,
  asNewDraft,
  lockAndRead,
  readAndAlert,
  refuseIfDecided,
} from '../approvals';
import { parties, refuseWorker } from '../parties';
import { nextNumberOn } from '../projects';
import { changeApproval, changeRevised } from './approval';
import { changeOrders, variationLines } from './tables';
import { orderToVary, priceLines, type PricedLine } from './variations';

interface Terms {
  workOrderId: string | null;
  lines?: VariationLine[] | null;
  amount?: Decimal | null;
  extraDays: number;
}

/** A lump sum of nothing is an extension of time, so it needs days. */
async function figure(
  context: MemberContext,
  terms: Terms,
): Promise<{ amount: Decimal; lines: PricedLine[] }> {
  if (terms.workOrderId) {
    const lines = await priceLines(
      context,
      terms.workOrderId,
      terms.lines ?? [],
    );
    return {
      lines,
      amount: totalOf(
        lines.map(line => line.amount),
        context.currency,
      ),
    };
  }
  if (terms.lines?.length) {
    throw new Refusal('lumpSumHasNoLines');
  }
  const amount = exactMoney(terms.amount ?? '0', context.currency);
  if (Big(amount).eq(0) && terms.extraDays === 0) {
    throw new Refusal('lumpSumIsEmpty', { field: 'amount' });
  }
  return { amount, lines: [] };
}

async function withLines(
  context: MemberContext,
  changeOrderId: string,
  lines: PricedLine[],
): Promise<ChangeOrder> {
  await context.tx
    .delete(variationLines)
    .where(
      owned(
        context,
        variationLines,
        eq(variationLines.changeOrderId, changeOrderId),
      ),
    );
  await insertMany(
    context,
    variationLines,
    lines.map(line => ({ ...line, changeOrderId })),
  );
  return readAndAlert(context, changeApproval, changeOrderId);
}

/** A closed project takes them too: they settle its final accounts. */
export async function draftChangeOrder(
  context: MemberContext,
  input: ParsedInputOf<typeof changeOrderApi.create> & {
    isIncentive?: boolean;
  },
): Promise<ChangeOrder> {
  const { projectId, partyId, reason, isIncentive } = input;
  const number = await nextNumberOn(context, projectId, changeOrders);
  refuseWorker(await findOwned(context, parties, partyId));
  const workOrderId = input.lines ? await orderToVary(context, input) : null;
  const extraDays = input.extraDays ?? 0;
  const { amount, lines } = await figure(context, {
    ...input,
    workOrderId,
    extraDays,
  });
  const { id } = await one(
    context.tx
      .insert(changeOrders)
      .values({
        number,
        sort: workOrderId ? 'variation' : 'lumpSum',
        projectId,
        partyId,
        workOrderId,
        amount,
        extraDays,
        reason,
        isIncentive,
        ...asNewDraft(context),
      })
      .returning(),
  );
  return withLines(context, id, lines);
}

export async function editChangeOrder(
  context: MemberContext,
  { id, reason, ...changes }: ParsedInputOf<typeof changeOrderApi.update>,
): Promise<ChangeOrder> {
  const was = await lockAndRead(context, changeApproval, id);
  const backToDraft = afterEdit(context, was);
  const extraDays =
    changes.extraDays === undefined ? was.extraDays : (changes.extraDays ?? 0);
  const { amount, lines } = await figure(context, {
    workOrderId: was.workOrderId,
    lines: changes.lines ?? was.lines,
    amount: changes.amount === undefined ? was.amount : changes.amount,
    extraDays,
  });
  const edited = await updateOwned(context, changeOrders, id, {
    ...backToDraft,
    amount,
    extraDays,
    reason,
  });
  await emit(context, changeRevised, { ...edited, isVoid: false });
  return withLines(context, id, lines);
}

export async function deleteChangeOrder(
  context: MemberContext,
  { id }: { id: string },
): Promise<void> {
  const change = await lockAndRead(context, changeApproval, id);
  refuseIfDecided(change);
  await deleteOwned(context, changeOrders, id);
  await withdrawAlert(context, ['changeToVerify', 'changeToApprove'], id);
  await emit(context, changeRevised, { ...change, isVoid: true });
}

import { count, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { FileAnswer, Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  PayoutBatch,
  payoutBatchApi,
} from '../../../core/contracts/payoutBatches';
import type { PayoutState } from '../../../core/domain/payouts';
import { conflict, notFound, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  findOwned,
  lookUp,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import {
  lockSoundLedger,
  newBatchReference,
  payoutBatches,
  payouts,
  readPaymentOrder,
} from '../payouts';
import { findProject, todayOn } from '../projects';

// Nested, since Drizzle drops table names from the top level of a one-table select.
const ofItsPayouts = (figure: SQL): SQL =>
  sql`(${sql`select ${figure} from ${payouts} where ${payouts.batchId} = ${payoutBatches.id}`})`;

const countOf = (state: PayoutState): SQL<number> =>
  ofItsPayouts(
    sql`count(*) filter (where ${eq(payouts.state, state)})`,
  ).mapWith(Number);

const withFigures = {
  ...getTableColumns(payoutBatches),
  amount: ofItsPayouts(sql`sum(${payouts.amount})`).mapWith(String),
  payoutCount: ofItsPayouts(count()).mapWith(Number),
  processingCount: countOf('processing'),
  failedCount: countOf('failed'),
  createdByName: lookUp(users.name, payoutBatches.createdBy),
};

export const readBatch = (
  context: MemberContext,
  { id }: { id: string },
): Promise<PayoutBatch> =>
  one(
    context.tx
      .select(withFigures)
      .from(payoutBatches)
      .where(ownedById(context, payoutBatches, id)),
  );

export const listBatches = (
  context: MemberContext,
  page: ParsedInputOf<typeof payoutBatchApi.list>,
): Promise<Page<PayoutBatch>> =>
  readPage(context.tx.select(withFigures).from(payoutBatches), {
    where: owned(context, payoutBatches),
    by: { createdAt: payoutBatches.createdAt, id: payoutBatches.id },
    isDescending: true,
    page,
  });

export async function createBatch(
  context: MemberContext,
  { payoutIds }: ParsedInputOf<typeof payoutBatchApi.create>,
): Promise<PayoutBatch> {
  const { tx, now, userId } = context;
  await lockSoundLedger(context);
  const isChosen = owned(context, payouts, amongIds(payouts.id, payoutIds));
  const { projectId, state, batchId } = payouts;
  const chosen = await tx
    .select({ projectId, state, batchId })
    .from(payouts)
    .where(isChosen);
  const [first] = chosen;
  if (!first || chosen.length < new Set(payoutIds).size) {
    throw notFound();
  }
  const movedOn = chosen.find(payout => payout.state !== 'pending');
  if (movedOn) {
    throw conflict(
      movedOn.batchId
        ? await readBatch(context, { id: movedOn.batchId })
        : undefined,
      'payoutNotPending',
    );
  }
  const batch = await one(
    tx
      .insert(payoutBatches)
      .values({
        reference: newBatchReference(),
        date: todayOn(context, await findProject(context, first.projectId)),
        createdBy: userId,
        createdAt: now,
      })
      .returning(),
  );
  await tx
    .update(payouts)
    .set({
      state: 'processing',
      batchId: batch.id,
      isLinked: false,
      sentAt: now,
    })
    .where(isChosen);
  return readBatch(context, batch);
}

export async function writeBatchFile(
  context: MemberContext,
  { id, format }: ParsedInputOf<typeof payoutBatchApi.file>,
): Promise<FileAnswer> {
  const batch = await findOwned(context, payoutBatches, id);
  const order = await readPaymentOrder(context, eq(payouts.batchId, id));
  if (order.transfers.length === 0) {
    throw new Refusal('batchSettled');
  }
  return context.services.ports.payoutRail.writeFile(
    { ...batch, ...order },
    format,
  );
}

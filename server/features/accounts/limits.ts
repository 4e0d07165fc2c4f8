import { eq, sql } from 'drizzle-orm';
import moment from 'moment';
import { Refusal } from '../../../core/domain/refusal';
import type { Context } from '../../shared/context';
import { one } from '../../shared/database/records';
import { digestOf } from '../../shared/digest';
import { attempts } from './tables';

export interface Limit {
  name: string;
  most: number;
  minutes: number;
}

export const tooOften = (waitMs: number): Refusal =>
  new Refusal('tooOften', {
    status: 429,
    params: { minutes: Math.ceil(waitMs / 60_000) },
  });

/** Adds one try. The row stays locked until the commit, so tries made together take turns. */
export async function countAttempt(
  { tx, now, services }: Context,
  limit: Limit,
  subject: string,
): Promise<{ count: number; waitMs: number }> {
  const newReset = moment(now).add(limit.minutes, 'minutes').toISOString();
  const isOver = sql`${attempts.resetsAt} <= ${now}`;
  const { count, resetsAt } = await one(
    tx
      .insert(attempts)
      .values({
        key: digestOf(services, limit.name, subject),
        count: 1,
        resetsAt: newReset,
      })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then ${newReset} else ${attempts.resetsAt} end`,
        },
      })
      .returning(),
  );
  return { count, waitMs: moment(resetsAt).diff(now) };
}

export async function spendAttempt(
  context: Context,
  limit: Limit,
  subject: string,
): Promise<void> {
  const { count, waitMs } = await countAttempt(context, limit, subject);
  if (count > limit.most) {
    throw tooOften(waitMs);
  }
}

export async function clearAttempts(
  { tx, services }: Context,
  limit: Limit,
  subject: string,
): Promise<void> {
  await tx
    .delete(attempts)
    .where(eq(attempts.key, digestOf(services, limit.name, subject)));
}

import { createHmac } from 'node:crypto';
import { eq, lt, or, sql } from 'drizzle-orm';
import type { Operation } from '../../../core/contracts/operation';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../context';
import { one, owned } from '../database/records';
import { idempotencyKeys } from '../database/tables';
import { inTransaction } from '../database/tenancy';
import type { Job } from '../jobs';

interface KeyedCall {
  operation: Operation;
  key: string;
  input: Record<string, unknown>;
}

const SECRET_FIELDS = { pin: null, password: null, deviceSecret: null };

/** Runs `work` once for a key. A repeat waits for the first call's commit and gets its answer. */
export async function onceForKey(
  context: MemberContext,
  { operation, key, input }: KeyedCall,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const { tx, companyId, userId, now, services } = context;
  const digest = (...parts: (string | Buffer)[]): string =>
    parts
      .reduce(
        (hmac, part) => hmac.update(part),
        createHmac('sha256', services.settings.TOKEN_SECRET).update(
          'idempotency ',
        ),
      )
      .digest('base64url');
  const upload =
    input.file instanceof Blob
      ? Buffer.from(await input.file.arrayBuffer())
      : '';
  const claim = {
    route: `${operation.method} ${operation.path}`,
    key: digest(key),
    fingerprint: digest(
      // Parsing has put the fields in the contract's order.
      JSON.stringify({ ...input, ...SECRET_FIELDS }),
      upload,
    ),
  };
  const isThisKey = owned(
    context,
    idempotencyKeys,
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.route, claim.route),
    eq(idempotencyKeys.key, claim.key),
  );

  const { rowCount } = await tx
    .insert(idempotencyKeys)
    .values({ ...claim, companyId, userId, createdAt: now })
    .onConflictDoNothing();
  if (rowCount === 0) {
    const first = await one(tx.select().from(idempotencyKeys).where(isThisKey));
    if (first.fingerprint !== claim.fingerprint) {
      throw new Refusal('keyReused');
    }
    if (first.answer?.isErased) {
      throw new Refusal('answerErased');
    }
    // A refusal that committed leaves a claim with no answer, and may be tried again.
    if (first.answer) {
      return first.answer.body;
    }
    await tx
      .delete(idempotencyKeys)
      .where(sql`${isThisKey} and ${idempotencyKeys.answer} is null`);
    return onceForKey(context, { operation, key, input }, work);
  }
  const body = await work();
  await tx.update(idempotencyKeys).set({ answer: { body } }).where(isThisKey);
  return body;
}

/** Blanks stored answers that hold one of these values. Their keys stay, so that a repeat still does nothing. */
export async function eraseAnswersMentioning(
  context: CompanyContext,
  values: string[],
): Promise<void> {
  const mentions = values.map(
    value =>
      sql`strpos(${idempotencyKeys.answer}::text, ${JSON.stringify(value)}) > 0`,
  );
  await context.tx
    .update(idempotencyKeys)
    .set({ answer: { isErased: true } })
    .where(owned(context, idempotencyKeys, or(...mentions)));
}

export const expireIdempotencyKeys: Job<unknown> = {
  name: 'expireIdempotencyKeys',
  schedule: '17 * * * *',
  run: services =>
    inTransaction(services, async ({ tx }) => {
      await tx
        .delete(idempotencyKeys)
        .where(lt(idempotencyKeys.createdAt, sql`now() - interval '48 hours'`));
    }),
};

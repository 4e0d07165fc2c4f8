import { createHmac } from 'node:crypto';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import type { Operation } from '../../../core/contracts/operation';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../context';
import { withCommit } from '../database/connect';
import { isOwned, prepared, preparedSql } from '../database/prepared';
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

const claimed = {
  companyId: sql.placeholder('companyId'),
  userId: sql.placeholder('userId'),
  route: sql.placeholder('route'),
  key: sql.placeholder('key'),
  fingerprint: sql.placeholder('fingerprint'),
  createdAt: sql.placeholder('now'),
};

const isThisKey = and(
  isOwned(idempotencyKeys),
  eq(idempotencyKeys.userId, claimed.userId),
  eq(idempotencyKeys.route, claimed.route),
  eq(idempotencyKeys.key, claimed.key),
);

const insertClaim = prepared('insert_key_claim', tx =>
  tx.insert(idempotencyKeys).values(claimed).onConflictDoNothing(),
);

const selectClaim = prepared('select_key_claim', tx =>
  tx.select().from(idempotencyKeys).where(isThisKey),
);

const deleteUnanswered = prepared('delete_key_claim', tx =>
  tx
    .delete(idempotencyKeys)
    .where(sql`${isThisKey} and ${idempotencyKeys.answer} is null`),
);

const keepAnswer = preparedSql(
  'answer_key_claim',
  sql`update ${idempotencyKeys} set answer = ${sql.placeholder('answer')} where ${isThisKey}`,
);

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
    companyId,
    userId,
    now,
    route: `${operation.method} ${operation.path}`,
    key: digest(key),
    fingerprint: digest(
      // Parsing has put the fields in the contract's order.
      JSON.stringify({ ...input, ...SECRET_FIELDS }),
      upload,
    ),
  };
  const { rowCount } = await insertClaim(context, claim);
  if (rowCount === 0) {
    const first = await one(selectClaim(context, claim));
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
    await deleteUnanswered(context, claim);
    return onceForKey(context, { operation, key, input }, work);
  }
  const body = await work();
  const answer = JSON.stringify({ body });
  withCommit(tx, () => keepAnswer(context, { ...claim, answer }));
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

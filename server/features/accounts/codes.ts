import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import moment from 'moment';
import type { Context } from '../../shared/context';
import { inTransaction } from '../../shared/database/tenancy';
import { digestOf } from '../../shared/digest';
import type { Job } from '../../shared/jobs';
import { queueMailToAddress } from '../mail';
import { clearAttempts, spendAttempt, type Limit } from './limits';
import { attempts, oneTimeCodes } from './tables';

const DIGITS = 6;
const LIFETIME_MINUTES = 10;
const MOST_TRIES = 5;
const CODES_SENT: Limit = { name: 'codes sent to', most: 10, minutes: 60 };
// Asking for new codes must not buy endless guesses.
const CODES_TRIED: Limit = {
  name: 'codes tried for',
  most: 30,
  minutes: 24 * 60,
};

const digestOfAddress = ({ services }: Context, email: string): string =>
  digestOf(services, 'code for', email);

const digestOfCode = (
  { services }: Context,
  email: string,
  code: string,
): string => digestOf(services, 'code', email, code.replace(/\s/g, ''));

/** It never looks for an account, so neither its answer nor its timing can tell of one. */
export async function sendCode(context: Context, email: string): Promise<void> {
  const { tx, now, t } = context;
  await spendAttempt(context, CODES_SENT, email);
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  const fresh = {
    codeDigest: digestOfCode(context, email, code),
    tries: 0,
    expiresAt: moment(now).add(LIFETIME_MINUTES, 'minutes').toISOString(),
  };
  await tx
    .insert(oneTimeCodes)
    .values({ ...fresh, addressDigest: digestOfAddress(context, email) })
    .onConflictDoUpdate({ target: oneTimeCodes.addressDigest, set: fresh });
  await queueMailToAddress(context, email, {
    subject: t('accounts.codeMail.subject'),
    text: t('accounts.codeMail.text', { code, minutes: LIFETIME_MINUTES }),
  });
}

/** Uses up a right code, and counts a wrong one. The caller's refusal must commit. */
export async function redeemCode(
  context: Context,
  email: string,
  code: string,
): Promise<boolean> {
  const { tx, now } = context;
  await spendAttempt(context, CODES_TRIED, email);
  const isForAddress = eq(
    oneTimeCodes.addressDigest,
    digestOfAddress(context, email),
  );
  const [live] = await tx
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(
      and(
        isForAddress,
        lt(oneTimeCodes.tries, MOST_TRIES),
        gt(oneTimeCodes.expiresAt, now),
      ),
    )
    .returning();
  if (live?.codeDigest !== digestOfCode(context, email, code)) {
    return false;
  }
  await tx.delete(oneTimeCodes).where(isForAddress);
  await clearAttempts(context, CODES_TRIED, email);
  return true;
}

export const sweepCodesAndCounts: Job<unknown> = {
  name: 'sweepCodesAndCounts',
  schedule: '29 * * * *',
  run: services =>
    inTransaction(services, async ({ tx, now }) => {
      await tx.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
      await tx.delete(attempts).where(lt(attempts.resetsAt, now));
    }),
};

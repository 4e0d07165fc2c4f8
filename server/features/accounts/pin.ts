import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { Refusal } from '../../../core/domain/refusal';
import type { AccountContext, MemberContext } from '../../shared/context';
import { one } from '../../shared/database/records';
import { sessions } from '../../shared/database/tables';
import { outsideCompany } from '../../shared/database/tenancy';
import { digestOf } from '../../shared/digest';
import { credentials } from './tables';

export const MOST_WRONG_PINS = 5;

// A million PINs are soon tried against a stolen hash, unless the server's secret is needed too.
const peppered = ({ services }: AccountContext, pin: string): string =>
  digestOf(services, 'pin', pin);

const digestOfSecret = ({ services }: AccountContext, secret: string): string =>
  digestOf(services, 'device secret', secret);

async function lockUsablePin({
  tx,
  userId,
}: AccountContext): Promise<{ pinHash: string; wrongPins: number }> {
  const { pinHash, wrongPins } = await one(
    tx
      .select()
      .from(credentials)
      .where(eq(credentials.userId, userId))
      .for('update'),
  );
  if (!pinHash || wrongPins >= MOST_WRONG_PINS) {
    throw new Refusal(pinHash ? 'pinLocked' : 'pinNotSet', { field: 'pin' });
  }
  return { pinHash, wrongPins };
}

async function checkPin(context: AccountContext, pin: string): Promise<void> {
  const kept = await lockUsablePin(context);
  const isRight = await verify(kept.pinHash, peppered(context, pin));
  const wrongPins = isRight ? 0 : kept.wrongPins + 1;
  await context.tx
    .update(credentials)
    .set({ wrongPins })
    .where(eq(credentials.userId, context.userId));
  if (!isRight) {
    const triesLeft = MOST_WRONG_PINS - wrongPins;
    throw new Refusal(triesLeft ? 'wrongPin' : 'pinLocked', {
      field: 'pin',
      params: { triesLeft },
      shouldCommit: true,
    });
  }
}

async function checkDeviceSecret(
  context: AccountContext,
  secret: string,
): Promise<void> {
  await lockUsablePin(context);
  const isEnrolled = and(
    eq(sessions.id, context.sessionId),
    eq(sessions.deviceSecretDigest, digestOfSecret(context, secret)),
  );
  if (!(await context.tx.$count(sessions, isEnrolled))) {
    throw new Refusal('wrongDeviceSecret', { field: 'pin' });
  }
}

/** A wrong PIN commits, to keep its count, so call this before writing anything. */
export const verifyPin = (context: MemberContext, pin: string): Promise<void> =>
  outsideCompany(context, () => checkPin(context, pin));

export const verifyPinOrDevice = (
  context: MemberContext,
  { pin, deviceSecret }: { pin?: string | null; deviceSecret?: string | null },
): Promise<void> =>
  pin
    ? verifyPin(context, pin)
    : outsideCompany(context, () =>
        checkDeviceSecret(context, deviceSecret ?? ''),
      );

/** Secrets enrolled with the old PIN end with it. */
export async function setPin(
  context: AccountContext,
  pin: string,
): Promise<void> {
  const { tx, userId } = context;
  await tx
    .update(credentials)
    .set({ pinHash: await hash(peppered(context, pin)), wrongPins: 0 })
    .where(eq(credentials.userId, userId));
  await tx
    .update(sessions)
    .set({ deviceSecretDigest: null })
    .where(eq(sessions.userId, userId));
}

export async function enrolDevice(
  context: AccountContext,
  pin: string,
): Promise<string> {
  await checkPin(context, pin);
  const secret = randomBytes(32).toString('base64url');
  await context.tx
    .update(sessions)
    .set({ deviceSecretDigest: digestOfSecret(context, secret) })
    .where(eq(sessions.id, context.sessionId));
  return secret;
}

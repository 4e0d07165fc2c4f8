import { eq } from 'drizzle-orm';
import type { Proof } from '../../../core/contracts/accounts';
import { Refusal } from '../../../core/domain/refusal';
import type { AccountContext } from '../../shared/context';
import { one } from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { redeemCode } from './codes';
import { isRightPassword } from './passwords';
import { lockUser, updateUser, type UserRow } from './users';

/** Makes sure that more than an unlocked phone is asking. Its refusals commit, so it comes first. */
export async function proveOwner(
  context: AccountContext,
  { password, code }: Proof,
): Promise<UserRow> {
  const user = await one(lockUser(context, eq(users.id, context.userId)));
  if (code) {
    if (!(await redeemCode(context, user.email, code))) {
      throw new Refusal('wrongCode', { field: 'code', shouldCommit: true });
    }
    await updateUser(context, user.id, {
      confirmedAt: user.confirmedAt ?? context.now,
    });
  } else if (!(await isRightPassword(context, user, password ?? ''))) {
    throw new Refusal('wrongPassword', {
      field: 'password',
      shouldCommit: true,
    });
  }
  return user;
}

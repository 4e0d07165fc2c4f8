import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { User } from '../../../core/contracts/accounts';
import type { Context } from '../../shared/context';
import { one } from '../../shared/database/records';
import { companies, members, users } from '../../shared/database/tables';
import { MOST_WRONG_PINS } from './pin';
import { credentials } from './tables';

export type UserRow = typeof users.$inferSelect;

/** Every proof starts here, so that none can pass on a password that is being taken away. */
export const lockUser = ({ tx }: Context, where: SQL): Promise<UserRow[]> =>
  tx.select().from(users).where(where).for('no key update');

export async function updateUser(
  { tx }: Context,
  id: string,
  changes: Partial<UserRow>,
): Promise<void> {
  await tx
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id));
}

/** The user in the preferred company if they still belong to it, or else in the last one they joined. */
export const readUser = (
  { tx }: Context,
  userId: string,
  preferredCompanyId: string | null,
): Promise<User> =>
  one(
    tx
      .select({
        id: users.id,
        email: users.email,
        name: users.name,
        language: users.language,
        isConfirmed: isNotNull(users.confirmedAt).mapWith(Boolean),
        hasPassword: isNotNull(credentials.passwordHash).mapWith(Boolean),
        hasPin: isNotNull(credentials.pinHash).mapWith(Boolean),
        isPinLocked: sql<boolean>`${credentials.wrongPins} >= ${MOST_WRONG_PINS}`,
        companyId: members.companyId,
        role: members.role,
        partyId: members.partyId,
        isPlaceInDoubt: sql<boolean>`${members.isInDoubt} is true`,
        company: {
          id: companies.id,
          name: companies.name,
          currency: companies.currency,
        },
      })
      .from(users)
      .innerJoin(credentials, eq(credentials.userId, users.id))
      .leftJoin(
        members,
        and(eq(members.id, users.id), isNull(members.removedAt)),
      )
      .leftJoin(companies, eq(companies.id, members.companyId))
      .where(eq(users.id, userId))
      .orderBy(
        sql`${members.companyId} is distinct from ${preferredCompanyId}`,
        desc(members.joinedAt),
      )
      .limit(1),
  );

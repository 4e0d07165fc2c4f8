import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { User } from '../../../core/contracts/accounts';
import type { Context } from '../../shared/context';
import { one } from '../../shared/database/records';
import { companies, members, users } from '../../shared/database/tables';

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
        companyId: members.companyId,
        role: members.role,
        partyId: members.partyId,
        company: {
          id: companies.id,
          name: companies.name,
          currency: companies.currency,
        },
      })
      .from(users)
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

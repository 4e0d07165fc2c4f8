import { sql } from 'drizzle-orm';
import type { Access } from '../../../core/contracts/operation';
import { notAllowed, notSignedIn } from '../../../core/domain/refusal';
import type { Role } from '../../../core/domain/roles';
import type { AccountContext, Context, MemberContext } from '../context';
import { preparedSql } from '../database/prepared';
import { enterCompany } from '../database/tenancy';
import type { Bearer } from './accessTokens';

type Standing = { role: Role | null; partyId: string | null; currency: string };

const selectStanding = preparedSql<Standing>(
  'admit',
  sql`
    select members.role, members.party_id as "partyId",
      (select currency from companies where companies.id = members.company_id),
      case when ${sql.placeholder('shouldEnter')} then ${enterCompany(sql.placeholder('companyId'))} end as entered
    from sessions
    left join members on members.company_id = ${sql.placeholder('companyId')}
      and members.id = sessions.user_id and members.removed_at is null
    where sessions.id = ${sql.placeholder('sessionId')}`,
);

/** Checks sign-in, membership and role on every call, so that a change applies to the very next one. */
export async function admit(
  context: Context,
  bearer: Bearer,
  access: Access,
): Promise<AccountContext | MemberContext> {
  const isForMembers = typeof access !== 'string';
  const [standing] = await selectStanding(context, {
    ...bearer,
    shouldEnter: isForMembers && bearer.companyId !== null,
  });
  if (!standing) {
    throw notSignedIn();
  }
  if (!isForMembers) {
    return { ...context, ...bearer };
  }
  const { role, partyId, currency } = standing;
  if (!role || !access.includes(role)) {
    throw notAllowed();
  }
  return { ...context, ...bearer, role, partyId, currency };
}

import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import type { ProfileSummary } from '../../../core/contracts/profiles';
import { groupBy } from '../../../core/domain/groupBy';
import type { Role } from '../../../core/domain/roles';
import type { Employment } from '../../../core/domain/stints';
import type { MemberContext } from '../../shared/context';
import { eqIfGiven, owned } from '../../shared/database/records';
import { members, users } from '../../shared/database/tables';
import { parties } from '../parties';
import { workers } from '../workers';

/** An admin's work is not on the site, so a daily record is not expected of them. */
const SCORED_ROLES: Role[] = ['engineer', 'storekeeper', 'supervisor'];

export interface Participant extends Pick<
  ProfileSummary,
  'id' | 'kind' | 'name' | 'role' | 'trade'
> {
  /** Whose attendance and piece work count: the worker's own, or a contractor's gang's. */
  crew: (Employment & { workerId: string })[];
}

/** The project's workers and the company's firms and site staff; with `id`, only that one. */
export async function readParticipants(
  context: MemberContext,
  projectId: string,
  id?: string,
): Promise<Participant[]> {
  const { partyId, contractorId, trade, joinedAt, leftAt, pastStints } =
    workers;
  const roll = await context.tx
    .select({
      workerId: workers.id,
      name: parties.name,
      partyId,
      contractorId,
      trade,
      joinedAt,
      leftAt,
      pastStints,
    })
    .from(workers)
    .innerJoin(
      parties,
      and(eq(parties.companyId, workers.companyId), eq(parties.id, partyId)),
    )
    .where(
      owned(
        context,
        workers,
        eq(workers.projectId, projectId),
        or(eqIfGiven(partyId, id), eqIfGiven(contractorId, id)),
      ),
    )
    .orderBy(parties.name);
  const firms = await context.tx
    .select()
    .from(parties)
    .where(
      owned(
        context,
        parties,
        ne(parties.type, 'worker'),
        eqIfGiven(parties.id, id),
      ),
    )
    .orderBy(parties.name);
  const staff = await context.tx
    .select({ id: members.id, name: users.name, role: members.role })
    .from(members)
    .innerJoin(users, eq(users.id, members.id))
    .where(
      owned(
        context,
        members,
        inArray(members.role, SCORED_ROLES),
        isNull(members.removedAt),
        eqIfGiven(members.id, id),
      ),
    )
    .orderBy(users.name);
  const gangs = groupBy(roll, worker => worker.contractorId);
  return [
    ...firms.map((firm): Participant => ({
      id: firm.id,
      kind: firm.type === 'vendor' ? 'vendor' : 'contractor',
      name: firm.name,
      role: null,
      trade: null,
      crew: gangs.get(firm.id) ?? [],
    })),
    ...roll
      .filter(worker => !id || worker.partyId === id)
      .map((worker): Participant => ({
        id: worker.partyId,
        kind: 'worker',
        name: worker.name,
        role: null,
        trade: worker.trade,
        crew: [worker],
      })),
    ...staff.map((member): Participant => ({
      ...member,
      kind: 'staff',
      trade: null,
      crew: [],
    })),
  ];
}

import { and, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { AlertKind } from '../../../core/contracts/alertKinds';
import type { Role } from '../../../core/domain/roles';
import type { CompanyContext } from '../../shared/context';
import { insertStatement } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { writeAndAnnounce } from './announce';
import { alerts, type AlertParams } from './tables';

export interface NewAlert {
  kind: AlertKind;
  /** The record that it opens. */
  refId: string;
  projectId?: string | null;
  /** Staff are reached by role or id, contractors only by their party. */
  to: {
    roles?: readonly Role[];
    userIds?: readonly string[];
    partyId?: string | null;
  };
  params?: AlertParams;
  /** The user who caused it and needs no telling. */
  seenBy?: string;
}

const REPLACE_EARLIER = sql`
  on conflict (company_id, ref_id, kind) where settled_at is null do update set
    id = excluded.id, project_id = excluded.project_id, params = excluded.params,
    to_roles = excluded.to_roles, to_user_ids = excluded.to_user_ids, to_party_id = excluded.to_party_id,
    read_by = excluded.read_by, created_at = excluded.created_at, mailed_at = null`;

/** A record has one unsettled alert of a kind at most: a new one takes the place of the last, and is unread again. */
export async function raiseAlert(
  context: CompanyContext,
  raised: NewAlert | readonly NewAlert[],
): Promise<void> {
  const byCause = new Map(
    [raised].flat().map(alert => [`${alert.refId} ${alert.kind}`, alert]),
  );
  const rows = [...byCause.values()].map(
    ({ kind, refId, projectId, to, params = {}, seenBy }) => ({
      kind,
      refId,
      projectId,
      params,
      toRoles: [...(to.roles ?? [])],
      toUserIds: [...(to.userIds ?? [])],
      toPartyId: to.partyId,
      readBy: seenBy ? [seenBy] : [],
      createdAt: context.now,
    }),
  );
  if (rows.length > 0) {
    await writeAndAnnounce(
      context,
      insertStatement(alerts, rows, REPLACE_EARLIER),
    );
  }
}

type Kinds = AlertKind | readonly AlertKind[];
type RefIds = string | readonly string[];

const causedBy = (
  context: CompanyContext,
  kinds: Kinds,
  refIds: RefIds,
): SQL | undefined =>
  owned(
    context,
    alerts,
    amongIds(alerts.refId, [refIds].flat()),
    inArray(alerts.kind, [kinds].flat()),
  );

/** Takes alerts out of every inbox once their cause is gone. */
export async function withdrawAlert(
  context: CompanyContext,
  kinds: Kinds,
  refIds: RefIds,
): Promise<void> {
  if (refIds.length > 0) {
    await writeAndAnnounce(
      context,
      context.tx
        .delete(alerts)
        .where(causedBy(context, kinds, refIds))
        .getSQL(),
    );
  }
}

/** Like withdrawing, but they stay in the inbox as history, read by all. */
export async function settleAlert(
  context: CompanyContext,
  kinds: Kinds,
  refIds: RefIds,
): Promise<void> {
  if (refIds.length > 0) {
    await writeAndAnnounce(
      context,
      context.tx
        .update(alerts)
        .set({ settledAt: context.now })
        .where(and(causedBy(context, kinds, refIds), isNull(alerts.settledAt)))
        .getSQL(),
    );
  }
}

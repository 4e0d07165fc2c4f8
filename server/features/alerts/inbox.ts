import { and, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { ALERT_KINDS, kindsFor } from '../../../core/contracts/alertKinds';
import type {
  Alert,
  alertApi,
  AlertPage,
} from '../../../core/contracts/alerts';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import { eqIfGiven, lookUp, owned } from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { projects } from '../projects';
import { writeAndAnnounce } from './announce';
import { readSwitchedOff } from './choices';
import { alerts } from './tables';

export type ReaderContext = Omit<MemberContext, 'sessionId'>;

const isReadBy = ({ userId }: ReaderContext): SQL<boolean> =>
  sql`(${userId} = any(${alerts.readBy}) or ${alerts.settledAt} is not null)`;

const addressedTo = (context: ReaderContext): SQL | undefined =>
  owned(
    context,
    alerts,
    inArray(alerts.kind, kindsFor(context.role)),
    context.role === 'contractor'
      ? sql`${alerts.toPartyId} = ${context.partyId}`
      : or(
          sql`${context.role} = any(${alerts.toRoles})`,
          sql`${context.userId} = any(${alerts.toUserIds})`,
        ),
  );

export const isUnreadBy = (context: ReaderContext): SQL =>
  not(isReadBy(context));

const nameOf = (
  table: typeof parties | typeof users,
  param: 'partyId' | 'userId',
): SQL<string | null> =>
  sql`(${sql`select ${table.name} from ${table} where ${table.id} = (${alerts.params} ->> ${param})::uuid`})`;

export const countAlerts = (
  context: ReaderContext,
  where: SQL | undefined,
): Promise<number> =>
  context.tx.$count(alerts, and(addressedTo(context), where));

/** The reader's alerts, newest first, worded in their language with today's names. */
export async function findAlerts(
  context: ReaderContext,
  where: SQL | undefined,
  page: { limit: number; cursor?: string },
): Promise<Page<Alert>> {
  const { t, tx, currency } = context;
  const { withoutPush } = await readSwitchedOff(context);
  const { items, nextCursor } = await readPage(
    tx
      .select({
        id: alerts.id,
        kind: alerts.kind,
        refId: alerts.refId,
        projectId: alerts.projectId,
        projectName: lookUp(projects.name, alerts.projectId),
        createdAt: alerts.createdAt,
        isRead: isReadBy(context),
        params: alerts.params,
        party: nameOf(parties, 'partyId'),
        person: nameOf(users, 'userId'),
      })
      .from(alerts),
    {
      where: and(addressedTo(context), where),
      by: { createdAt: alerts.createdAt, id: alerts.id },
      isDescending: true,
      page,
    },
  );
  return {
    nextCursor,
    items: items.map(({ params, party, person, ...alert }) => {
      const { group } = ALERT_KINDS[alert.kind];
      const values = {
        ...params,
        currency,
        party,
        person: person ?? t('alerts.formerMember'),
      };
      return {
        ...alert,
        group,
        title: t(`alertKinds.${alert.kind}.title`, values),
        text: t(`alertKinds.${alert.kind}.text`, values),
        isMuted: withoutPush.some(muted => muted === group),
      };
    }),
  };
}

export async function listAlerts(
  context: ReaderContext,
  { projectId, unreadOnly, ...page }: ParsedInputOf<typeof alertApi.list>,
): Promise<AlertPage> {
  const where = and(
    eqIfGiven(alerts.projectId, projectId),
    unreadOnly ? isUnreadBy(context) : undefined,
  );
  return {
    ...(await findAlerts(context, where, page)),
    unreadCount: await countAlerts(context, isUnreadBy(context)),
  };
}

export const markRead = (context: ReaderContext, where?: SQL): Promise<void> =>
  writeAndAnnounce(
    context,
    context.tx
      .update(alerts)
      .set({ readBy: sql`array_append(${alerts.readBy}, ${context.userId})` })
      .where(and(addressedTo(context), isUnreadBy(context), where))
      .getSQL(),
  );

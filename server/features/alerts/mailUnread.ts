import { and, gte, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import moment from 'moment';
import {
  ALERT_KIND_NAMES,
  ALERT_KINDS,
} from '../../../core/contracts/alertKinds';
import { MAIL_AFTER_MINUTES } from '../../../core/contracts/alerts';
import type { CompanyContext, Context } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { readCompany } from '../companies';
import { queueMail } from '../mail';
import { readSwitchedOff } from './choices';
import {
  countAlerts,
  findAlerts,
  isUnreadBy,
  type ReaderContext,
} from './inbox';
import { alerts } from './tables';

const MOST_IN_ONE_MAIL = 20;

export const isDueForMail = ({ now }: Context): SQL | undefined =>
  and(
    isNull(alerts.mailedAt),
    lte(
      alerts.createdAt,
      moment(now).subtract(MAIL_AFTER_MINUTES, 'minutes').toISOString(),
    ),
  );

async function mailMember(
  context: ReaderContext,
  isDue: SQL | undefined,
): Promise<void> {
  const { withoutMail } = await readSwitchedOff(context);
  const wantedKinds = ALERT_KIND_NAMES.filter(kind =>
    withoutMail.every(group => group !== ALERT_KINDS[kind].group),
  );
  const where = and(
    isDue,
    isUnreadBy(context),
    inArray(alerts.kind, wantedKinds),
  );
  const count = await countAlerts(context, where);
  if (count === 0) {
    return;
  }
  const app = `${context.services.settings.PUBLIC_URL}/app`;
  await queueMail(context, context.userId, async t => {
    const company = await readCompany(context);
    const { items } = await findAlerts({ ...context, t }, where, {
      limit: MOST_IN_ONE_MAIL,
    });
    const paragraphs = items.map(
      ({ title, projectName, text }) =>
        `${[title, projectName].filter(Boolean).join(' · ')}\n${text}`,
    );
    if (count > items.length) {
      paragraphs.push(t('alerts.mail.more', { number: count - items.length }));
    }
    paragraphs.push(
      t('alerts.mail.footer', {
        url: `${app}/alerts`,
        choicesUrl: `${app}/notifications`,
      }),
    );
    return {
      subject: t('alerts.mail.subject', {
        count,
        company: company.name,
        title: items[0]?.title,
      }),
      text: paragraphs.join('\n\n'),
    };
  });
}

/** One mail to each member for all that they have left unread. No alert is mailed twice. */
export async function mailUnread(context: CompanyContext): Promise<void> {
  const { tx, now } = context;
  const due = await tx
    .update(alerts)
    .set({ mailedAt: now })
    .where(owned(context, alerts, isDueForMail(context)))
    .returning({ id: alerts.id });
  const isAmongDue = amongIds(
    alerts.id,
    due.map(({ id }) => id),
  );
  const readers = await tx
    .select()
    .from(members)
    .where(owned(context, members, isNull(members.removedAt)));
  for (const { id: userId, role, partyId, joinedAt } of readers) {
    await mailMember(
      { ...context, userId, role, partyId },
      and(isAmongDue, gte(alerts.createdAt, joinedAt)),
    );
  }
}

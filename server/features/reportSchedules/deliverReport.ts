import { buffer } from 'node:stream/consumers';
import { eq, isNull } from 'drizzle-orm';
import { notAllowed, Refusal } from '../../../core/domain/refusal';
import {
  isOnItsWay,
  type DeliveryState,
} from '../../../core/domain/reportSchedules';
import { periodText } from '../../../core/locales/periodText';
import type { CompanyContext, Services } from '../../shared/context';
import {
  findOwned,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { members, users } from '../../shared/database/tables';
import { inCompany } from '../../shared/database/tenancy';
import { formatsFor, type WrittenFile } from '../../shared/files';
import type { Job } from '../../shared/jobs';
import type { Mail } from '../../shared/ports/mailer';
import { readCompany } from '../companies';
import { findProject } from '../projects';
import { renderReport } from '../reports';
import { reportDeliveries, reportSchedules, type DeliveryRow } from './tables';

/** With the queue's back-off, these span about three days. */
const MOST_TRIES = 21;

/** Null for an address that is not confirmed, since it may be a stranger's. */
async function compose(
  context: CompanyContext,
  { scheduleId, recipientId, from, to }: DeliveryRow,
): Promise<(Omit<Mail, 'attachments'> & { file: WrittenFile }) | null> {
  const { user, role, partyId } = await one(
    context.tx
      .select({ user: users, role: members.role, partyId: members.partyId })
      .from(members)
      .innerJoin(users, eq(users.id, members.id))
      .where(
        owned(
          context,
          members,
          eq(members.id, recipientId),
          isNull(members.removedAt),
        ),
      ),
  );
  if (!user.confirmedAt) {
    return null;
  }
  const t = context.services.translator.getFixedT(user.language);
  const reader = { ...context, t, role, partyId };
  const { template, projectId, format, frequency, recipients } =
    await findOwned(context, reportSchedules, scheduleId);
  if (!recipients.includes(recipientId)) {
    throw notAllowed();
  }
  const file = await renderReport(reader, {
    template,
    projectId,
    format,
    from,
    to,
  });
  const project = await findProject(context, projectId);
  const words = {
    report: file.title,
    project: project.name,
    company: (await readCompany(context)).name,
    period: periodText(formatsFor(reader, project.timeZone), { from, to }),
  };
  return {
    to: user.email,
    subject: t('reportSchedules.mail.subject', words),
    text: `${t('reportSchedules.mail.attached', words)}\n\n${t(`reportSchedules.mail.${frequency}`, words)}`,
    file,
  };
}

async function send(
  services: Services,
  delivery: DeliveryRow,
): Promise<DeliveryState> {
  const letter = await inCompany(services, delivery.companyId, context =>
    compose(context, delivery),
  );
  if (!letter) {
    return 'unconfirmed';
  }
  const {
    file: { fileName, mediaType, content },
    ...mail
  } = letter;
  const base64 = (await buffer(content)).toString('base64');
  return services.ports.mailer.send({
    ...mail,
    attachments: [{ fileName, mediaType, base64 }],
  });
}

function stateAfter(error: unknown, tries: number): DeliveryState {
  if (error instanceof Refusal) {
    return ['notAllowed', 'notFound'].includes(error.code)
      ? 'notAllowed'
      : 'tooLong';
  }
  return tries < MOST_TRIES ? 'retrying' : 'gaveUp';
}

/** Each try makes the report afresh, for the role that the recipient has by then. */
export const deliverReport: Job<{ companyId: string; id: string }> = {
  name: 'deliverReport',
  isUnhurried: true,
  async run(services, { companyId, id }) {
    const [delivery] = await inCompany(services, companyId, context =>
      context.tx
        .select()
        .from(reportDeliveries)
        .where(ownedById(context, reportDeliveries, id)),
    );
    if (!delivery || !isOnItsWay(delivery.state)) {
      return;
    }
    const tries = delivery.tries + 1;
    const record = (state: DeliveryState): Promise<unknown> =>
      inCompany(services, companyId, context =>
        context.tx
          .update(reportDeliveries)
          .set({ state, tries, changedAt: context.now })
          .where(ownedById(context, reportDeliveries, id)),
      );
    await send(services, delivery).then(record, async error => {
      const state = stateAfter(error, tries);
      await record(state);
      if (state === 'retrying') {
        throw error;
      }
    });
  },
};

import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { dayIn } from '../../../core/domain/calendar';
import { isOverdue, UNRESOLVED_STATES } from '../../../core/domain/fieldNotes';
import { ADMINS } from '../../../core/domain/roles';
import type { CompanyContext, Context } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { inCompany, inTransaction } from '../../shared/database/tenancy';
import type { Job } from '../../shared/jobs';
import { raiseAlert } from '../alerts';
import { projects, todayOn } from '../projects';
import { excerptOf } from './noteAlerts';
import { fieldNotes } from './tables';

const dueAndUntold = ({ now }: Context): SQL | undefined =>
  and(
    eq(projects.companyId, fieldNotes.companyId),
    eq(projects.id, fieldNotes.projectId),
    inArray(fieldNotes.state, UNRESOLVED_STATES),
    eq(fieldNotes.hasOverdueAlert, false),
    // No time zone is more than a day ahead of UTC.
    lte(fieldNotes.dueDate, dayIn('UTC', now)),
  );

async function alertCompany(context: CompanyContext): Promise<void> {
  const candidates = await context.tx
    .select({ note: fieldNotes, timeZone: projects.timeZone })
    .from(fieldNotes)
    .innerJoin(projects, dueAndUntold(context))
    .where(owned(context, fieldNotes))
    .for('no key update', { of: fieldNotes, skipLocked: true });
  const overdue = candidates
    .filter(row => isOverdue(row.note, todayOn(context, row)))
    .map(row => row.note);
  await context.tx
    .update(fieldNotes)
    .set({ hasOverdueAlert: true })
    .where(
      owned(
        context,
        fieldNotes,
        amongIds(
          fieldNotes.id,
          overdue.map(note => note.id),
        ),
      ),
    );
  await raiseAlert(
    context,
    overdue.map(({ id, projectId, partyId, dueDate, createdBy, text }) => ({
      kind: 'noteOverdue',
      refId: id,
      projectId,
      to: {
        roles: ADMINS,
        userIds: [createdBy],
        partyId: partyId ?? undefined,
      },
      params: { date: dueDate ?? '', note: excerptOf(text) },
    })),
  );
}

/** Hourly, since each project's day ends at its own midnight. A due date alerts once. */
export const alertOverdueNotes: Job<unknown> = {
  name: 'alertOverdueNotes',
  schedule: '35 * * * *',
  async run(services) {
    const owners = await inTransaction(services, context =>
      context.tx
        .selectDistinct({ companyId: fieldNotes.companyId })
        .from(fieldNotes)
        .innerJoin(projects, dueAndUntold(context)),
    );
    for (const { companyId } of owners) {
      await inCompany(services, companyId, alertCompany);
    }
  },
};

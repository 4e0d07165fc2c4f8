import { eq, isNull, type SQL } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { reportScheduleApi } from '../../../core/contracts/reportSchedules';
import type { Day } from '../../../core/domain/calendar';
import { notAllowed, notFound } from '../../../core/domain/refusal';
import { maySee } from '../../../core/domain/reportLayout';
import { firstPeriodEnd } from '../../../core/domain/reportSchedules';
import type { MemberContext } from '../../shared/context';
import {
  amongIds,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { findProject, todayOn } from '../projects';
import { findTemplate } from '../reportTemplates';
import { queueDue } from './queueDue';
import { reportSchedules, type ScheduleRow } from './tables';

export const managedSchedules = (
  context: MemberContext,
  condition?: SQL,
): SQL | undefined =>
  owned(
    context,
    reportSchedules,
    context.role === 'admin'
      ? undefined
      : eq(reportSchedules.createdBy, context.userId),
    condition,
  );

export const findSchedule = (
  context: MemberContext,
  id: string,
): Promise<ScheduleRow> =>
  one(
    context.tx
      .select()
      .from(reportSchedules)
      .where(managedSchedules(context, eq(reportSchedules.id, id))),
  );

async function checkedTemplate(
  context: MemberContext,
  key: string,
): Promise<string> {
  const template = await findTemplate(context, key);
  if (!maySee(context.role, template)) {
    throw notAllowed();
  }
  return template.id ?? key;
}

/** Someone who was removed after being chosen doesn't stand in the way of other changes. */
async function checkedRecipients(
  context: MemberContext,
  ids: string[],
  chosenBefore: string[] = [],
): Promise<string[]> {
  const distinct = [...new Set(ids)];
  const added = distinct.filter(id => !chosenBefore.includes(id));
  const found = await context.tx.$count(
    members,
    owned(
      context,
      members,
      amongIds(members.id, added),
      isNull(members.removedAt),
    ),
  );
  if (found < added.length) {
    throw notFound();
  }
  return distinct;
}

const lastPeriodEnd = async (
  context: MemberContext,
  { projectId, frequency }: Pick<ScheduleRow, 'projectId' | 'frequency'>,
): Promise<Day> =>
  firstPeriodEnd(
    frequency,
    todayOn(context, await findProject(context, projectId)),
  );

export async function createSchedule(
  context: MemberContext,
  input: ParsedInputOf<typeof reportScheduleApi.create>,
): Promise<ScheduleRow> {
  const schedule = {
    ...input,
    template: await checkedTemplate(context, input.template),
    recipients: await checkedRecipients(context, input.recipients),
    nextPeriodEnd: await lastPeriodEnd(context, input),
    createdBy: context.userId,
  };
  return queueDue(
    context,
    await one(context.tx.insert(reportSchedules).values(schedule).returning()),
  );
}

export async function updateSchedule(
  context: MemberContext,
  {
    id,
    template,
    recipients,
    ...changes
  }: ParsedInputOf<typeof reportScheduleApi.update>,
): Promise<ScheduleRow> {
  // What is overdue is queued first, so that a change skips no period.
  const before = await queueDue(context, await findSchedule(context, id));
  const changed = await updateOwned(context, reportSchedules, id, {
    ...changes,
    template: template && (await checkedTemplate(context, template)),
    recipients:
      recipients &&
      (await checkedRecipients(context, recipients, before.recipients)),
  });
  return queueDue(context, {
    ...changed,
    nextPeriodEnd: await lastPeriodEnd(context, changed),
  });
}

import { ne, sql } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import {
  checkInput,
  invalidInput,
  ProblemError,
} from '../../../core/contracts/problem';
import {
  templateInput,
  type ReportTemplate,
  type reportTemplateApi,
} from '../../../core/contracts/reportTemplates';
import { notAllowed, Refusal } from '../../../core/domain/refusal';
import { COLUMNS } from '../../../core/domain/reportColumns';
import { maySee, type Layout } from '../../../core/domain/reportLayout';
import type { MemberContext } from '../../shared/context';
import {
  deleteOwned,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { parties } from '../parties';
import { readTemplate, toTemplate } from './queries';
import { reportTemplates } from './tables';

export const templateRemoved = defineEvent<{ id: string }>('templateRemoved');

async function refuseUnfit(
  context: MemberContext,
  { id, name, layout }: { id?: string; name: string; layout: Layout },
): Promise<void> {
  if (!maySee(context.role, layout)) {
    throw notAllowed();
  }
  for (const { column, value } of layout.filters) {
    if (COLUMNS[column].kind === 'party') {
      await findOwned(context, parties, value);
    }
  }
  const namesakes = owned(
    context,
    reportTemplates,
    sql`lower(${reportTemplates.name}) = lower(${name})`,
    id ? ne(reportTemplates.id, id) : undefined,
  );
  if (await context.tx.$count(reportTemplates, namesakes)) {
    throw new Refusal('templateNameTaken', { field: 'name' });
  }
}

async function lockOwnTemplate(
  context: MemberContext,
  id: string,
): Promise<ReportTemplate> {
  const template = await readTemplate(context, id, 'lock');
  if (context.role !== 'admin' && template.createdBy !== context.userId) {
    throw notAllowed();
  }
  return template;
}

export async function createTemplate(
  context: MemberContext,
  { name, ...layout }: ParsedInputOf<typeof reportTemplateApi.create>,
): Promise<ReportTemplate> {
  await refuseUnfit(context, { name, layout });
  return toTemplate(
    await one(
      context.tx
        .insert(reportTemplates)
        .values({ name, layout, createdBy: context.userId })
        .returning(),
    ),
  );
}

export async function updateTemplate(
  context: MemberContext,
  { id, ...changes }: ParsedInputOf<typeof reportTemplateApi.update>,
): Promise<ReportTemplate> {
  const changed = { ...(await lockOwnTemplate(context, id)), ...changes };
  const { value, errors } = checkInput(templateInput, changed, context.t);
  if (errors) {
    throw new ProblemError(invalidInput(errors, context.t));
  }
  const { name, ...layout } = value;
  await refuseUnfit(context, { id, name, layout });
  return toTemplate(
    await updateOwned(context, reportTemplates, id, { name, layout }),
  );
}

export async function removeTemplate(
  context: MemberContext,
  { id }: { id: string },
): Promise<void> {
  await lockOwnTemplate(context, id);
  await emit(context, templateRemoved, { id });
  await deleteOwned(context, reportTemplates, id);
}

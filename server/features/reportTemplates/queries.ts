import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  ReportTemplate,
  reportTemplateApi,
} from '../../../core/contracts/reportTemplates';
import { notAllowed } from '../../../core/domain/refusal';
import {
  builtInLayout,
  maySee,
  type Layout,
} from '../../../core/domain/reportLayout';
import { isReportKey } from '../../../core/domain/reportSources';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import { findOwned, owned } from '../../shared/database/records';
import { reportTemplates } from './tables';

export const toTemplate = ({
  layout,
  ...row
}: typeof reportTemplates.$inferSelect): ReportTemplate => ({
  ...row,
  ...layout,
});

/** By a built-in report's key, or a saved template's id. */
export const findTemplate = async (
  context: CompanyContext,
  key: string,
): Promise<Layout & { id?: string; name: string }> =>
  isReportKey(key)
    ? { ...builtInLayout(key), name: context.t(`reports.titles.${key}`) }
    : toTemplate(await findOwned(context, reportTemplates, key));

export async function readTemplate(
  context: MemberContext,
  id: string,
  lock?: 'lock',
): Promise<ReportTemplate> {
  const template = toTemplate(
    await findOwned(context, reportTemplates, id, lock),
  );
  if (!maySee(context.role, template)) {
    throw notAllowed();
  }
  return template;
}

export async function listTemplates(
  context: MemberContext,
  page: ParsedInputOf<typeof reportTemplateApi.list>,
): Promise<Page<ReportTemplate>> {
  const { items, nextCursor } = await readPage(
    context.tx.select().from(reportTemplates),
    {
      where: owned(context, reportTemplates),
      by: { name: reportTemplates.name, id: reportTemplates.id },
      page,
    },
  );
  return {
    items: items.map(toTemplate).filter(each => maySee(context.role, each)),
    nextCursor,
  };
}

import { eq } from 'drizzle-orm';
import { projectApi, type Project } from '../../../core/contracts/projects';
import { exactMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import { recordActivity } from '../../shared/activity/recordActivity';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  deleteOwned,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { companies } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { findProject } from './findProject';
import { setProjectStatus } from './setProjectStatus';
import { projects, type ProjectRow } from './tables';

const present = ({ role }: MemberContext, project: ProjectRow): Project =>
  role === 'admin' ? project : { ...project, budget: null };

function withDatesInOrder(project: ProjectRow): ProjectRow {
  if (project.plannedEnd < project.startDate) {
    throw new Refusal('endsBeforeStart', { field: 'plannedEnd' });
  }
  return project;
}

export const routes: Route[] = [
  handle(projectApi.list, async (context, page) => {
    const { items, nextCursor } = await readPage(
      context.tx.select().from(projects),
      {
        where: owned(context, projects),
        by: { status: projects.status, id: projects.id },
        page,
      },
    );
    return {
      items: items.map(project => present(context, project)),
      nextCursor,
    };
  }),

  handle(projectApi.read, async (context, { id }) =>
    present(context, await findProject(context, id)),
  ),

  handle(projectApi.create, async ({ tx, companyId }, input) => {
    // The first project locks the currency, so a change of it must not slip past.
    const { currency } = await one(
      tx
        .select()
        .from(companies)
        .where(eq(companies.id, companyId))
        .for('share'),
    );
    const budget = exactMoney(input.budget, currency, 'budget');
    return withDatesInOrder(
      await one(
        tx
          .insert(projects)
          .values({ ...input, budget })
          .returning(),
      ),
    );
  }),

  handle(projectApi.update, async (context, { id, status, ...changes }) => {
    const budget =
      changes.budget && exactMoney(changes.budget, context.currency, 'budget');
    const was = await findOwned(context, projects, id, 'lock');
    if (status && status !== was.status) {
      await setProjectStatus(context, id, status);
    }
    const project = await updateOwned(context, projects, id, {
      ...changes,
      budget,
    });
    await recordActivity(context, {
      kind: 'budget',
      subjectId: id,
      before: was.budget,
      after: project.budget,
    });
    return withDatesInOrder(project);
  }),

  handle(projectApi.remove, async (context, { id }) => {
    await deleteOwned(context, projects, id);
  }),
];

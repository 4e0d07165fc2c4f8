import { getTableColumns, sql } from 'drizzle-orm';
import { activityApi } from '../../../core/contracts/activity';
import { activity } from '../../shared/activity/tables';
import { readPage } from '../../shared/database/paging';
import { lookUp, owned } from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { projects } from '../projects';

const SUBJECT_NAMES = [
  users.name,
  parties.name,
  projects.name,
  boqItems.description,
];

export const routes: Route[] = [
  handle(activityApi.list, (context, page) =>
    readPage(
      context.tx
        .select({
          ...getTableColumns(activity),
          actorName: lookUp(users.name, activity.actorId),
          subjectName: sql<
            string | null
          >`coalesce${SUBJECT_NAMES.map(name => lookUp(name, activity.subjectId))}`,
        })
        .from(activity),
      {
        where: owned(context, activity),
        by: { at: activity.at, id: activity.id },
        isDescending: true,
        page,
      },
    ),
  ),
];

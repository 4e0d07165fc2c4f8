import { boqApi, type BoqItem } from '../../../core/contracts/boq';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { recordActivity } from '../../shared/activity/recordActivity';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  containsText,
  deleteOwned,
  eqIfGiven,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { positionFor } from './positions';
import { boqItems, type BoqItemRow } from './tables';

const present = ({ role }: MemberContext, item: BoqItemRow): BoqItem =>
  SITE_MANAGERS.includes(role) ? item : { ...item, rate: null };

export const routes: Route[] = [
  handle(boqApi.list, async (context, { projectId, search, ...page }) => {
    const { items, nextCursor } = await readPage(
      context.tx.select().from(boqItems),
      {
        where: owned(
          context,
          boqItems,
          eqIfGiven(boqItems.projectId, projectId),
          containsText(
            search,
            boqItems.code,
            boqItems.description,
            boqItems.section,
          ),
        ),
        by: { position: boqItems.position, id: boqItems.id },
        page,
      },
    );
    return { items: items.map(item => present(context, item)), nextCursor };
  }),

  handle(boqApi.read, async (context, { id }) =>
    present(context, await findOwned(context, boqItems, id)),
  ),

  handle(boqApi.create, async (context, input) => {
    const position = await positionFor(
      context,
      input.projectId,
      input.section ?? null,
    );
    return one(
      context.tx
        .insert(boqItems)
        .values({ ...input, position })
        .returning(),
    );
  }),

  handle(boqApi.update, async (context, { id, ...changes }) => {
    const item = await findOwned(context, boqItems, id, 'lock');
    const { section = item.section, rate = item.rate } = changes;
    await recordActivity(context, {
      kind: 'boqRate',
      subjectId: id,
      before: item.rate,
      after: rate,
    });
    const position =
      section === item.section
        ? item.position
        : await positionFor(context, item.projectId, section);
    return updateOwned(context, boqItems, id, { ...changes, position });
  }),

  handle(boqApi.remove, (context, { id }) =>
    deleteOwned(context, boqItems, id),
  ),
];

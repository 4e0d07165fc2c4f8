import { desc, eq, getTableColumns } from 'drizzle-orm';
import {
  itemCheckApi,
  type ItemCheck,
} from '../../../core/contracts/materialQuality';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  findOwned,
  lookUp,
  one,
  owned,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { handle, type Route } from '../../shared/http/route';
import { boqItems } from '../boq';
import { openFieldNote } from '../fieldNotes';
import { findProject, refuseIfClosed } from '../projects';
import { itemChecks } from './tables';

const QUOTED_LENGTH = 200;

const withNames = {
  ...getTableColumns(itemChecks),
  checkedByName: lookUp(users.name, itemChecks.checkedBy),
};

/** The latest check of each stage, on each item of a project or on one. */
export const readStandingChecks = (
  context: CompanyContext,
  projectId: string,
  boqItemId?: string,
): Promise<ItemCheck[]> =>
  context.tx
    .selectDistinctOn([itemChecks.boqItemId, itemChecks.stage], withNames)
    .from(itemChecks)
    .where(
      owned(
        context,
        itemChecks,
        eq(itemChecks.projectId, projectId),
        eqIfGiven(itemChecks.boqItemId, boqItemId),
      ),
    )
    .orderBy(
      itemChecks.boqItemId,
      itemChecks.stage,
      desc(itemChecks.checkedAt),
      desc(itemChecks.id),
    );

async function recordCheck(
  context: MemberContext,
  { partyId, lat, lng, ...check }: ParsedInputOf<typeof itemCheckApi.record>,
): Promise<ItemCheck> {
  const { projectId, code, description } = await findOwned(
    context,
    boqItems,
    check.boqItemId,
    'lock',
  );
  refuseIfClosed(await findProject(context, projectId), context.now);
  if (check.stage === 'handover' && check.outcome === 'passed') {
    const standing = await readStandingChecks(
      context,
      projectId,
      check.boqItemId,
    );
    if (
      standing.find(({ stage }) => stage === 'installation')?.outcome !==
      'passed'
    ) {
      throw new Refusal('installationNotPassed');
    }
  }
  const text = context.t(`materialQuality.failedNote.${check.stage}`, {
    item: `${code} ${[...description].slice(0, QUOTED_LENGTH).join('')}`.trim(),
  });
  const fieldNoteId =
    check.outcome === 'failed'
      ? await openFieldNote(context, {
          projectId,
          partyId,
          lat,
          lng,
          type: 'quality',
          text: `${check.remarks}\n\n${text}`,
        })
      : null;
  return one(
    context.tx
      .insert(itemChecks)
      .values({
        ...check,
        projectId,
        fieldNoteId,
        checkedBy: context.userId,
        checkedAt: context.now,
      })
      .returning(withNames),
  );
}

export const checkRoutes: Route[] = [
  handle(itemCheckApi.list, (context, { projectId, boqItemId, ...page }) =>
    readPage(context.tx.select(withNames).from(itemChecks), {
      where: owned(
        context,
        itemChecks,
        eqIfGiven(itemChecks.projectId, projectId),
        eqIfGiven(itemChecks.boqItemId, boqItemId),
      ),
      by: { checkedAt: itemChecks.checkedAt, id: itemChecks.id },
      isDescending: true,
      page,
    }),
  ),
  handle(itemCheckApi.record, recordCheck),
];

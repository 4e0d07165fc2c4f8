import { getTableColumns, sql } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  progressApi,
  ProgressEntry,
} from '../../../core/contracts/progress';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  eqIfGiven,
  lookUp,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { progressEntries } from './tables';

const withNames = {
  ...getTableColumns(progressEntries),
  photoUrl: sql<string | null>`'/photos/' || ${progressEntries.photoIds}[1]`,
  partyName: lookUp(parties.name, progressEntries.partyId),
  createdByName: lookUp(users.name, progressEntries.createdBy),
};

export const readProgressEntry = (
  context: MemberContext,
  id: string,
): Promise<ProgressEntry> =>
  one(
    context.tx
      .select(withNames)
      .from(progressEntries)
      .where(ownedById(context, progressEntries, id)),
  );

export const readProgressEntries = (
  context: MemberContext,
  ids: string[],
): Promise<ProgressEntry[]> =>
  context.tx
    .select(withNames)
    .from(progressEntries)
    .where(owned(context, progressEntries, amongIds(progressEntries.id, ids)));

export const listProgress = (
  context: MemberContext,
  {
    projectId,
    boqItemId,
    partyId,
    ...page
  }: ParsedInputOf<typeof progressApi.list>,
): Promise<Page<ProgressEntry>> =>
  readPage(context.tx.select(withNames).from(progressEntries), {
    where: owned(
      context,
      progressEntries,
      eqIfGiven(progressEntries.projectId, projectId),
      eqIfGiven(progressEntries.boqItemId, boqItemId),
      eqIfGiven(progressEntries.partyId, partyId),
    ),
    by: { date: progressEntries.date, id: progressEntries.id },
    isDescending: true,
    page,
  });

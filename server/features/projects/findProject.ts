import { dayIn, type Day, type Instant } from '../../../core/domain/calendar';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, Context } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { projects, type ProjectRow } from './tables';

export const findProject = (
  context: CompanyContext,
  id: string,
  lock?: 'lock',
): Promise<ProjectRow> => findOwned(context, projects, id, lock);

export const todayOn = (
  { now }: Context,
  project: Pick<ProjectRow, 'timeZone'>,
): Day => dayIn(project.timeZone, now);

/** What was captured offline before the project closed still counts. */
export function refuseIfClosed(
  { closedAt }: Pick<ProjectRow, 'closedAt'>,
  capturedAt: Instant,
): void {
  if (closedAt && capturedAt >= closedAt) {
    throw new Refusal('projectClosed');
  }
}

import { recordActivity } from '../../shared/activity/recordActivity';
import type { MemberContext } from '../../shared/context';
import { updateOwned } from '../../shared/database/records';
import { projects, type ProjectRow } from './tables';

export async function setProjectStatus(
  context: MemberContext,
  id: string,
  status: ProjectRow['status'],
): Promise<ProjectRow> {
  const isClosing = status === 'closed';
  await recordActivity(context, {
    kind: isClosing ? 'projectClosed' : 'projectReopened',
    subjectId: id,
  });
  return updateOwned(context, projects, id, {
    status,
    closedAt: isClosing ? context.now : null,
  });
}

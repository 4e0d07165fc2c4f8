import Big from 'big.js';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  progressApi,
  ProgressEntry,
} from '../../../core/contracts/progress';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { isAbovePlan } from '../../../core/domain/completion';
import { toQuantity } from '../../../core/domain/decimal';
import { loggedQuantity } from '../../../core/domain/measurement';
import type { MemberContext } from '../../shared/context';
import { findOwned, one, updateOwned } from '../../shared/database/records';
import { boqItems } from '../boq';
import { findProject, refuseIfClosed, todayOn } from '../projects';
import { readProgressEntry } from './queries';
import { progressEntries } from './tables';

export async function logProgress(
  context: MemberContext,
  input: ParsedInputOf<typeof progressApi.log>,
): Promise<ProgressEntry> {
  const item = await findOwned(context, boqItems, input.boqItemId, 'lock');
  const project = await findProject(context, item.projectId);
  refuseIfClosed(project, context.now);
  refuseFutureDay(input.date, todayOn(context, project));

  const qty = loggedQuantity(input);
  const installedQty = toQuantity(Big(item.installedQty).plus(qty));
  await updateOwned(context, boqItems, item.id, { installedQty });
  const { id } = await one(
    context.tx
      .insert(progressEntries)
      .values({
        ...input,
        qty,
        projectId: project.id,
        isAbovePlan: isAbovePlan({ ...item, installedQty }),
        createdBy: context.userId,
        receivedAt: context.now,
      })
      .returning(),
  );
  return readProgressEntry(context, id);
}

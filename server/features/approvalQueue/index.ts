import { approvalQueueApi } from '../../../core/contracts/approvalQueue';
import { pageAmong } from '../../shared/database/paging';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { readWaitingForMe } from './readWaiting';

export { readUndecided, readWaitingForMe } from './readWaiting';

export const approvalQueueSlice: ServerSlice = {
  routes: [
    handle(approvalQueueApi.list, async (context, { projectId, ...page }) =>
      pageAmong(
        await readWaitingForMe(context, projectId),
        ({ since, id }) => since + id,
        page,
      ),
    ),
  ],
};

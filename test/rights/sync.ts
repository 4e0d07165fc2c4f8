import { syncApi } from '../../core/contracts/sync';
import { today } from '../support/company';
import { EVERY_ROLE, right } from '../support/rights/right';
import { queued } from '../support/sync';

const batch = (...items) => ({ deviceId: 'a test phone', items });

export const rights = [
  right(syncApi.send, EVERY_ROLE, () => batch(), {
    isSharedByContractors: true,
  }),
  right(
    syncApi.send,
    ['admin', 'engineer'],
    async ({ addBoqItem, partyId }) =>
      batch(
        queued('progress', {
          boqItemId: (await addBoqItem()).id,
          qty: '5',
          date: today(),
          partyId,
        }),
      ),
    {
      newIds: ['items.0.id'],
      innerStatus: body => body.results[0].problem?.status,
    },
  ),
];

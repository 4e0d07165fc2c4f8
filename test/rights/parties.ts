import { partyApi } from '../../core/contracts/parties';
import { EVERY_ROLE, right } from '../support/rights/right';

export const rights = [
  right(partyApi.list, EVERY_ROLE),
  right(partyApi.read, EVERY_ROLE, ({ partyId }) => ({ id: partyId })),
  right(
    partyApi.create,
    ['admin', 'engineer', 'storekeeper', 'supervisor'],
    () => ({ type: 'vendor', name: 'Sand & Stone' }),
  ),
  right(partyApi.update, ['admin'], ({ partyId }) => ({
    id: partyId,
    retentionPct: '5',
  })),
  right(partyApi.remove, ['admin'], async ({ addParty }) => ({
    id: (await addParty()).id,
  })),
];

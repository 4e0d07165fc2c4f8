import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { accountReclaimed } from '../accounts';
import { routes } from './handlers';
import { doubtPlaces } from './ownPlaces';
import { invites } from './tables';

export { hasMember } from './places';
export { invites };

export const membersSlice: ServerSlice = {
  routes,
  listeners: [on(accountReclaimed, doubtPlaces)],
};

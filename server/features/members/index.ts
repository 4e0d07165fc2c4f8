import { eq } from 'drizzle-orm';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { accountReclaimed } from '../accounts';
import { routes } from './handlers';
import { invites } from './tables';

export { hasMember } from './places';
export { invites };

export const membersSlice: ServerSlice = {
  routes,
  listeners: [
    on(accountReclaimed, async ({ tx }, { userId }) => {
      await tx.delete(invites).where(eq(invites.createdBy, userId));
    }),
  ],
};

import * as z from 'zod';
import { ADMINS } from '../domain/roles';
import { aboveZero, decimal, id, instant, text } from './fields';
import { defineOperation } from './operation';

export const retentionApi = {
  release: defineOperation({
    summary: 'Release retention that is held on a project, which posts it',
    method: 'POST',
    path: '/retention-releases',
    access: ADMINS,
    input: z.object({
      projectId: id,
      partyId: id,
      amount: aboveZero,
      reason: text(1000).nullish(),
    }),
    output: z.object({
      /** The same as its ledger entry's. */
      id,
      projectId: id,
      partyId: id,
      amount: decimal,
      /** What is still held afterwards. */
      retentionHeld: decimal,
      postedAt: instant,
    }),
    changes: ['ledger'],
  }),
};

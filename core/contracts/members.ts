import * as z from 'zod';
import { ADMINS, ROLES } from '../domain/roles';
import { code, email, tokensSchema } from './accounts';
import { byId, id, instant, noContent, pageInput, pageOf } from './fields';
import { defineOperation } from './operation';

/** A contractor's place names their party. Other roles have none. */
const placeFields = z.object({ role: z.enum(ROLES), partyId: id.nullish() });
export type Place = z.infer<typeof placeFields>;

const personSchema = z.object({
  id,
  email: z.string(),
  role: z.enum(ROLES),
  partyId: id.nullable(),
  partyName: z.string().nullable(),
});

const memberSchema = personSchema.extend({
  companyId: id,
  name: z.string(),
  isConfirmed: z.boolean(),
  joinedAt: instant,
});
export type Member = z.infer<typeof memberSchema>;

const inviteSchema = personSchema.extend({
  expiresAt: instant,
  isExpired: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const memberApi = {
  list: defineOperation({
    summary: 'List members by name',
    method: 'GET',
    path: '/members',
    access: ADMINS,
    input: pageInput,
    output: pageOf(memberSchema),
    reads: ['members', 'parties'],
  }),
  update: defineOperation({
    summary: 'Change a member’s role',
    method: 'PATCH',
    path: '/members/:id',
    access: ADMINS,
    input: placeFields.extend({ id }),
    output: memberSchema,
    changes: ['members', 'account'],
  }),
  remove: defineOperation({
    summary: 'Remove a member. Their work stays.',
    method: 'DELETE',
    path: '/members/:id',
    access: ADMINS,
    input: byId,
    output: noContent,
    changes: ['members', 'account'],
  }),
  keep: defineOperation({
    summary:
      'Keep a company that was made or joined before one’s address was confirmed',
    method: 'POST',
    path: '/companies/:id/keep',
    access: 'account',
    input: byId,
    output: tokensSchema,
  }),
  leave: defineOperation({
    summary: 'Leave a company',
    method: 'POST',
    path: '/companies/:id/leave',
    access: 'account',
    input: byId,
    output: tokensSchema,
  }),
};

export const inviteApi = {
  list: defineOperation({
    summary: 'List invites that nobody has used',
    method: 'GET',
    path: '/invites',
    access: ADMINS,
    input: pageInput,
    output: pageOf(inviteSchema),
    reads: ['members', 'parties'],
  }),
  create: defineOperation({
    summary: 'Invite an address, in place of any earlier invite to it',
    method: 'POST',
    path: '/invites',
    access: ADMINS,
    input: placeFields.extend({ email }),
    output: inviteSchema.extend({ code: z.string() }),
    changes: ['members'],
    ignoresIdempotencyKey: true,
  }),
  revoke: defineOperation({
    summary: 'Revoke an invite',
    method: 'DELETE',
    path: '/invites/:id',
    access: ADMINS,
    input: byId,
    output: noContent,
    changes: ['members'],
  }),
  accept: defineOperation({
    summary: 'Join a company with an invite to one’s own address',
    method: 'POST',
    path: '/invites/accept',
    access: 'account',
    status: 200,
    input: z.object({ code }),
    output: tokensSchema,
  }),
};

import * as z from 'zod';
import { ROLES, type Role } from '../domain/roles';
import { LANGUAGES } from '../locales/catalogue';
import { ALERT_GROUPS, ALERT_KIND_NAMES, kindsFor } from './alertKinds';
import {
  byId,
  id,
  instant,
  noContent,
  nothing,
  pageInput,
  pageOf,
  queryFlag,
} from './fields';
import { defineOperation } from './operation';

export const ALERTED_ROLES: readonly Role[] = ROLES.filter(
  role => kindsFor(role).length > 0,
);

const alertSchema = z.object({
  id,
  kind: z.enum(ALERT_KIND_NAMES),
  group: z.enum([...ALERT_GROUPS, 'security']),
  refId: id,
  projectId: id.nullable(),
  projectName: z.string().nullable(),
  title: z.string(),
  text: z.string(),
  isRead: z.boolean(),
  /** The user wants no system notification for its group. */
  isMuted: z.boolean(),
  createdAt: instant,
});
export type Alert = z.infer<typeof alertSchema>;

const alertPageSchema = pageOf(alertSchema).extend({ unreadCount: z.number() });
export type AlertPage = z.infer<typeof alertPageSchema>;

const choiceSchema = z.object({
  group: z.enum(ALERT_GROUPS),
  shouldPush: z.boolean(),
  shouldMail: z.boolean(),
});
export type AlertChoice = z.infer<typeof choiceSchema>;

const choicesSchema = z.object({ choices: z.array(choiceSchema) });

export const alertApi = {
  list: defineOperation({
    summary: 'List your alerts, newest first',
    method: 'GET',
    path: '/alerts',
    access: ROLES,
    input: pageInput.extend({
      projectId: id.optional(),
      unreadOnly: queryFlag.optional(),
    }),
    output: alertPageSchema,
    reads: ['alerts'],
  }),
  markRead: defineOperation({
    summary: 'Mark an alert as read, for you alone',
    method: 'POST',
    path: '/alerts/:id/read',
    access: ALERTED_ROLES,
    input: byId,
    output: alertSchema,
    changes: ['alerts'],
    ignoresIdempotencyKey: true,
  }),
  markAllRead: defineOperation({
    summary: 'Mark all your alerts as read',
    method: 'POST',
    path: '/alerts/read',
    access: ROLES,
    input: nothing,
    output: noContent,
    changes: ['alerts'],
  }),
  choices: defineOperation({
    summary: 'Read how you are told of each group of alerts',
    method: 'GET',
    path: '/alert-choices',
    access: ROLES,
    input: nothing,
    output: choicesSchema,
    reads: ['alerts'],
  }),
  choose: defineOperation({
    summary: 'Choose how you are told of a group of alerts',
    method: 'PATCH',
    path: '/alert-choices/:group',
    access: ROLES,
    input: choiceSchema.partial({ shouldPush: true, shouldMail: true }),
    output: choicesSchema,
    changes: ['alerts'],
  }),
};

/** A WebSocket. The client sends one greeting, then gets its unread alerts at once and at each change. */
export const ALERT_SOCKET = {
  path: '/alerts/socket',
  greeting: z.object({
    token: z.string(),
    language: z.enum(LANGUAGES).catch('en'),
  }),
  query: { unreadOnly: true, limit: 20 },
  heartbeatMs: 25_000,
  /** A refusal closes the socket with this plus its HTTP status. */
  refusalCodeBase: 4000,
} as const;

export type SocketMessage =
  ({ type: 'alerts' } & AlertPage) | { type: 'heartbeat' };

export const MAIL_AFTER_MINUTES = 30;

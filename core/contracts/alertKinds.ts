import { NOTE_READERS } from '../domain/fieldNotes';
import { ADMINS, SITE_MANAGERS, type Role } from '../domain/roles';
import { STORE_ROLES } from '../domain/stock';
import type { Topic } from './operation';

/** What a user switches on and off in their notification choices. */
export const ALERT_GROUPS = [
  'stock',
  'approvals',
  'notes',
  'payments',
] as const;
export type AlertGroup = (typeof ALERT_GROUPS)[number];

interface KindRules {
  /** Nobody can switch off `security`. */
  group: AlertGroup | 'security';
  /** Other roles never see it, even if it names the user or they once had one of these. */
  roles: readonly Role[];
  /** What the app reads again when one arrives. */
  topic: Topic;
}

/** Each kind has a `title` and a `text` in the catalogues, under `alertKinds`. */
export const ALERT_KINDS = {
  lowStock: { group: 'stock', roles: ['admin', 'storekeeper'], topic: 'stock' },
  indentToApprove: { group: 'approvals', roles: ADMINS, topic: 'indents' },
  indentRejected: { group: 'stock', roles: STORE_ROLES, topic: 'indents' },
  countToApprove: { group: 'approvals', roles: ADMINS, topic: 'stock' },
  orderToApprove: { group: 'approvals', roles: ADMINS, topic: 'orders' },
  orderRejected: { group: 'approvals', roles: SITE_MANAGERS, topic: 'orders' },
  billToVerify: { group: 'approvals', roles: SITE_MANAGERS, topic: 'bills' },
  billToApprove: { group: 'approvals', roles: ADMINS, topic: 'bills' },
  claimSentBack: { group: 'payments', roles: ['contractor'], topic: 'bills' },
  orderPlaced: { group: 'payments', roles: ['contractor'], topic: 'orders' },
  billPosted: { group: 'payments', roles: ['contractor'], topic: 'ledger' },
  changeToVerify: { group: 'approvals', roles: SITE_MANAGERS, topic: 'orders' },
  changeToApprove: { group: 'approvals', roles: ADMINS, topic: 'orders' },
  debitNoteToApprove: { group: 'approvals', roles: ADMINS, topic: 'ledger' },
  openingToVerify: {
    group: 'approvals',
    roles: ['admin', 'engineer'],
    topic: 'ledger',
  },
  openingToApprove: { group: 'approvals', roles: ADMINS, topic: 'ledger' },
  payrollToApprove: { group: 'approvals', roles: ADMINS, topic: 'payroll' },
  noteAssigned: { group: 'notes', roles: NOTE_READERS, topic: 'fieldNotes' },
  noteCharged: { group: 'notes', roles: NOTE_READERS, topic: 'fieldNotes' },
  noteDisputed: { group: 'notes', roles: NOTE_READERS, topic: 'fieldNotes' },
  noteFixReported: { group: 'notes', roles: NOTE_READERS, topic: 'fieldNotes' },
  noteReplied: { group: 'notes', roles: NOTE_READERS, topic: 'fieldNotes' },
  noteOverdue: { group: 'notes', roles: NOTE_READERS, topic: 'fieldNotes' },
  payoutPaid: {
    group: 'payments',
    roles: ['admin', 'contractor'],
    topic: 'ledger',
  },
  payoutFailed: { group: 'payments', roles: ADMINS, topic: 'payouts' },
  sumOpenAfterErasure: { group: 'payments', roles: ADMINS, topic: 'parties' },
  auditFailed: { group: 'security', roles: ADMINS, topic: 'ledger' },
  bankDetailsChanged: { group: 'security', roles: ADMINS, topic: 'parties' },
} as const satisfies Record<string, KindRules>;

export type AlertKind = keyof typeof ALERT_KINDS;

export const ALERT_KIND_NAMES = Object.keys(ALERT_KINDS) as AlertKind[];

export const kindsFor = (role: Role): AlertKind[] =>
  ALERT_KIND_NAMES.filter(kind =>
    ALERT_KINDS[kind].roles.some(each => each === role),
  );

import { boolean, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { AuditFindings } from '../../../core/contracts/ledgerAudit';
import type { Head } from '../../../core/domain/chain';
import {
  companyKey,
  companyOwned,
  instant,
} from '../../shared/database/columns';

export const ledgerAudits = pgTable(
  'ledger_audits',
  {
    ...companyKey,
    startedAt: instant().notNull(),
    isNightly: boolean().notNull(),
    keptHead: jsonb().$type<Head>(),
    total: integer().notNull(),
    checked: integer().notNull().default(0),
    findings: jsonb().$type<AuditFindings>(),
  },
  companyOwned,
);

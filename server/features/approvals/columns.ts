import { sql, type SQL } from 'drizzle-orm';
import { jsonb, text, uuid } from 'drizzle-orm/pg-core';
import {
  APPROVAL_STATES,
  type ApprovalState,
  type ApprovalStep,
} from '../../../core/domain/approval';
import type { Instant } from '../../../core/domain/calendar';
import { instant } from '../../shared/database/columns';

export const approvalColumns = {
  state: text({ enum: APPROVAL_STATES }).notNull(),
  createdBy: uuid().notNull(),
  createdAt: instant().notNull(),
  verifiedBy: uuid(),
  approvedBy: uuid(),
  steps: jsonb().$type<ApprovalStep[]>().notNull(),
};

export interface ApprovalFields {
  state: ApprovalState;
  createdBy: string;
  createdAt: Instant;
  verifiedBy: string | null;
  approvedBy: string | null;
  steps: ApprovalStep[];
}

/** The `steps` column with people's words erased. */
export const stepsWithoutReasons: SQL = sql`(
  select jsonb_agg(step || '{"reason": null}' order by place)
  from jsonb_array_elements(steps) with ordinality as listed(step, place))`;

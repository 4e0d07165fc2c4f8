import { and, between, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Fact, TableChart } from '../../../../core/contracts/table';
import {
  addDays,
  instantAt,
  type Day,
  type Period,
} from '../../../../core/domain/calendar';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import type { CompanyContext, MemberContext } from '../../../shared/context';
import { owned } from '../../../shared/database/records';
import type { ProjectRow } from '../../projects';

/** A caller, or a member to whom a report is being sent. */
export type ReaderContext = CompanyContext &
  Pick<MemberContext, 'role' | 'partyId'>;

export interface Scope extends Period {
  project: ProjectRow;
  /** Always given for a contractor. */
  partyId?: string;
  /** Given when only the first rows are shown. The rest may then come added up, or, if they come in groups, not at all. */
  rowsShown?: number;
}

export interface Reading {
  /** The next rows, or null after the last. Its context may be a later transaction, in another language. */
  readMore(context: CompanyContext): Promise<ReportRow[] | null>;
  /** The days that a row's `marks` stand for. */
  days?: Day[];
  /** How many fewer rows there are for `rowsShown`. */
  rowsSaved?: number;
  facts?: Fact[];
  note?: string;
  chart?: TableChart;
}

export type Source = (context: ReaderContext, scope: Scope) => Promise<Reading>;

export function partByPart<Part extends object>(
  parts: Part[],
  read: (context: CompanyContext, part: Part) => Promise<ReportRow[]>,
): Reading['readMore'] {
  const left = parts.values();
  return async context => {
    const { value: part } = left.next();
    return part ? read(context, part) : null;
  };
}

export const allAtOnce = (rows: ReportRow[]): Reading['readMore'] =>
  partByPart([rows], async () => rows);

/** The project's records that are dated in the period. */
export const datedIn = (
  context: CompanyContext,
  table: Record<'companyId' | 'projectId' | 'date', AnyPgColumn>,
  { project, from, to }: Scope,
  ...conditions: (SQL | undefined)[]
): SQL | undefined =>
  owned(
    context,
    table,
    eq(table.projectId, project.id),
    between(table.date, from, to),
    ...conditions,
  );

export const timedIn = (time: AnyPgColumn, scope: Scope): SQL | undefined =>
  and(
    gte(time, instantAt(scope.project.timeZone, scope.from)),
    lt(time, instantAt(scope.project.timeZone, addDays(scope.to, 1))),
  );

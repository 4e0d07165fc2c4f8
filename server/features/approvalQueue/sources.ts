import { eq, getTableColumns, gt, inArray, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Waiting } from '../../../core/contracts/approvalQueue';
import {
  ADMIN_APPROVAL,
  TWO_PERSON_APPROVAL,
  type ApprovalWorkflow,
} from '../../../core/domain/approval';
import {
  openingEffectOf,
  openingWorkflowOf,
} from '../../../core/domain/openingBalance';
import type { CompanyContext } from '../../shared/context';
import type { CompanyTable } from '../../shared/database/columns';
import { eqIfGiven, lookUp, owned } from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { bills } from '../bills';
import { changeOrders } from '../changeOrders';
import { debitNotes } from '../debitNotes';
import { indents } from '../indents';
import { openingBalances } from '../openingBalances';
import { parties } from '../parties';
import { payrollRuns } from '../payroll';
import { projects } from '../projects';
import { stockCounts } from '../stock';
import { workOrders } from '../workOrders';

export type Undecided = Waiting & { verifiedBy?: string | null };

type ProjectTable = CompanyTable & { projectId: AnyPgColumn };
type PartyTable =
  | typeof bills
  | typeof changeOrders
  | typeof debitNotes
  | typeof openingBalances
  | typeof workOrders;
type Facts = Pick<Undecided, 'kind'> & Partial<Undecided>;
type Source = (
  context: CompanyContext,
  projectId?: string,
) => Promise<Undecided[]>;

const source =
  <Table extends ProjectTable>(
    table: Table,
    name: SQL<string | null>,
    conditions: SQL[],
    describe: (row: Table['$inferSelect']) => Facts & Pick<Undecided, 'since'>,
  ): Source =>
  async (context, projectId) => {
    const from: ProjectTable = table;
    const rows = await context.tx
      .select({
        record: getTableColumns(from),
        id: from.id,
        projectId: from.projectId,
        projectName: lookUp(projects.name, from.projectId),
        name,
      })
      .from(from)
      .where(
        owned(
          context,
          from,
          eqIfGiven(from.projectId, projectId),
          ...conditions,
        ),
      );
    return rows.map(({ record, ...row }) => ({
      ...(row as Pick<Waiting, keyof typeof row>),
      step: 'approve',
      number: null,
      text: null,
      amount: null,
      date: null,
      ...describe(record),
    }));
  };

const partySource = <Table extends PartyTable>(
  table: Table,
  describe: (
    row: Table['$inferSelect'],
  ) => Facts & { workflow: ApprovalWorkflow },
): Source =>
  source(
    table,
    lookUp(parties.name, table.partyId),
    [inArray(table.state, ['draft', 'verified'])],
    row => {
      const { workflow, ...facts } = describe(row);
      return {
        ...facts,
        step: workflow.verify.from.includes(row.state) ? 'verify' : 'approve',
        since: row.steps.at(-1)?.at ?? row.createdAt,
        verifiedBy: row.verifiedBy,
      };
    },
  );

export const SOURCES: Source[] = [
  partySource(bills, ({ number, amount, description }) => ({
    kind: 'bill',
    workflow: TWO_PERSON_APPROVAL,
    number,
    amount,
    text: description,
  })),
  partySource(changeOrders, ({ number, amount, reason }) => ({
    kind: 'changeOrder',
    workflow: TWO_PERSON_APPROVAL,
    number,
    amount,
    text: reason,
  })),
  partySource(debitNotes, ({ amount, reason }) => ({
    kind: 'debitNote',
    workflow: ADMIN_APPROVAL,
    amount,
    text: reason,
  })),
  partySource(openingBalances, opening => ({
    kind: 'openingBalance',
    workflow: openingWorkflowOf(opening),
    amount: openingEffectOf(opening),
    text: opening.note,
  })),
  partySource(workOrders, ({ number, amount, title }) => ({
    kind: 'workOrder',
    workflow: ADMIN_APPROVAL,
    number,
    amount,
    text: title,
  })),
  source(
    indents,
    lookUp(users.name, indents.requestedBy),
    [eq(indents.state, 'submitted')],
    indent => ({
      kind: 'indent',
      number: indent.number,
      date: indent.neededBy,
      since: indent.submittedAt ?? indent.createdAt,
    }),
  ),
  source(
    stockCounts,
    lookUp(users.name, stockCounts.countedBy),
    [eq(stockCounts.state, 'submitted')],
    count => ({
      kind: 'stockCount',
      date: count.date,
      since: count.countedAt,
    }),
  ),
  source(
    payrollRuns,
    lookUp(users.name, payrollRuns.createdBy),
    [eq(payrollRuns.state, 'draft'), gt(payrollRuns.workerCount, 0)],
    run => ({
      kind: 'payrollRun',
      amount: run.totals.net,
      date: run.to,
      since: run.createdAt,
    }),
  ),
];

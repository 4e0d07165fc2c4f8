import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Approval } from '../../../core/contracts/approvals';
import type { Page } from '../../../core/contracts/fields';
import type { ApprovalState } from '../../../core/domain/approval';
import type { MemberContext } from '../../shared/context';
import type { CompanyTable } from '../../shared/database/columns';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  lookUp,
  one,
  owned,
  visibleParty,
} from '../../shared/database/records';
import { parties } from '../parties';
import { projects } from '../projects';
import type { ApprovalFields } from './columns';
import { withTimelines } from './timeline';

type PartyTable = CompanyTable &
  Record<'projectId' | 'partyId' | 'state' | 'createdAt', AnyPgColumn>;

interface Filter {
  projectId?: string;
  partyId?: string;
  state?: ApprovalState;
  limit: number;
  cursor?: string;
}

interface Readers<Item> {
  read(context: MemberContext, id: string): Promise<Item>;
  list(context: MemberContext, filter: Filter): Promise<Page<Item>>;
}

type Presented<Table extends PartyTable> = Table['$inferSelect'] &
  ApprovalFields &
  Pick<Approval, 'timeline'> & { partyName: string; projectName: string };

/** Reads a table of one party's records, newest first, with names and timelines. A contractor gets their own that meet `forContractors`. */
export function partyRecords<Table extends PartyTable>(
  table: Table,
  forContractors?: SQL,
): Readers<Presented<Table>> {
  const from: PartyTable = table;

  async function find(
    context: MemberContext,
    condition: SQL | undefined,
    page: Filter,
  ): Promise<Page<Presented<Table>>> {
    const { items, nextCursor } = await readPage(
      context.tx
        .select({
          ...getTableColumns(from),
          id: from.id,
          createdAt: from.createdAt,
          partyName: lookUp(parties.name, from.partyId),
          projectName: lookUp(projects.name, from.projectId),
        })
        .from(from),
      {
        where: owned(
          context,
          from,
          visibleParty(context, from.partyId),
          context.role === 'contractor' ? forContractors : undefined,
          condition,
        ),
        by: { createdAt: from.createdAt, id: from.id },
        isDescending: true,
        page,
      },
    );
    return {
      items: await withTimelines(
        context,
        items as unknown as Presented<Table>[],
      ),
      nextCursor,
    };
  }

  return {
    read: (context, id) =>
      one(
        find(context, eq(from.id, id), { limit: 1 }).then(page => page.items),
      ),
    list: (context, filter) =>
      find(
        context,
        and(
          eqIfGiven(from.projectId, filter.projectId),
          eqIfGiven(from.partyId, filter.partyId),
          eqIfGiven(from.state, filter.state),
        ),
        filter,
      ),
  };
}

import { eq, isNotNull, ne, or } from 'drizzle-orm';
import type {
  closeOutApi,
  FinalAccount,
} from '../../../core/contracts/closeOut';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { accountLinesOf } from '../../../core/domain/closeOut';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { finalAccountOf } from '../../../core/domain/ledger';
import { toMoney, totalOf } from '../../../core/domain/money';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import { amongIds, one, owned } from '../../shared/database/records';
import { readUnbilled } from '../accruals';
import { readOpenSums } from '../bills';
import { ledgerBalances, ledgerSums, readBalances } from '../ledger';
import { parties, refuseOtherParty } from '../parties';
import { findProject } from '../projects';

async function readUnbilledByParty(
  context: CompanyContext,
  scope: { projectId: string; partyIds: string[] },
): Promise<Map<string, Decimal>> {
  return new Map(
    (await readUnbilled(context, scope)).map(
      ({ partyId, measured, receipts }) => [
        partyId,
        totalOf([measured, receipts], context.currency),
      ],
    ),
  );
}

async function drawUp(
  context: CompanyContext,
  projectId: string,
  partyIds: string[],
): Promise<FinalAccount[]> {
  const { currency } = context;
  const unbilled = await readUnbilledByParty(context, { projectId, partyIds });
  const { partyId, kind, purpose, amount } = ledgerSums;
  const figures = await context.tx
    .select({ partyId, kind, purpose, amount })
    .from(ledgerSums)
    .where(
      owned(
        context,
        ledgerSums,
        eq(ledgerSums.projectId, projectId),
        amongIds(partyId, partyIds),
      ),
    );
  const figuresOf = groupBy(figures, figure => figure.partyId);
  return (await readBalances(context, { projectId, partyIds })).map(party => ({
    ...party,
    lines: accountLinesOf(figuresOf.get(party.id) ?? [], currency),
    toSettle: toMoney(finalAccountOf(party), currency),
    unbilled: toMoney(unbilled.get(party.id) ?? '0', currency),
  }));
}

/** Of every party that has an entry, an open order or a delivery on the project. */
export async function listFinalAccounts(
  context: CompanyContext,
  { projectId, ofWorkers, ...page }: ParsedInputOf<typeof closeOutApi.accounts>,
): Promise<Page<FinalAccount>> {
  const open = await readOpenSums(context, { projectId });
  const { id, name, type } = parties;
  const { items, nextCursor } = await readPage(
    context.tx
      .select({ id, name })
      .from(parties)
      .leftJoin(
        ledgerBalances,
        owned(
          context,
          ledgerBalances,
          eq(ledgerBalances.partyId, id),
          eq(ledgerBalances.projectId, projectId),
        ),
      ),
    {
      where: owned(
        context,
        parties,
        (ofWorkers ? eq : ne)(type, 'worker'),
        or(
          isNotNull(ledgerBalances.partyId),
          amongIds(
            id,
            open.map(sums => sums.partyId),
          ),
        ),
      ),
      by: { name, id },
      page,
    },
  );
  return {
    items: await drawUp(
      context,
      projectId,
      items.map(party => party.id),
    ),
    nextCursor,
  };
}

export async function readFinalAccount(
  context: MemberContext,
  account: ParsedInputOf<typeof closeOutApi.account>,
): Promise<FinalAccount> {
  const { projectId, partyId } = account;
  refuseOtherParty(context, partyId);
  await findProject(context, projectId);
  return one(drawUp(context, projectId, [partyId]));
}

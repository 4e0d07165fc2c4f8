import { eq, notInArray } from 'drizzle-orm';
import type {
  OpeningBalance,
  openingBalanceApi,
} from '../../../core/contracts/openingBalances';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { sum, type Decimal } from '../../../core/domain/decimal';
import { exactMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import {
  deleteOwned,
  findOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { withdrawAlert } from '../alerts';
import {
  afterEdit,
  asNewDraft,
  lockAndRead,
  readAndAlert,
  refuseIfDecided,
} from '../approvals';
import { parties } from '../parties';
import { openingApproval } from './approval';
import { openingBalances } from './tables';

type Figure = 'owed' | 'retentionHeld' | 'advance';

function exactFigures(
  given: Partial<Record<Figure, Decimal | null>>,
  currency: string,
): Record<Figure, Decimal> {
  const exact = (field: Figure): Decimal =>
    exactMoney(given[field] ?? '0', currency, field);
  const figures = {
    owed: exact('owed'),
    retentionHeld: exact('retentionHeld'),
    advance: exact('advance'),
  };
  if (sum(Object.values(figures)).eq(0)) {
    throw new Refusal('openingIsEmpty', { field: 'owed' });
  }
  return figures;
}

export async function draftOpening(
  context: MemberContext,
  input: ParsedInputOf<typeof openingBalanceApi.create>,
): Promise<OpeningBalance> {
  await findOwned(context, parties, input.partyId, 'lock');
  const isStanding = owned(
    context,
    openingBalances,
    eq(openingBalances.projectId, input.projectId),
    eq(openingBalances.partyId, input.partyId),
    notInArray(openingBalances.state, ['rejected', 'offset']),
  );
  if (await context.tx.$count(openingBalances, isStanding)) {
    throw new Refusal('openingExists');
  }
  const { id } = await one(
    context.tx
      .insert(openingBalances)
      .values({
        ...input,
        ...exactFigures(input, context.currency),
        ...asNewDraft(context),
      })
      .returning(),
  );
  return readAndAlert(context, openingApproval, id);
}

export async function editOpening(
  context: MemberContext,
  { id, ...changes }: ParsedInputOf<typeof openingBalanceApi.update>,
): Promise<OpeningBalance> {
  const opening = await lockAndRead(context, openingApproval, id);
  await updateOwned(context, openingBalances, id, {
    ...afterEdit(context, opening),
    ...changes,
    ...exactFigures({ ...opening, ...changes }, context.currency),
  });
  return readAndAlert(context, openingApproval, id);
}

export async function deleteOpening(
  context: MemberContext,
  { id }: { id: string },
): Promise<void> {
  refuseIfDecided(await lockAndRead(context, openingApproval, id));
  await deleteOwned(context, openingBalances, id);
  await withdrawAlert(context, Object.values(openingApproval.alertKinds), id);
}

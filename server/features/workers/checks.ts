import { eq, isNull } from 'drizzle-orm';
import { refuseFutureDay, type Day } from '../../../core/domain/calendar';
import { toQuantity, type Decimal } from '../../../core/domain/decimal';
import { Refusal } from '../../../core/domain/refusal';
import {
  refuseTangledStints,
  type Employment,
} from '../../../core/domain/stints';
import {
  lacksRate,
  RATE_FIELDS,
  type PayTerms,
} from '../../../core/domain/wages';
import type { CompanyContext } from '../../shared/context';
import { findOwned, owned } from '../../shared/database/records';
import { parties } from '../parties';
import { workers } from './tables';

export interface PayFields extends Partial<Omit<PayTerms, 'rate'>> {
  dailyWage?: Decimal | null;
  pieceRate?: Decimal | null;
}

export function payFieldsOf({
  kind,
  paidBy,
  rate,
}: PayTerms): Required<PayFields> {
  const knownRate = rate === '0' ? null : rate;
  return {
    kind,
    paidBy,
    dailyWage: kind === 'muster' ? knownRate : null,
    pieceRate: kind === 'piece' ? knownRate : null,
  };
}

/** The terms that a request asks for. What it leaves out stays as in `before`. */
export function askedTerms(fields: PayFields, before?: PayTerms): PayTerms {
  const kind = fields.kind ?? before?.kind ?? 'muster';
  const paidBy = fields.paidBy ?? before?.paidBy ?? 'company';
  const field = RATE_FIELDS[kind];
  const otherField = RATE_FIELDS[kind === 'muster' ? 'piece' : 'muster'];
  const isRateKept =
    fields[field] === undefined && !fields[otherField] && before?.kind === kind;
  const rate = toQuantity(isRateKept ? before.rate : (fields[field] ?? '0'));
  if (lacksRate(paidBy, rate)) {
    throw new Refusal(`${field}Missing`, { field });
  }
  return { kind, rate, paidBy };
}

export function refusePayerMissing(
  { paidBy }: PayTerms,
  isInGang: boolean,
): void {
  if (paidBy === 'contractor' && !isInGang) {
    throw new Refusal('payingContractorMissing', { field: 'contractorId' });
  }
}

export function refuseImpossibleDays(worker: Employment, today: Day): void {
  refuseTangledStints(worker);
  refuseFutureDay(worker.leftAt ?? today, today, 'leftAt');
}

/** Holds a typed or imported worker to every rule, and gives their first terms. */
export function checkNewWorker(
  {
    joinedAt,
    leftAt = null,
    ...pay
  }: PayFields & { joinedAt: Day; leftAt?: Day | null },
  { today, isInGang }: { today: Day; isInGang: boolean },
): PayTerms {
  const terms = askedTerms(pay);
  refusePayerMissing(terms, isInGang);
  refuseImpossibleDays({ joinedAt, leftAt, pastStints: [] }, today);
  return terms;
}

export async function refuseUnlessContractor(
  context: CompanyContext,
  partyId: string,
): Promise<void> {
  const { type } = await findOwned(context, parties, partyId);
  if (type !== 'contractor' && type !== 'subcontractor') {
    throw new Refusal('gangNeedsContractor', { field: 'contractorId' });
  }
}

export async function refuseIfLeadsGang(
  context: CompanyContext,
  { partyId }: { partyId: string },
): Promise<void> {
  const itsGang = owned(
    context,
    workers,
    eq(workers.contractorId, partyId),
    isNull(workers.leftAt),
  );
  if (await context.tx.$count(workers, itsGang)) {
    throw new Refusal('vendorHasNoGang', { field: 'type' });
  }
}

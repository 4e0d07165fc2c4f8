import { toQuantity, type Decimal } from '../../../core/domain/decimal';
import { Refusal } from '../../../core/domain/refusal';
import type { PayTerms } from '../../../core/domain/wages';
import type { CompanyContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { parties } from '../parties';

export interface PayFields extends Partial<Omit<PayTerms, 'rate'>> {
  dailyWage?: Decimal | null;
  pieceRate?: Decimal | null;
}

/** The terms that a request asks for. What it leaves out stays as in `before`. */
export function askedTerms(fields: PayFields, before?: PayTerms): PayTerms {
  const kind = fields.kind ?? before?.kind ?? 'muster';
  const paidBy = fields.paidBy ?? before?.paidBy ?? 'company';
  const [field, otherField] =
    kind === 'muster'
      ? (['dailyWage', 'pieceRate'] as const)
      : (['pieceRate', 'dailyWage'] as const);
  const isRateKept =
    fields[field] === undefined && !fields[otherField] && before?.kind === kind;
  const rate = toQuantity(isRateKept ? before.rate : (fields[field] ?? '0'));
  if (rate === '0' && paidBy === 'company') {
    throw new Refusal(`${field}Missing`, { field });
  }
  return { kind, rate, paidBy };
}

export function refusePayerMissing(
  { paidBy }: PayTerms,
  contractorId: string | null | undefined,
): void {
  if (paidBy === 'contractor' && !contractorId) {
    throw new Refusal('payingContractorMissing', { field: 'contractorId' });
  }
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

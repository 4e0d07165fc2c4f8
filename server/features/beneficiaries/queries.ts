import type { BankDetails } from '../../../core/contracts/beneficiaries';
import type { CompanyContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { openAccount } from './seal';
import { beneficiaries, payingAccounts, type BeneficiaryRow } from './tables';

/** By party. With `hold`, they can be neither changed nor erased until this transaction ends. */
export async function readBeneficiaries(
  context: CompanyContext,
  partyIds: readonly string[],
  hold?: 'hold',
): Promise<Map<string, BeneficiaryRow>> {
  const query = context.tx
    .select()
    .from(beneficiaries)
    .where(
      owned(context, beneficiaries, amongIds(beneficiaries.partyId, partyIds)),
    );
  const rows = await (hold ? query.for('key share') : query);
  return new Map(rows.map(row => [row.partyId, row]));
}

/** Not masked. */
export async function readPayingAccount(
  context: CompanyContext,
): Promise<BankDetails['account']> {
  const [row] = await context.tx
    .select()
    .from(payingAccounts)
    .where(owned(context, payingAccounts));
  return row
    ? {
        id: row.id,
        changedAt: row.changedAt,
        ...openAccount(context, context.companyId, row.sealedAccount),
      }
    : null;
}

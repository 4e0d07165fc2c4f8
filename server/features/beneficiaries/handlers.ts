import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import {
  beneficiaryApi,
  type BankDetails,
} from '../../../core/contracts/beneficiaries';
import { maskAccount } from '../../../core/domain/bankAccount';
import { ADMINS } from '../../../core/domain/roles';
import { recordActivity } from '../../shared/activity/recordActivity';
import type { CompanyContext } from '../../shared/context';
import { findOwned, owned, updateOwned } from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { verifyPin } from '../accounts';
import { raiseAlert } from '../alerts';
import { parties } from '../parties';
import { readBeneficiaries, readPayingAccount } from './queries';
import { openAccount, sealAccount } from './seal';
import { beneficiaries, payingAccounts } from './tables';

const masked = (account?: BankDetails['account']): BankDetails => ({
  account: account ? { ...account, ...maskAccount(account) } : null,
});

export async function dropBeneficiary(
  context: CompanyContext,
  partyId: string,
): Promise<void> {
  await context.tx
    .delete(beneficiaries)
    .where(owned(context, beneficiaries, eq(beneficiaries.partyId, partyId)));
}

export const routes: Route[] = [
  handle(beneficiaryApi.read, async (context, { id }) => {
    await findOwned(context, parties, id);
    const row = (await readBeneficiaries(context, [id])).get(id);
    return masked(
      row && { ...row, ...openAccount(context, id, row.sealedAccount) },
    );
  }),

  handle(
    beneficiaryApi.set,
    async (context, { id: partyId, pin, ...account }) => {
      await verifyPin(context, pin);
      const row = {
        id: newId(),
        partyId,
        sealedAccount: sealAccount(context, partyId, account),
        changedAt: context.now,
      };
      await updateOwned(context, parties, partyId, {
        payoutBeneficiaryId: row.id,
      });
      await dropBeneficiary(context, partyId);
      await context.tx.insert(beneficiaries).values(row);
      await recordActivity(context, {
        kind: 'bankDetails',
        subjectId: partyId,
      });
      await raiseAlert(context, {
        kind: 'bankDetailsChanged',
        refId: partyId,
        to: { roles: ADMINS },
        params: { partyId, userId: context.userId },
      });
      return masked({ ...row, ...account });
    },
  ),

  handle(beneficiaryApi.readPayingAccount, async context =>
    masked(await readPayingAccount(context)),
  ),

  handle(
    beneficiaryApi.setPayingAccount,
    async (context, { pin, ...account }) => {
      await verifyPin(context, pin);
      const row = {
        id: newId(),
        sealedAccount: sealAccount(context, context.companyId, account),
        changedAt: context.now,
      };
      await context.tx
        .insert(payingAccounts)
        .values(row)
        .onConflictDoUpdate({ target: payingAccounts.companyId, set: row });
      await recordActivity(context, { kind: 'bankDetails' });
      return masked({ ...row, ...account });
    },
  ),
];

import Big from 'big.js';
import { ledgerApi } from '../../../../core/contracts/ledger';
import type { Decimal } from '../../../../core/domain/decimal';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';
import { useFieldValue } from '../../../shared/ui';

interface ChargePreview {
  penalty: Decimal;
  /** Ledgers are the admin's, so an engineer sees the penalty alone. */
  balance: { before: Decimal; after: Decimal } | undefined;
}

export function useChargePreview(projectId: string): ChargePreview {
  const { can } = useWorkspace();
  const partyId = useFieldValue<string>('partyId');
  const penalty = useFieldValue<Decimal>('penalty') ?? '0';
  const { data } = useRead(
    ledgerApi.balance,
    partyId && can(ledgerApi.balance) ? { id: partyId, projectId } : null,
  );
  return {
    penalty,
    balance: data && {
      before: data.balance,
      after: Big(data.balance).minus(penalty).toFixed(),
    },
  };
}

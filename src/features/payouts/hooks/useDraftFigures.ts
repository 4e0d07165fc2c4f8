import Big from 'big.js';
import { useForm } from 'react-final-form';
import { beneficiaryApi } from '../../../../core/contracts/beneficiaries';
import { ledgerApi } from '../../../../core/contracts/ledger';
import type { Payout } from '../../../../core/contracts/payouts';
import type { Decimal } from '../../../../core/domain/decimal';
import { totalOf } from '../../../../core/domain/money';
import {
  feeFor,
  payableOf,
  type PayoutMethod,
} from '../../../../core/domain/payouts';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';
import { useFieldValue } from '../../../shared/ui';
import { useFees } from './useFees';

interface DraftFigures extends Pick<
  Payout,
  'method' | 'fee' | 'total' | 'beneficiary'
> {
  partyId: string | undefined;
  payable: Decimal | undefined;
  /** Set when earlier payouts to the party have not settled yet. */
  inFlight: Decimal | undefined;
  isBeneficiaryMissing: boolean;
  payAll(): void;
}

/** The figures of the payout that is being typed. The server's quote has the last word. */
export function useDraftFigures(): DraftFigures {
  const form = useForm();
  const { currency } = useWorkspace();
  const id = useFieldValue<string | undefined>('partyId');
  const projectId = useFieldValue<string>('projectId');
  const method = useFieldValue<PayoutMethod>('method');
  const amount = useFieldValue<Decimal | null>('amount');
  const isByBank = method === 'bank';
  const schedule = useFees().company.data?.payoutFee ?? null;
  const here = useRead(ledgerApi.balance, id ? { id, projectId } : null).data;
  const overall = useRead(ledgerApi.balance, id ? { id } : null).data;
  const account = useRead(beneficiaryApi.read, id && isByBank ? { id } : null)
    .data?.account;
  const payable =
    here && overall && payableOf(here.available, overall.available, currency);
  const reserved = overall && Big(overall.balance).minus(overall.available);
  const fee = amount && isByBank ? feeFor(amount, schedule, currency) : '0';
  return {
    partyId: id,
    method,
    payable,
    fee,
    total: totalOf([amount ?? '0', fee], currency),
    inFlight: reserved?.gt(0) ? reserved.toFixed() : undefined,
    beneficiary: account ?? null,
    isBeneficiaryMissing: account === null,
    payAll: () => form.change('amount', payable),
  };
}

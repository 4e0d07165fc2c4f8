import Big from 'big.js';
import { useRef } from 'react';
import type * as z from 'zod';
import {
  type payoutDraft,
  payoutApi,
  type Confirmation,
  type Payout,
  type PayoutQuote,
} from '../../../../core/contracts/payouts';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
  type Workspace,
} from '../../../shared/application/workspace';
import { hasStatus } from '../../../shared/infrastructure/http/connection';
import { useIsOnline, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs, useDisclosure, type Disclosure } from '../../../shared/ui';
import { useFees } from './useFees';

interface Review {
  figures: Pick<Payout, 'amount' | 'fee' | 'total' | 'beneficiary'>;
  send(confirmation: Confirmation): Promise<void>;
}

interface PayoutSheetViewModel extends Pick<
  Workspace,
  'currency' | 'projects'
> {
  projectId: string;
  isOnline: boolean;
  reviewing: Disclosure<Review>;
  review(draft: z.output<typeof payoutDraft>): Promise<void>;
}

const QUOTE_IS_DEAD = ['quoteExpired', 'quoteVoid'];

export function usePayoutSheet(onDone: () => void): PayoutSheetViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const navigator = useNavigator();
  const { currency, projects } = useWorkspace();
  const fees = useFees();
  const getQuote = useWrite(payoutApi.quote);
  const confirm = useWrite(payoutApi.confirm);
  const record = useWrite(payoutApi.record);
  const reviewing = useDisclosure<Review>();
  // Its answer may have been lost. Reviewing the same payment again must not give a second quote.
  const triedQuote = useRef<PayoutQuote>(undefined);

  function finish({ id, method }: Payout): void {
    onDone();
    toast(t(method === 'bank' ? 'payouts.confirmed' : 'payouts.recorded'));
    navigator.navigate('Payout', { id });
  }

  async function confirmQuote(
    quote: PayoutQuote,
    confirmation: Confirmation,
  ): Promise<Payout> {
    triedQuote.current = quote;
    try {
      return await confirm({ ...confirmation, quoteId: quote.id });
    } catch (error) {
      if (hasStatus(error, 409)) {
        return error.problem.current as Payout;
      }
      if (hasStatus(error, 422) && QUOTE_IS_DEAD.includes(error.problem.code)) {
        triedQuote.current = undefined;
      }
      throw error;
    }
  }

  return {
    currency,
    projects,
    projectId: useProject().id,
    isOnline: useIsOnline(),
    reviewing,
    async review({ method, providerRef, ...payment }) {
      const { projectId, partyId, amount } = payment;
      if (method !== 'bank') {
        return reviewing.open({
          figures: { amount, fee: '0', total: amount, beneficiary: null },
          send: confirmation =>
            record({
              ...payment,
              ...confirmation,
              method,
              providerRef: providerRef ?? '',
            }).then(finish),
        });
      }
      fees.refuseIfMissing();
      const tried = triedQuote.current;
      const isTried =
        tried?.partyId === partyId &&
        tried.projectId === projectId &&
        Big(amount).eq(tried.amount);
      const quote = isTried ? tried : await getQuote(payment);
      reviewing.open({
        figures: quote,
        send: confirmation => confirmQuote(quote, confirmation).then(finish),
      });
    },
  };
}

import { useState } from 'react';
import type { ParsedInputOf } from '../../../../core/contracts/operation';
import { payoutApi, type RunPayment } from '../../../../core/contracts/payouts';
import type { PayoutMethod } from '../../../../core/domain/payouts';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useRead, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';
import { useFees } from './useFees';

interface RunPaymentViewModel {
  method: PayoutMethod;
  setMethod(method: PayoutMethod): void;
  payment: Loadable<RunPayment>;
  pay(input: ParsedInputOf<typeof payoutApi.payRun>): Promise<void>;
}

export function useRunPayment(id: string): RunPaymentViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const fees = useFees();
  const payRun = useWrite(payoutApi.payRun);
  const [method, setMethod] = useState<PayoutMethod>('bank');
  return {
    method,
    setMethod,
    payment: useRead(payoutApi.quoteRun, { id, method }),
    async pay(input) {
      if (method === 'bank') {
        fees.refuseIfMissing();
      }
      await payRun(input);
      toast(t(method === 'bank' ? 'payouts.confirmed' : 'payouts.recorded'));
    },
  };
}

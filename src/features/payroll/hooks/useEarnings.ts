import Big from 'big.js';
import { advanceApi } from '../../../../core/contracts/advances';
import {
  payrollApi,
  type WorkerEarnings,
} from '../../../../core/contracts/payroll';
import type { Worker } from '../../../../core/contracts/workers';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';

interface EarningsViewModel {
  earnings: Loadable<WorkerEarnings>;
  /** Someone whom the company has never paid, and who owes it nothing. */
  isMusterOnly: boolean;
  isOpenToAdvance: boolean;
  openRun(id: string): void;
}

export function useEarnings(worker: Worker): EarningsViewModel {
  const navigator = useNavigator();
  const earnings = useRead(payrollApi.earnings, { id: worker.id });
  return {
    earnings,
    isMusterOnly:
      worker.terms.every(terms => terms.paidBy === 'contractor') &&
      Big(earnings.data?.advanceOutstanding ?? 0).eq(0),
    isOpenToAdvance:
      useWorkspace().can(advanceApi.give) &&
      worker.paidBy === 'company' &&
      !worker.leftAt,
    openRun: id => navigator.navigate('PayrollRun', { id }),
  };
}

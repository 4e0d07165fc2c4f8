import { useState } from 'react';
import { billApi, type BillSummary } from '../../../../core/contracts/bills';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';
import { useBillTexts } from './useBillTexts';

const STEPS = ['all', 'draft', 'verified', 'posted'] as const;
type Step = (typeof STEPS)[number];

interface BillsViewModel {
  bills: LoadableList<BillSummary>;
  filter: {
    options: { value: Step; label: string }[];
    value: Step;
    onChange(step: Step): void;
  };
  describe(bill: BillSummary): string;
  open(bill: BillSummary): void;
  add(): void;
}

export function useBills(): BillsViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { titleOf } = useBillTexts();
  const [step, setStep] = useState<Step>('all');
  return {
    bills: usePagedList(billApi.list, {
      projectId: useProject().id,
      state: step === 'all' ? undefined : step,
    }),
    filter: {
      value: step,
      onChange: setStep,
      options: STEPS.map(value => ({
        value,
        label: t(value === 'all' ? 'common.all' : `bills.filters.${value}`),
      })),
    },
    describe: bill =>
      [
        bill.basis === 'amount' && t('bills.notBacked'),
        titleOf(bill),
        bill.invoiceNumber,
      ]
        .filter(Boolean)
        .join(' · '),
    open: ({ id }) => navigator.navigate('Bill', { id }),
    add: () => navigator.navigate('NewBill'),
  };
}

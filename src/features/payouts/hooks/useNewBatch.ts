import { useState } from 'react';
import { payoutBatchApi } from '../../../../core/contracts/payoutBatches';
import { payoutApi, type Payout } from '../../../../core/contracts/payouts';
import { sum } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useAction,
  useWholeList,
  useWrite,
} from '../../../shared/infrastructure/query';

interface NewBatchViewModel {
  pending: LoadableList<Payout>;
  chosenCount: number;
  chosenAmount: string;
  isAllChosen: boolean;
  isChosen(payout: Payout): boolean;
  toggle(payout: Payout): void;
  toggleAll(): void;
  isCreating: boolean;
  create(): void;
}

export function useNewBatch(): NewBatchViewModel {
  const { t } = useTranslation();
  const { money } = useFormats();
  const navigator = useNavigator();
  const pending = useWholeList(payoutApi.list, { state: 'pending' });
  const createBatch = useWrite(payoutBatchApi.create);
  const creating = useAction();
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isChosen = ({ id, isUncovered }: Payout): boolean =>
    choices[id] ?? !isUncovered;
  const all = pending.data ?? [];
  const chosen = all.filter(isChosen);
  const isAllChosen = chosen.length === all.length;
  const amount = money(sum(chosen.map(payout => payout.amount)).toFixed());

  async function create(): Promise<void> {
    const { id } = await createBatch({
      payoutIds: chosen.map(payout => payout.id),
    });
    navigator.replace('PayoutBatch', { id });
  }

  return {
    pending,
    chosenCount: chosen.length,
    chosenAmount: amount,
    isAllChosen,
    isChosen,
    toggle: payout =>
      setChoices({ ...choices, [payout.id]: !isChosen(payout) }),
    toggleAll: () =>
      setChoices(Object.fromEntries(all.map(({ id }) => [id, !isAllChosen]))),
    isCreating: creating.isBusy,
    create: () =>
      void creating.run(create, {
        confirm: {
          title: t('payoutBatches.add'),
          text: t('payoutBatches.createText', {
            payouts: t('payouts.count', { count: chosen.length }),
            amount,
          }),
          confirmLabel: t('payoutBatches.create'),
        },
      }),
  };
}

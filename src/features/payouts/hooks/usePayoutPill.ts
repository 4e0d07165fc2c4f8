import type { Payout } from '../../../../core/contracts/payouts';
import { useTranslation } from '../../../shared/application/translation';
import type { PillProps, StatusTone } from '../../../shared/ui';

const TONES = {
  pending: 'waiting',
  processing: 'moving',
  paid: 'done',
  failed: 'problem',
  cancelled: 'neutral',
  returned: 'problem',
} as const satisfies Record<string, StatusTone>;

type Standing = Pick<Payout, 'state'> &
  Partial<Pick<Payout, 'isCancelled' | 'returnedAt'>>;

export function usePayoutPill(): (payout: Standing) => PillProps {
  const { t } = useTranslation();
  return ({ state, isCancelled, returnedAt }) => {
    const shown =
      (isCancelled && 'cancelled') || (returnedAt && 'returned') || state;
    return { label: t(`payouts.states.${shown}`), tone: TONES[shown] };
  };
}

import type { OrderSummary } from '../../../../core/contracts/workOrders';
import { useTranslation } from '../../../shared/application/translation';
import type { PillProps } from '../../../shared/ui';
import { useApprovalPill } from '../../approvals';

export function useOrderPill(): (order: OrderSummary) => PillProps {
  const { t } = useTranslation();
  const pillOf = useApprovalPill();
  return ({ state, isClosed }) => {
    if (isClosed || state === 'rejected') {
      return pillOf(isClosed ? 'closed' : state);
    }
    return state === 'draft'
      ? { label: t('workOrders.states.waiting'), tone: 'waiting' }
      : { label: t('workOrders.states.inForce'), tone: 'moving' };
  };
}

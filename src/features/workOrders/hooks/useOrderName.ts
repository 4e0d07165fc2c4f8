import type { OrderSummary } from '../../../../core/contracts/workOrders';
import { useTranslation } from '../../../shared/application/translation';

export function useOrderName(): (
  order: Pick<OrderSummary, 'number' | 'title'>,
) => string {
  const { t } = useTranslation();
  return ({ number, title }) =>
    t('workOrders.numbered', { number }) + (title ? ` · ${title}` : '');
}

import { useTranslation } from 'react-i18next';
import type { OrderSummary } from '../../../../core/contracts/workOrders';

export function useOrderName(): (
  order: Pick<OrderSummary, 'number' | 'title'>,
) => string {
  const { t } = useTranslation();
  return ({ number, title }) =>
    t('workOrders.numbered', { number }) + (title ? ` · ${title}` : '');
}

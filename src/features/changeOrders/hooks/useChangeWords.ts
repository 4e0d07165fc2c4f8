import Big from 'big.js';
import type { ChangeSummary } from '../../../../core/contracts/changeOrders';
import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';

interface ChangeWords {
  sort(change: ChangeSummary): string;
  money(amount: Decimal): string;
  quantity(qty: Decimal, unit?: string): string;
  days(days: number): string;
}

const plusFor = (value: Decimal): string => (Big(value).gt(0) ? '+' : '');

/** A change's figures carry their sign either way. */
export function useChangeWords(): ChangeWords {
  const { t } = useTranslation();
  const formats = useFormats();
  const quantity: ChangeWords['quantity'] = (qty, unit) =>
    plusFor(qty) + formats.quantity(qty, unit);
  return {
    sort: ({ sort, isIncentive }) =>
      t(isIncentive ? 'incentives.incentive' : `changeOrders.sorts.${sort}`),
    money: amount => plusFor(amount) + formats.money(amount),
    quantity,
    days: days =>
      days === 0
        ? t('changeOrders.noDays')
        : t('changeOrders.days', {
            count: Math.abs(days),
            signed: quantity(String(days)),
          }),
  };
}

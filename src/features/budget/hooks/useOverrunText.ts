import { overrunOf } from '../../../../core/domain/cost';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';

/** Says how a projected cost stands against its budget. */
export function useOverrunText(): (
  costs: Parameters<typeof overrunOf>[0],
) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return costs => {
    const overrun = overrunOf(costs);
    if (!overrun || overrun.eq(0)) {
      return t(overrun ? 'budget.onBudget' : 'budget.noBudget');
    }
    return t(overrun.gt(0) ? 'budget.over' : 'budget.under', {
      amount: formats.shortMoney(overrun.abs().toFixed()),
    });
  };
}

import type { Dashboard } from '../../../core/contracts/dashboard';
import {
  cappedPercentComplete,
  estimateCompletion,
  percentComplete,
  productionRate,
  ratePeriod,
} from '../../../core/domain/completion';
import { sum } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import type { MemberContext } from '../../shared/context';
import { readCosts } from '../budget';
import { readValueBy } from '../progress';
import { todayOn, type ProjectRow } from '../projects';
import { countFirstEntries, readWorkValues } from './workValues';

const WITHOUT_COSTS = {
  budget: null,
  committed: null,
  spent: null,
  paid: null,
  projectedCost: null,
};

export async function readDashboard(
  context: MemberContext,
  project: ProjectRow,
): Promise<Dashboard> {
  const { currency } = context;
  const today = todayOn(context, project);
  const values = await readWorkValues(context, project.id);
  const recentDays = await readValueBy(
    context,
    project.id,
    'date',
    ratePeriod(today),
  );
  const valueInRatePeriod = sum(recentDays.map(day => day.value));
  const entryCount = await countFirstEntries(context, project.id);
  const costs =
    context.role === 'admin' ? await readCosts(context, project, values) : null;
  return {
    plannedValue: toMoney(values.plannedValue, currency),
    installedValue: toMoney(values.installedValue, currency),
    remainingValue: toMoney(values.remaining, currency),
    percentComplete: percentComplete(values),
    cappedPercentComplete: cappedPercentComplete(values),
    recentValue: toMoney(valueInRatePeriod, currency),
    productionRate: toMoney(productionRate(valueInRatePeriod), currency),
    ...estimateCompletion({ values, valueInRatePeriod, entryCount, today }),
    ...(costs ?? WITHOUT_COSTS),
    costs,
  };
}

import type { budgetApi } from '../../../core/contracts/budget';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { sum } from '../../../core/domain/decimal';
import { exactMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { findProject } from '../projects';
import { budgetSplits } from './tables';

export async function splitBudget(
  context: CompanyContext,
  input: ParsedInputOf<typeof budgetApi.split>,
): Promise<void> {
  const { tx, currency } = context;
  const { id, budget } = await findProject(context, input.id);
  const split = {
    contracts: exactMoney(input.contracts, currency, 'contracts'),
    materials: exactMoney(input.materials, currency, 'materials'),
    labour: exactMoney(input.labour, currency, 'labour'),
  };
  const excess = sum(Object.values(split)).minus(budget);
  if (excess.gt(0)) {
    throw new Refusal('splitAboveBudget', {
      params: { amount: excess.toFixed(), currency },
    });
  }
  await tx
    .insert(budgetSplits)
    .values({ ...split, projectId: id })
    .onConflictDoUpdate({
      target: [budgetSplits.companyId, budgetSplits.projectId],
      set: split,
    });
}

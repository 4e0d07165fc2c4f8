import Big from 'big.js';
import type { ReactElement } from 'react';
import {
  budgetSplitFields,
  type Costs,
} from '../../../../core/contracts/budget';
import {
  BUDGETED_CATEGORIES,
  type BudgetSplit,
} from '../../../../core/domain/cost';
import { sum, type Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DecimalField,
  DetailRow,
  FormSheet,
  Panel,
  useFieldValue,
} from '../../../shared/ui';

function Reserve({ budget }: { budget: Decimal }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const typed = [
    useFieldValue<Decimal>('contracts'),
    useFieldValue<Decimal>('materials'),
    useFieldValue<Decimal>('labour'),
  ];
  return (
    <Panel>
      <DetailRow label={t('budget.figures.budget')} value={money(budget)} />
      <DetailRow
        label={t('budget.categories.other')}
        value={money(
          Big(budget)
            .minus(sum(typed.map(amount => amount || '0')))
            .toFixed(),
        )}
        isStrong
      />
    </Panel>
  );
}

interface SplitSheetProps {
  costs: Costs;
  currency: string;
  onSave(split: BudgetSplit): Promise<unknown>;
  onClose(): void;
}

export function SplitSheet({
  costs,
  currency,
  onSave,
  onClose,
}: SplitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('budget.split')}
      submitLabel={t('common.save')}
      schema={budgetSplitFields}
      initialValues={Object.fromEntries(
        costs.categories.map(({ category, budget }) => [category, budget]),
      )}
      onSubmit={onSave}
      onClose={onClose}
    >
      {BUDGETED_CATEGORIES.map(category => (
        <DecimalField
          key={category}
          name={category}
          label={t(`budget.categories.${category}`)}
          unit={currency}
        />
      ))}
      <Reserve budget={costs.budget} />
    </FormSheet>
  );
}

import Big from 'big.js';
import type { Costs } from '../../../../core/contracts/budget';
import { useFormats } from '../../../shared/application/formats';
import {
  useNavigator,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';

export const COST_FIGURES = [
  'budget',
  'projectedCost',
  'committed',
  'spent',
  'paid',
] as const;
export type CostFigure = (typeof COST_FIGURES)[number];

type CostPart = Exclude<keyof Costs, CostFigure | 'basis' | 'categories'>;

interface WorkingRow {
  label: string;
  value: string;
  isStrong?: boolean;
  /** Opens the records behind the row. */
  onPress?(): void;
}

/** How a figure was reached: in words, and as one or more sums. */
export interface Working {
  title: string;
  text: string;
  sums: WorkingRow[][];
}

export function useCostWorking(costs: Costs, figure: CostFigure): Working {
  const { t } = useTranslation();
  const { money } = useFormats();
  const navigator = useNavigator();
  const link = useSectionLink();
  const part = (name: CostPart, onPress?: () => void): WorkingRow => ({
    label: t(`budget.parts.${name}`),
    value: money(costs[name] ?? '0'),
    onPress,
  });
  const whole = (name: CostFigure, onPress?: () => void): WorkingRow => ({
    label: t(`budget.figures.${name}`),
    value: money(costs[name]),
    isStrong: name === figure,
    onPress,
  });
  const toLedger = link('Finance', 'ledger');
  const toPayouts = link('Finance', 'payouts');
  const toBudget = link('Finance', 'budget');
  const toOrders = link('Finance', 'orders');
  const outcome = [
    whole('budget', toBudget),
    whole('committed', toOrders),
    whole('projectedCost'),
  ];
  const sums: Record<CostFigure, WorkingRow[][]> = {
    budget: [
      [
        ...costs.categories.flatMap(({ category, budget }) =>
          budget === null
            ? []
            : {
                label: t(`budget.categories.${category}`),
                value: money(budget),
              },
        ),
        whole('budget', () => navigator.navigate('Projects')),
      ],
    ],
    committed: [
      [
        whole('spent', toLedger),
        part('unbilledOrders', toOrders),
        whole('committed'),
      ],
    ],
    spent: [
      [
        part('posted', toLedger),
        part('unbilledReceipts', link('Materials', 'movements')),
        part('fees', toPayouts),
        whole('spent'),
      ],
    ],
    paid: [[part('paidOut', toLedger), part('fees', toPayouts), whole('paid')]],
    projectedCost:
      costs.basis === 'performance'
        ? [
            [
              whole('spent', toLedger),
              part('unbilledWork', toOrders),
              part('unrunWages', link('Workforce', 'payroll')),
              {
                ...part('stockOnHand', link('Materials', 'stock')),
                value: money(Big(0).minus(costs.stockOnHand).toFixed()),
              },
              { ...part('costOfWorkDone'), isStrong: true },
            ],
            [part('earnedValue', link('Site', 'boq')), ...outcome],
          ]
        : [outcome],
  };
  return {
    title: t(`budget.figures.${figure}`),
    text:
      figure === 'projectedCost'
        ? t(`budget.bases.${costs.basis}`)
        : t(`budget.how.${figure}`),
    sums: sums[figure],
  };
}

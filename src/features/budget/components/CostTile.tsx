import Big from 'big.js';
import Banknote from 'lucide-react-native/icons/banknote';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { Costs } from '../../../../core/contracts/budget';
import { larger, percentage, roundTo } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { KpiTile, useDisclosure } from '../../../shared/ui';
import { useCostWorking, type CostFigure } from '../hooks/useCostWorking';
import { useOverrunText } from '../hooks/useOverrunText';
import { WorkingSheet } from './WorkingSheet';

const ICONS = {
  budget: Wallet,
  projectedCost: TrendingUp,
  committed: FilePenLine,
  spent: ReceiptText,
  paid: Banknote,
};

interface CostTileProps {
  costs: Costs;
  figure: CostFigure;
}

/** A press shows how the figure was reached. */
export function CostTile({ costs, figure }: CostTileProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const overrunText = useOverrunText();
  const working = useCostWorking(costs, figure);
  const explaining = useDisclosure();

  function hint(): string {
    const share = percentage(costs[figure], costs.budget);
    if (figure === 'projectedCost') {
      return costs.basis === 'performance'
        ? overrunText(costs)
        : t(`budget.shortBases.${costs.basis}`);
    }
    if (share === null) {
      return figure === 'budget' ? t('budget.noBudget') : '';
    }
    return figure === 'budget'
      ? t('budget.uncommitted', {
          amount: formats.shortMoney(
            larger(Big(costs.budget).minus(costs.committed), '0').toFixed(),
          ),
        })
      : t('budget.ofBudget', {
          pct: formats.percent(roundTo(share, 0).toFixed()),
        });
  }

  return (
    <>
      <KpiTile
        icon={ICONS[figure]}
        value={formats.shortMoney(costs[figure])}
        caption={working.title}
        hint={hint()}
        onPress={explaining.open}
      />
      {explaining.isOpen && (
        <WorkingSheet {...working} onClose={explaining.close} />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import type { Costs } from '../../../../core/contracts/budget';
import { useFormats } from '../../../shared/application/formats';
import { HeroBanner, useDisclosure } from '../../../shared/ui';
import { useCostWorking } from '../hooks/useCostWorking';
import { useOverrunText } from '../hooks/useOverrunText';
import { WorkingSheet } from './WorkingSheet';

export function ProjectionBanner({ costs }: { costs: Costs }): ReactElement {
  const { money } = useFormats();
  const overrunText = useOverrunText();
  const working = useCostWorking(costs, 'projectedCost');
  const explaining = useDisclosure();
  return (
    <>
      <HeroBanner
        eyebrow={working.title}
        figure={money(costs.projectedCost)}
        caption={
          costs.basis === 'performance' ? overrunText(costs) : working.text
        }
        onPress={explaining.open}
      />
      {explaining.isOpen && (
        <WorkingSheet {...working} onClose={explaining.close} />
      )}
    </>
  );
}

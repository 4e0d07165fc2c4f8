import type { ReactElement } from 'react';
import type { Indent } from '../../../../core/contracts/indents';
import { percentage } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { ProgressBar, RowCard, Section } from '../../../shared/ui';

export function IndentLines({ indent }: { indent: Indent }): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormats();
  const isTracked = indent.state === 'approved' || indent.state === 'fulfilled';
  return (
    <Section title={t('indents.materials')}>
      {indent.lines.map(
        ({ materialId, materialName, unit, qty, receivedQty, onHand }) => (
          <RowCard
            key={materialId}
            title={materialName}
            subtitle={
              isTracked
                ? t('indents.received', {
                    received: quantity(receivedQty),
                    qty: quantity(qty),
                  })
                : t('stock.onHandOf', { qty: quantity(onHand, unit) })
            }
            amount={quantity(qty, unit)}
          >
            {isTracked && (
              <ProgressBar
                percent={percentage(receivedQty, qty) ?? 0}
                label={materialName}
                isThin
              />
            )}
          </RowCard>
        ),
      )}
    </Section>
  );
}

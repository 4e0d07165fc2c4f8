import type { ReactElement } from 'react';
import type { StockTxn } from '../../../../core/contracts/stock';
import { useTranslation } from '../../../shared/application/translation';
import { BelowTheFold, Loaded, RowCard, Section } from '../../../shared/ui';
import { useDestinations } from '../hooks/useDestinations';

export function DestinationsPanel({
  receipt,
}: {
  receipt: StockTxn;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('materialQuality.whereItWent')}>
      <Loaded source={useDestinations(receipt)}>
        {shares => (
          <BelowTheFold after={2}>
            {shares.map((share, at) => (
              <RowCard key={at} {...share} />
            ))}
          </BelowTheFold>
        )}
      </Loaded>
    </Section>
  );
}

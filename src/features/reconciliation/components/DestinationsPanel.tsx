import type { ReactElement } from 'react';
import type { StockTxn } from '../../../../core/contracts/stock';
import { useTranslation } from '../../../shared/application/translation';
import { Loaded, RowCard, Section } from '../../../shared/ui';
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
        {shares => shares.map((share, at) => <RowCard key={at} {...share} />)}
      </Loaded>
    </Section>
  );
}

import type { ReactElement } from 'react';
import type { Bid } from '../../../../core/contracts/tenders';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailRow, Panel } from '../../../shared/ui';

interface Props {
  bid: Pick<Bid, 'total' | 'unpricedCount' | 'margin' | 'marginPct'> &
    Partial<Bid>;
}

export function BidFigures({ bid }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, percent } = useFormats();
  return (
    <Panel>
      <DetailRow isStrong label={t('common.total')} value={money(bid.total)} />
      {bid.aboveLowest && (
        <DetailRow
          label={t('tenders.aboveLowest')}
          value={bid.rank === 1 ? '–' : money(bid.aboveLowest)}
        />
      )}
      {bid.unpricedCount > 0 && (
        <DetailRow
          label={t('tenders.unpricedItems')}
          value={String(bid.unpricedCount)}
        />
      )}
      {bid.margin && bid.marginPct && (
        <DetailRow
          label={t('tenders.margin')}
          value={`${money(bid.margin)} · ${percent(bid.marginPct)}`}
        />
      )}
    </Panel>
  );
}

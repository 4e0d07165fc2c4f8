import type { ReactElement } from 'react';
import type { Bid } from '../../../../core/contracts/tenders';
import { useTranslation } from '../../../shared/application/translation';
import { Button, ButtonRow, Card, type StatusTone } from '../../../shared/ui';
import { BidFigures } from './BidFigures';

interface Props {
  bid: Bid;
  isAwarded: boolean;
  /** Left out once the tender is awarded, which hides both buttons. */
  onEdit?(): void;
  onAward?(): void;
}

const TONES = {
  'states.awarded': 'done',
  lowest: 'moving',
  rank: 'neutral',
  incomplete: 'waiting',
} as const satisfies Record<string, StatusTone>;

function standingOf({ rank }: Bid): keyof typeof TONES {
  if (rank === null) {
    return 'incomplete';
  }
  return rank === 1 ? 'lowest' : 'rank';
}

export function BidCard({
  bid,
  isAwarded,
  onEdit,
  onAward,
}: Props): ReactElement {
  const { t } = useTranslation();
  const standing = isAwarded ? 'states.awarded' : standingOf(bid);
  return (
    <Card
      title={bid.partyName}
      pill={{
        label: t(`tenders.${standing}`, { rank: bid.rank }),
        tone: TONES[standing],
      }}
    >
      <BidFigures bid={bid} />
      {onEdit && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('tenders.editRates')}
            onPress={onEdit}
          />
          {onAward && (
            <Button
              variant={bid.rank === 1 ? 'primary' : 'secondary'}
              label={t('tenders.award')}
              onPress={onAward}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { tenderApi, type Bid } from '../../../../core/contracts/tenders';
import { isReasonNeeded } from '../../../../core/domain/tenders';
import { useTranslation } from '../../../shared/application/translation';
import { FormSheet, Notice, Text, TextField } from '../../../shared/ui';
import { useAward } from '../hooks/useAward';
import { BidFigures } from './BidFigures';

const withReason = tenderApi.award.input.pick({ reason: true });

interface Props {
  tenderId: string;
  bid: Bid;
  onClose(): void;
}

export function AwardSheet({ tenderId, bid, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('tenders.awardTo', { name: bid.partyName })}
      submitLabel={t('tenders.award')}
      schema={withReason}
      initialValues={{}}
      onSubmit={useAward(tenderId, bid)}
      onClose={onClose}
    >
      <Text tone="muted">{t('tenders.awardText')}</Text>
      <BidFigures bid={bid} />
      {bid.unpricedCount > 0 && (
        <Notice tone="waiting" text={t('tenders.awardGaps')} />
      )}
      {isReasonNeeded(bid) && (
        <TextField
          name="reason"
          kind="multiline"
          label={t('common.reason')}
          hint={t('problems.awardNeedsReason')}
        />
      )}
    </FormSheet>
  );
}

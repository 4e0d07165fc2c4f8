import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Button, DetailCard, Loaded, Notice, Sheet } from '../../../shared/ui';
import { useIncentive } from '../hooks/useIncentive';

interface Props {
  id: string;
  onClose(): void;
}

export function IncentiveSheet({ id, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useIncentive(id);
  return (
    <Sheet
      title={t('incentives.incentive')}
      onClose={onClose}
      footer={
        vm.isCancellable && (
          <Button
            variant="danger"
            label={t('incentives.cancel')}
            isBusy={vm.isBusy}
            onPress={vm.cancel}
          />
        )
      }
    >
      <Loaded source={vm.incentive}>
        {incentive => (
          <>
            {incentive.isCancelled && (
              <Notice tone="neutral" text={t('incentives.cancelled')} />
            )}
            <DetailCard
              rows={[
                {
                  label: t('common.amount'),
                  value: formats.money(incentive.amount),
                  isStrong: true,
                },
                incentive.changeOrderId && {
                  label: t('incentives.givenTo'),
                  value: incentive.partyName,
                },
                { label: t('common.reason'), value: incentive.reason },
                { label: t('common.date'), value: formats.day(incentive.date) },
                incentive.from && {
                  label: t('incentives.from'),
                  value: formats.day(incentive.from),
                },
                {
                  label: t('incentives.givenBy'),
                  value: incentive.createdByName ?? t('common.deletedUser'),
                },
              ]}
            />
            {incentive.changeOrderId ? (
              <Notice
                tone="neutral"
                text={t(
                  incentive.lumpSumState === 'posted'
                    ? 'incentives.problems.incentiveIsPosted'
                    : 'incentives.lumpSumHint',
                )}
              />
            ) : (
              <DetailCard
                title={t(
                  incentive.workerId
                    ? 'incentives.givenTo'
                    : 'incentives.shares',
                )}
                rows={incentive.shares.map(share => ({
                  label: share.workerName,
                  value: formats.money(share.amount),
                }))}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

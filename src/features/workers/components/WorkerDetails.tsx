import type { ReactElement } from 'react';
import type { Worker } from '../../../../core/contracts/workers';
import { firstJoined, stintsOf } from '../../../../core/domain/stints';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard, Grid } from '../../../shared/ui';
import { useWorkerTexts } from '../hooks/useWorkerTexts';

export function WorkerDetails({ worker }: { worker: Worker }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { rateOf } = useWorkerTexts();
  const comingsAndGoings = stintsOf(worker).flatMap(
    ({ joinedAt, leftAt }, index) => [
      {
        label: t(index ? 'workers.backOn' : 'workers.joinedAt'),
        value: formats.day(joinedAt),
      },
      !!leftAt && { label: t('workers.leftAt'), value: formats.day(leftAt) },
    ],
  );
  const payHistory = worker.terms.map(terms => ({
    label: t('workers.from', {
      date: formats.day(terms.startsOn ?? firstJoined(worker)),
    }),
    value:
      terms.paidBy === 'company' ? rateOf(terms) : t('workers.contractorPays'),
  }));
  return (
    <Grid columns={{ phone: 1, desk: 2 }}>
      <DetailCard
        title={t('workers.details')}
        rows={[
          !!worker.phone && { label: t('parties.phone'), value: worker.phone },
          ...comingsAndGoings,
        ]}
      />
      <DetailCard title={t('workers.payHistory')} rows={payHistory.reverse()} />
    </Grid>
  );
}

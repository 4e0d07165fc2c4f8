import type { ReactElement } from 'react';
import type { PayrollRun } from '../../../../core/contracts/payroll';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import { DetailCard, Grid, HeroBanner, Pill } from '../../../shared/ui';
import { useRunTexts } from '../hooks/useRunTexts';
import { DraftNotices } from './DraftParts';

export function RunOverview({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const { money, dayAndTime } = useFormats();
  const { deducted, periodOf, pillOfRun, workersIn } = useRunTexts();
  const signed = (name: string | null, at: string): string =>
    `${name ?? t('common.deletedUser')} · ${dayAndTime(at)}`;
  return (
    <>
      {run.state === 'draft' && <DraftNotices run={run} />}
      <HeroBanner
        eyebrow={t('payroll.figures.net')}
        figure={money(run.totals.net)}
        caption={`${periodOf(run)} · ${workersIn(run)}`}
      />
      <Slot name="payrollRun" props={{ run }} />
      <Grid columns={{ phone: 1, desk: 2 }}>
        <DetailCard
          rows={[
            ...(['gross', 'incentives', 'arrears'] as const).map(figure => ({
              label: t(`payroll.figures.${figure}`),
              value: money(run.totals[figure]),
            })),
            {
              label: t('payroll.figures.advanceRecovery'),
              value: deducted(run.totals.advanceRecovery),
            },
          ]}
        />
        <DetailCard
          rows={[
            { label: t('payroll.state'), value: <Pill {...pillOfRun(run)} /> },
            {
              label: t('payroll.preparedBy'),
              value: signed(run.createdByName, run.createdAt),
            },
            run.approvedAt && {
              label: t('payroll.approvedBy'),
              value: signed(run.approvedByName, run.approvedAt),
            },
          ]}
        />
      </Grid>
    </>
  );
}

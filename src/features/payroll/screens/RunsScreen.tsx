import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import {
  payrollApi,
  type RunSummary,
} from '../../../../core/contracts/payroll';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DateField,
  FormSheet,
  HeroBanner,
  ListFrame,
  Pill,
  RowCard,
  Text,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { useRuns } from '../hooks/useRuns';
import { useRunTexts } from '../hooks/useRunTexts';

export function RunsScreen(): ReactElement {
  const { t } = useTranslation();
  const { day, money } = useFormats();
  const { periodOf, pillOfRun, workersIn } = useRunTexts();
  const { unrun, ...vm } = useRuns();
  const starting = useDisclosure();
  const start = vm.isKeeper
    ? { label: t('payroll.start'), icon: Calculator, onPress: starting.open }
    : undefined;

  return (
    <>
      <ListFrame<RunSummary>
        source={vm.runs}
        header={
          <>
            {unrun && unrun.workerCount > 0 && (
              <HeroBanner
                eyebrow={t('payroll.unrun')}
                figure={money(unrun.amount)}
                caption={[
                  workersIn(unrun),
                  unrun.firstDay &&
                    t('payroll.since', { date: day(unrun.firstDay) }),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              />
            )}
            {start && !!vm.runs.data?.length && <Toolbar actions={[start]} />}
          </>
        }
        empty={{
          icon: Calculator,
          title: t('payroll.emptyTitle'),
          hint: t('payroll.emptyHint'),
          action: start,
        }}
        renderRow={run => (
          <RowCard
            title={periodOf(run)}
            subtitle={workersIn(run)}
            amount={money(run.totals.net)}
            pill={pillOfRun(run)}
            onPress={() => vm.open(run)}
          />
        )}
        columns={[
          { label: t('payroll.period'), cell: periodOf, flex: 1.6 },
          {
            label: t('payroll.state'),
            cell: run => <Pill {...pillOfRun(run)} />,
          },
          { label: t('workers.title'), cell: workersIn },
          ...(['gross', 'net'] as const).map(figure => ({
            label: t(`payroll.figures.${figure}`),
            cell: (run: RunSummary) => money(run.totals[figure]),
            isFigure: true,
          })),
        ]}
        onRowPress={vm.open}
      />
      {starting.isOpen && (
        <FormSheet
          title={t('payroll.start')}
          submitLabel={t('payroll.preview')}
          schema={payrollApi.preview.input}
          initialValues={vm.nextRun}
          onSubmit={vm.start}
          onClose={starting.close}
        >
          <Text tone="muted">{t('payroll.startHint')}</Text>
          <DateField
            name="from"
            label={t('payroll.from')}
            latest={vm.nextRun.to}
          />
          <DateField name="to" label={t('payroll.to')} latest={vm.nextRun.to} />
        </FormSheet>
      )}
    </>
  );
}

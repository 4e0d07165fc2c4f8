import Big from 'big.js';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement, ReactNode } from 'react';
import type { PayrollLine } from '../../../../core/contracts/payroll';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  DetailHeader,
  ListFrame,
  Pill,
  Screen,
  SearchField,
  useDisclosure,
  type Column,
} from '../../../shared/ui';
import { DocumentButton } from '../../documents';
import { DraftButtons } from '../components/DraftParts';
import { LineCard } from '../components/LineCard';
import { LineSheet } from '../components/LineSheet';
import { RunOverview } from '../components/RunOverview';
import { useRun } from '../hooks/useRun';
import { useRunTexts } from '../hooks/useRunTexts';

const FIGURES = [
  'gross',
  'incentives',
  'arrears',
  'advanceRecovery',
  'net',
] as const;
const SEARCH_FROM = 7;

function useLineColumns(): Column<PayrollLine>[] {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { deducted, pillOfLine, workOf } = useRunTexts();
  const renderRemark = (line: PayrollLine): ReactNode => {
    const pill = pillOfLine(line);
    if (pill) {
      return <Pill {...pill} />;
    }
    return (
      line.working.flags.length > 0 && (
        <Pill tone="waiting" label={t('payroll.flagged')} />
      )
    );
  };
  return [
    { label: t('workers.worker'), cell: line => line.workerName, flex: 1.5 },
    { label: t('payroll.work'), cell: workOf, flex: 1.5 },
    { label: t('attendance.remarks'), cell: renderRemark, flex: 0.9 },
    ...FIGURES.map((figure): Column<PayrollLine> => {
      const isRecovery = figure === 'advanceRecovery';
      const write = isRecovery ? deducted : money;
      return {
        label: t(isRecovery ? 'payroll.recovery' : `payroll.figures.${figure}`),
        cell: line =>
          figure !== 'net' && Big(line[figure]).eq(0)
            ? '–'
            : write(line[figure]),
        isFigure: true,
      };
    }),
  ];
}

export function RunScreen(): ReactElement {
  const { t } = useTranslation();
  const { run, lines, ...vm } = useRun();
  const opened = useDisclosure<PayrollLine>();
  return (
    <Screen
      header={
        <DetailHeader title={t('payroll.run')}>
          {!!run?.workerCount && (
            <DocumentButton
              kind="wageSlips"
              id={run.id}
              label={t('documents.wageSlips')}
            />
          )}
        </DetailHeader>
      }
      footer={run && vm.hasDraftButtons && <DraftButtons run={run} />}
    >
      <ListFrame
        source={lines}
        header={
          run && (
            <>
              <RunOverview run={run} />
              {vm.flaggedCount > 0 && (
                <Chips
                  options={[
                    {
                      value: 'all',
                      label: t('common.all'),
                      count: run.lines.length,
                    },
                    {
                      value: 'flagged',
                      label: t('payroll.flagged'),
                      count: vm.flaggedCount,
                    },
                  ]}
                  value={vm.filter}
                  onChange={vm.setFilter}
                />
              )}
              {run.lines.length >= SEARCH_FROM && (
                <SearchField
                  label={t('common.search')}
                  value={lines.search}
                  onChange={lines.setSearch}
                />
              )}
            </>
          )
        }
        rowsInSight={1}
        empty={{
          icon: Calculator,
          title: t('payroll.noLines'),
          hint: t('payroll.noLinesHint'),
        }}
        renderRow={line =>
          run && (
            <LineCard line={line} run={run} onPress={() => opened.open(line)} />
          )
        }
        columns={useLineColumns()}
        onRowPress={opened.open}
      />
      {run && opened.value && (
        <LineSheet line={opened.value} run={run} onClose={opened.close} />
      )}
    </Screen>
  );
}

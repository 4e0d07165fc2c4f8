import type { ReactElement } from 'react';
import { View } from 'react-native';
import type {
  PayrollLine,
  RunSummary,
} from '../../../../core/contracts/payroll';
import { lineWorking, type Step } from '../../../../core/locales/lineWorking';
import { useFormats } from '../../../shared/application/formats';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailRow,
  Notice,
  Panel,
  Sheet,
  Text,
} from '../../../shared/ui';
import { DocumentButton } from '../../documents';
import { useEntryLink } from '../../ledger';
import { useRunTexts } from '../hooks/useRunTexts';

interface Props {
  line: PayrollLine;
  run: RunSummary;
  onClose(): void;
}

function Steps({
  steps,
  result,
}: {
  steps: Step[];
  result: Step;
}): ReactElement {
  const { money } = useFormats();
  return (
    <Panel>
      {steps.map(({ label, amount, sums }) => (
        <View key={label} className="gap-0.5">
          <DetailRow label={label} value={money(amount)} />
          {!!sums?.length && (
            <Text variant="caption" tone="muted" isFigure>
              {sums.join('\n')}
            </Text>
          )}
        </View>
      ))}
      <DetailRow label={result.label} value={money(result.amount)} isStrong />
    </Panel>
  );
}

export function LineSheet({ line, run, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { toGross, toNet } = lineWorking(t, useFormats(), line, run);
  const flags = useRunTexts().flagsOf(line);
  const entryLink = useEntryLink(line.ledgerEntryId);
  const links = [
    {
      label: t('payroll.openWorker'),
      onPress: () => navigator.navigate('Worker', { id: line.workerId }),
    },
    ...(entryLink ? [{ ...entryLink, label: entryLink.value }] : []),
  ];
  return (
    <Sheet
      title={line.workerName}
      onClose={onClose}
      footer={
        <ButtonRow>
          {links.map(({ label, onPress }) => (
            <Button
              key={label}
              variant="secondary"
              label={label}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </ButtonRow>
      }
    >
      {line.isOffset && (
        <Notice tone="neutral" text={t('payroll.offsetLine')} />
      )}
      {flags.length > 0 && <Notice tone="waiting" text={flags.join('\n')} />}
      <Steps
        steps={toGross}
        result={{ label: t('payroll.figures.gross'), amount: line.gross }}
      />
      <Steps
        steps={toNet}
        result={{ label: t('payroll.figures.net'), amount: line.net }}
      />
      <DocumentButton
        kind="wageSlips"
        id={run.id}
        workerId={line.workerId}
        label={t('documents.wageSlip')}
      />
    </Sheet>
  );
}

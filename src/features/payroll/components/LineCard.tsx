import type { ReactElement } from 'react';
import type {
  PayrollLine,
  RunSummary,
} from '../../../../core/contracts/payroll';
import { lineWorking } from '../../../../core/locales/lineWorking';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailRow, Panel, RowCard } from '../../../shared/ui';
import { useRunTexts } from '../hooks/useRunTexts';

interface Props {
  line: PayrollLine;
  run: RunSummary;
  onPress(): void;
}

export function LineCard({ line, run, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { flagsOf, pillOfLine, workOf } = useRunTexts();
  const { toNet } = lineWorking(t, formats, line, run);
  const flags = flagsOf(line).join(' · ');
  return (
    <RowCard
      title={line.workerName}
      subtitle={workOf(line)}
      amount={formats.money(line.net)}
      pill={pillOfLine(line)}
      strip={flags ? { tone: 'waiting', text: flags } : undefined}
      onPress={onPress}
    >
      {toNet.length > 0 && (
        <Panel>
          <DetailRow
            label={t('payroll.figures.gross')}
            value={formats.money(line.gross)}
          />
          {toNet.map(({ label, amount }) => (
            <DetailRow
              key={label}
              label={label}
              value={formats.money(amount)}
            />
          ))}
        </Panel>
      )}
    </RowCard>
  );
}

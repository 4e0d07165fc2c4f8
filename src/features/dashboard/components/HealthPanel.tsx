import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../../core/contracts/projects';
import { isSlipping } from '../../../../core/domain/concerns';
import { overrunOf } from '../../../../core/domain/cost';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Grid,
  Panel,
  Pill,
  ProgressBar,
  Spinner,
  Text,
} from '../../../shared/ui';
import { useOverrunText } from '../../budget';
import { useLatenessText } from '../hooks/useLatenessText';
import { useStanding } from '../hooks/useStanding';

interface ReadingProps {
  label: string;
  value: string;
  verdict: string;
  isBad?: boolean;
}

function Reading({ label, value, verdict, isBad }: ReadingProps): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="rowTitle">{value}</Text>
      <Text variant="caption" tone={isBad ? 'danger' : 'muted'}>
        {verdict}
      </Text>
    </View>
  );
}

/** How one project of the portfolio is doing. */
export function HealthPanel({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const lateness = useLatenessText();
  const overrunText = useOverrunText();
  const { data: standing, problem } = useStanding(project.id);
  if (!standing) {
    return problem ? (
      <Text tone="muted">{problem.detail}</Text>
    ) : (
      <View className="h-[152px] justify-center">
        <Spinner />
      </View>
    );
  }
  const { percentComplete, forecast, daysLate, costs } = standing;
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle">
          {percentComplete === null
            ? t('dashboard.notPriced')
            : t('dashboard.percentDone', {
                pct: formats.percent(percentComplete),
              })}
        </Text>
        {project.status === 'active' && <Pill {...standing.health} />}
      </View>
      <ProgressBar
        percent={percentComplete ?? 0}
        label={t('dashboard.complete')}
      />
      {(forecast || costs) && (
        <Panel>
          <Grid columns={{ phone: 2, desk: 2 }}>
            {forecast && (
              <Reading
                label={t('dashboard.likelyFinish')}
                value={formats.day(forecast.likely)}
                verdict={lateness(daysLate)}
                isBad={isSlipping(standing)}
              />
            )}
            {costs && (
              <Reading
                label={t('budget.figures.projectedCost')}
                value={formats.shortMoney(costs.projectedCost)}
                verdict={overrunText(costs)}
                isBad={overrunOf(costs)?.gt(0)}
              />
            )}
          </Grid>
        </Panel>
      )}
    </View>
  );
}

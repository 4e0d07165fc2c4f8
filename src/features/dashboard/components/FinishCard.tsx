import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../../core/contracts/projects';
import type { Day } from '../../../../core/domain/calendar';
import { isSlipping } from '../../../../core/domain/concerns';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Card, Text, Touchable } from '../../../shared/ui';
import { useLatenessText } from '../hooks/useLatenessText';
import {
  useEstimateText,
  type ProgressFigure,
} from '../hooks/useProgressWorking';
import type { Standing } from '../hooks/useStanding';
import { FinishRange } from './FinishRange';

const HALF = 'shrink grow basis-32 gap-0.5 rounded-md';

interface FinishCardProps {
  standing: Standing;
  project: Project;
  today: Day;
  onExplain(figure: ProgressFigure): void;
}

export function FinishCard({
  standing,
  project: { plannedEnd, status },
  today,
  onExplain,
}: FinishCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const lateness = useLatenessText();
  const estimate = useEstimateText(standing);
  const { forecast, daysLate, outlook } = standing;
  const whyNone =
    outlook === 'complete' || status === 'closed'
      ? 'nothingToForecast'
      : 'noForecast';
  return (
    <Card>
      <View className="grow flex-row flex-wrap gap-3">
        <Touchable onPress={() => onExplain('likelyFinish')} className={HALF}>
          <Text variant="caption" tone="muted">
            {t('dashboard.likelyFinish')}
          </Text>
          <Text variant="heading">
            {forecast ? formats.day(forecast.likely) : '–'}
          </Text>
          <Text
            variant="caption"
            tone={isSlipping(standing) ? 'danger' : 'muted'}
          >
            {forecast ? lateness(daysLate) : t(`dashboard.${whyNone}`)}
          </Text>
        </Touchable>
        <Touchable
          onPress={() => onExplain('estimatedCompletion')}
          className={HALF}
        >
          <Text variant="caption" tone="muted">
            {t('dashboard.estimatedCompletion')}
          </Text>
          <Text variant={outlook === 'estimated' ? 'heading' : 'rowTitle'}>
            {estimate}
          </Text>
          {outlook === 'estimated' && (
            <Text variant="caption" tone="muted">
              {t('dashboard.atRecentPace')}
            </Text>
          )}
        </Touchable>
      </View>
      {forecast ? (
        <FinishRange
          forecast={forecast}
          plannedEnd={plannedEnd}
          today={today}
        />
      ) : (
        <Text tone="muted">
          {t('dashboard.plannedFor', { date: formats.day(plannedEnd) })}
        </Text>
      )}
    </Card>
  );
}

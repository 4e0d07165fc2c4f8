import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Profile } from '../../../../core/contracts/profiles';
import { isLowScore, type ScoreName } from '../../../../core/domain/scores';
import { useTranslation } from '../../../shared/application/translation';
import { Card, ProgressBar, Text } from '../../../shared/ui';
import { useProfileTexts } from '../hooks/useProfileTexts';

export function ScoreCard({
  profile,
  name,
}: {
  profile: Profile;
  name: ScoreName;
}): ReactElement {
  const { t } = useTranslation();
  const { explain, figureOf, flag } = useProfileTexts();
  const score = profile.scores[name];
  const title = t(`profiles.scores.${name}`);
  return (
    <Card title={title} pill={isLowScore(score) ? flag : undefined}>
      <View className="gap-2">
        <View className="flex-row items-center gap-3">
          <Text isFigure variant="title" className="min-w-12">
            {figureOf(score)}
          </Text>
          {score !== null && (
            <View className="flex-1">
              <ProgressBar percent={score} label={title} />
            </View>
          )}
        </View>
        <Text tone="muted">{explain(profile, name)}</Text>
      </View>
    </Card>
  );
}

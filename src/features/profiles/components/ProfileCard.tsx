import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProfileSummary } from '../../../../core/contracts/profiles';
import { isLowScore, SCORES_OF } from '../../../../core/domain/scores';
import { useTranslation } from '../../../shared/application/translation';
import { RowCard, Text } from '../../../shared/ui';
import { useProfileTexts } from '../hooks/useProfileTexts';

interface Props {
  profile: ProfileSummary;
  onPress(): void;
}

export function ProfileCard({ profile, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { figureOf, flag, roleOf } = useProfileTexts();
  const { scores } = profile;
  return (
    <RowCard
      title={profile.name}
      subtitle={roleOf(profile)}
      amount={figureOf(profile.overall)}
      strip={
        profile.isFlagged ? { tone: flag.tone, text: flag.label } : undefined
      }
      onPress={onPress}
    >
      <View className="flex-row flex-wrap gap-y-2">
        {SCORES_OF[profile.kind].map(name => (
          <View key={name} className="min-w-[25%] pr-[0.375rem]">
            <Text variant="caption" tone="muted">
              {t(`profiles.scores.${name}`)}
            </Text>
            <Text
              isFigure
              variant="label"
              tone={isLowScore(scores[name]) ? 'danger' : 'default'}
            >
              {figureOf(scores[name])}
            </Text>
          </View>
        ))}
      </View>
    </RowCard>
  );
}

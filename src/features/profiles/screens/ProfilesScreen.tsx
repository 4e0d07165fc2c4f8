import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import type { ProfileSummary } from '../../../../core/contracts/profiles';
import { isLowScore, SCORES } from '../../../../core/domain/scores';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  ListFrame,
  SearchField,
  Text,
  Toolbar,
} from '../../../shared/ui';
import { ProfileCard } from '../components/ProfileCard';
import { useProfiles } from '../hooks/useProfiles';
import { useProfileTexts } from '../hooks/useProfileTexts';

export function ProfilesScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { figureOf, flag, roleOf } = useProfileTexts();
  const vm = useProfiles();
  const renderScore = (
    score: number | null,
    variant: 'body' | 'label' = 'body',
  ): ReactElement => (
    <Text
      isFigure
      variant={variant}
      tone={isLowScore(score) ? 'danger' : 'default'}
    >
      {figureOf(score)}
    </Text>
  );
  return (
    <ListFrame
      source={vm.profiles}
      header={
        vm.groups.length > 0 && (
          <Toolbar>
            <Chips
              options={vm.groups}
              value={vm.group}
              onChange={vm.setGroup}
            />
            <SearchField
              label={t('profiles.search')}
              value={vm.profiles.search}
              onChange={vm.profiles.setSearch}
            />
            <Text variant="caption" tone="muted">
              {t('profiles.listHint', {
                date: vm.since && formats.day(vm.since),
              })}
            </Text>
          </Toolbar>
        )
      }
      rowsInSight={3}
      empty={{
        icon: Gauge,
        title: t('profiles.emptyTitle'),
        hint: t('profiles.emptyHint'),
      }}
      groupOf={profile => (profile.isFlagged ? flag.label : null)}
      renderRow={profile => (
        <ProfileCard profile={profile} onPress={() => vm.open(profile)} />
      )}
      columns={[
        { label: t('common.name'), cell: profile => profile.name, flex: 2 },
        { label: t('profiles.who'), cell: roleOf, flex: 1.2 },
        ...SCORES.map(name => ({
          label: t(`profiles.scores.${name}`),
          cell: (profile: ProfileSummary) => renderScore(profile.scores[name]),
          isFigure: true,
        })),
        {
          label: t('profiles.overall'),
          cell: profile => renderScore(profile.overall, 'label'),
          isFigure: true,
        },
      ]}
      onRowPress={vm.open}
    />
  );
}

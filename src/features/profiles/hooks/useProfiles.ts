import { useMemo, useState } from 'react';
import {
  profileApi,
  type ProfileSummary,
} from '../../../../core/contracts/profiles';
import type { Day } from '../../../../core/domain/calendar';
import {
  PARTICIPANT_KINDS,
  type ParticipantKind,
} from '../../../../core/domain/scores';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { useReadInView } from '../../../shared/infrastructure/query';

type Group = ParticipantKind | 'all' | 'flagged';

interface ProfilesViewModel {
  profiles: SearchedList<ProfileSummary>;
  since: Day | undefined;
  /** Only those with someone in them. */
  groups: { value: Group; label: string; count: number }[];
  group: Group;
  setGroup(group: Group): void;
  open(profile: ProfileSummary): void;
}

const isIn =
  (group: Group) =>
  (profile: ProfileSummary): boolean =>
    group === 'flagged'
      ? profile.isFlagged
      : group === 'all' || group === profile.kind;

const searchTextOf = ({ name, trade }: ProfileSummary): string =>
  `${name} ${trade ?? ''}`;

export function useProfiles(): ProfilesViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [chosen, setGroup] = useState<Group>('all');
  const list = useReadInView(profileApi.list, { projectId: useProject().id });
  const everyone = list.data?.items;
  const groups = [
    { value: 'all' as const, label: t('common.all') },
    { value: 'flagged' as const, label: t('profiles.needsAttention') },
    ...PARTICIPANT_KINDS.map(value => ({
      value,
      label: t(`profiles.groups.${value}`),
    })),
  ]
    .map(each => ({
      ...each,
      count: everyone?.filter(isIn(each.value)).length ?? 0,
    }))
    .filter(({ count }) => count > 0);
  const group = groups.some(({ value }) => value === chosen) ? chosen : 'all';
  const data = useMemo(() => everyone?.filter(isIn(group)), [everyone, group]);
  return {
    profiles: useSearchedList({ ...list, data }, searchTextOf),
    since: list.data?.since,
    groups,
    group,
    setGroup,
    open: ({ id }) => navigator.navigate('Profile', { id }),
  };
}

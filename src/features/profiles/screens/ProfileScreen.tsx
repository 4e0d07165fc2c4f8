import type { ReactElement } from 'react';
import { useParams } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { DetailHeader, Screen } from '../../../shared/ui';
import { ProfileBody } from '../components/ProfileBody';
import { useProfile } from '../hooks/useProfile';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useProfile(useParams<'Profile'>().id);
  return (
    <Screen
      header={
        <DetailHeader title={vm.profile.data?.name ?? t('profiles.one')} />
      }
    >
      <ProfileBody vm={vm} />
    </Screen>
  );
}

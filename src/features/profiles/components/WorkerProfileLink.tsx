import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useNavigator } from '../../../shared/application/navigation';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { MenuRow } from '../../../shared/ui';

export function WorkerProfileLink({ worker }: Slots['worker']): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <MenuRow
      icon={Gauge}
      label={t('profiles.open')}
      onPress={() => navigator.navigate('Profile', { id: worker.partyId })}
    />
  );
}

import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { IconButton } from '../../../shared/ui';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      onPress={() => navigator.navigate('Settings')}
    />
  );
}

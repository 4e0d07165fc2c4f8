import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { IconButton } from '../../../shared/ui';
import { useBell } from '../hooks/useBell';

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const vm = useBell();
  return (
    <IconButton
      icon={BellIcon}
      label={t('alerts.title')}
      badge={vm.unreadCount}
      onPress={vm.openInbox}
    />
  );
}

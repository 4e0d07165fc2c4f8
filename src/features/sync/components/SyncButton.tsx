import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { IconButton } from '../../../shared/ui';
import { useSyncStatus } from '../hooks/useSyncStatus';

export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const vm = useSyncStatus();
  const isCutOff = vm.connection !== 'online';
  return (
    <IconButton
      icon={
        (isCutOff && CloudOff) ||
        (vm.setAsideCount > 0 && CloudAlert) ||
        (vm.waitingCount > 0 && CloudUpload) ||
        CloudCheck
      }
      label={t(isCutOff ? 'sync.offlineButton' : 'sync.title')}
      badge={vm.waitingCount + vm.setAsideCount}
      onPress={vm.openSync}
    />
  );
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { NotifierPermission } from '../../../shared/application/ports/notifier';
import { usePorts } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import type { Action } from '../../../shared/ui';

interface PermissionNotice {
  isUnasked: boolean;
  text: string;
  action?: Action;
}

/** What stands between the user and system notifications, if anything. */
export function usePermissionNotice(): PermissionNotice | null {
  const { t } = useTranslation();
  const { notifier } = usePorts();
  const { openSettings } = notifier;
  const [permission, setPermission] = useState<NotifierPermission>();

  useEffect(() => {
    const check = (): void => void notifier.permission().then(setPermission);
    check();
    // The user may be back from the system's settings.
    const watch = AppState.addEventListener('change', check);
    return () => watch.remove();
  }, [notifier]);

  switch (permission) {
    case 'unasked':
      return {
        isUnasked: true,
        text: t('alerts.permission.unasked'),
        action: {
          label: t('alerts.permission.turnOn'),
          onPress: () => notifier.askPermission().then(setPermission),
        },
      };
    case 'blocked':
      return {
        isUnasked: false,
        text: t(
          openSettings
            ? 'alerts.permission.blockedOnPhone'
            : 'alerts.permission.blockedInBrowser',
        ),
        action: openSettings && {
          label: t('alerts.permission.openSettings'),
          onPress: openSettings,
        },
      };
    case 'unavailable':
      return { isUnasked: false, text: t('alerts.permission.unavailable') };
    default:
      return null;
  }
}

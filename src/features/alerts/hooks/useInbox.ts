import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { alertApi, type Alert } from '../../../../core/contracts/alerts';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useAction,
  usePagedList,
  useWrite,
} from '../../../shared/infrastructure/query';
import type { Action } from '../../../shared/ui';
import { useBell } from './useBell';
import { useOpenAlert } from './useOpenAlert';

type Filter = 'all' | 'unread';

interface InboxViewModel {
  alerts: LoadableList<Alert>;
  filter: {
    options: { value: Filter; label: string; count?: number }[];
    value: Filter;
    onChange(filter: Filter): void;
  };
  markAllRead: Action | undefined;
  open(alert: Alert): void;
  openChoices(): void;
}

export function useInbox(): InboxViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const action = useAction();
  const markAllRead = useWrite(alertApi.markAllRead);
  const { unreadCount } = useBell();
  const [filter, setFilter] = useState<Filter>('all');
  return {
    alerts: usePagedList(alertApi.list, { unreadOnly: filter === 'unread' }),
    filter: {
      options: [
        { value: 'all', label: t('alerts.all') },
        {
          value: 'unread',
          label: t('alerts.unread'),
          count: unreadCount || undefined,
        },
      ],
      value: filter,
      onChange: setFilter,
    },
    markAllRead: unreadCount
      ? {
          label: t('alerts.markAllRead'),
          icon: CheckCheck,
          onPress: () => action.run(() => markAllRead({})),
        }
      : undefined,
    open: useOpenAlert(),
    openChoices: () => navigator.navigate('Notifications'),
  };
}

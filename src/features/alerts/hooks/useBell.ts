import { alertApi } from '../../../../core/contracts/alerts';
import { useNavigator } from '../../../shared/application/navigation';
import { useRead } from '../../../shared/infrastructure/query';

export function useBell(): {
  unreadCount: number | undefined;
  openInbox(): void;
} {
  const navigator = useNavigator();
  return {
    unreadCount: useRead(alertApi.list, { limit: 1 }).data?.unreadCount,
    openInbox: () => navigator.navigate('Alerts'),
  };
}

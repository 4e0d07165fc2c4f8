import { useSystemNotifications } from '../hooks/useSystemNotifications';

export function AlertsCompanion(): null {
  useSystemNotifications();
  return null;
}

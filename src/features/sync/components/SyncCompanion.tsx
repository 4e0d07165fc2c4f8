import { useRefusalAlerts } from '../hooks/useRefusalAlerts';
import { useFetchAhead } from '../hooks/useSiteReads';

export function SyncCompanion(): null {
  useFetchAhead();
  useRefusalAlerts();
  return null;
}

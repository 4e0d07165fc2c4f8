import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayIn, type Day } from '../../../core/domain/calendar';
import { usePorts } from '../../shared/application/services';

const CHECK_EVERY_MS = 30_000;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Turns over at midnight, also on a phone that was left open. */
export function useToday(timeZone: string): Day {
  const { device } = usePorts();
  return useSyncExternalStore(watchClock, () => dayIn(timeZone, device.now()));
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { attendanceApi } from '../../../../core/contracts/attendance';
import type { OutputOf } from '../../../../core/contracts/operation';
import type { Loadable } from '../../../shared/application/loadable';
import { useRead } from '../../../shared/infrastructure/query';

const REFRESH_EVERY_MS = 5000;

/** Read again every few seconds, for as long as someone is looking. */
export function useSitesToday(): Loadable<
  OutputOf<typeof attendanceApi.today>
> {
  const figures = useRead(attendanceApi.today, {});
  const isFocused = useIsFocused();
  const refresh = useEffectEvent(() => {
    if (AppState.currentState === 'active' && !figures.isRefreshing) {
      figures.refresh();
    }
  });
  useEffect(() => {
    const timer = isFocused
      ? setInterval(refresh, REFRESH_EVERY_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isFocused]);
  return figures;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { attendanceApi } from '../../../../core/contracts/attendance';
import type { OutputOf } from '../../../../core/contracts/operation';
import type { Loadable } from '../../../shared/application/loadable';
import { useLatest } from '../../../shared/application/useLatest';
import { useRead } from '../../../shared/infrastructure/query';

const REFRESH_EVERY_MS = 5000;

/** Read again every few seconds, for as long as someone is looking. */
export function useSitesToday(): Loadable<
  OutputOf<typeof attendanceApi.today>
> {
  const figures = useRead(attendanceApi.today, {});
  const refresh = useLatest(() => {
    if (AppState.currentState === 'active' && !figures.isRefreshing) {
      figures.refresh();
    }
  });
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(refresh, REFRESH_EVERY_MS);
      return () => clearInterval(timer);
    }, [refresh]),
  );
  return figures;
}

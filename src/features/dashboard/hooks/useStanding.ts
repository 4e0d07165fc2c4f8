import {
  dashboardApi,
  type Dashboard,
  type Schedule,
} from '../../../../core/contracts/dashboard';
import { healthOf, type Health } from '../../../../core/domain/concerns';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import type { PillProps, StatusTone } from '../../../shared/ui';
import { useReadInView } from '../../../shared/infrastructure/query';

export type Standing = Dashboard & Schedule & { health: PillProps };

const TONES: Record<Health, StatusTone> = {
  lateAndOver: 'problem',
  overBudget: 'problem',
  late: 'waiting',
  onTrack: 'done',
  complete: 'done',
  tooEarly: 'neutral',
};

/** A project's key figures and its forecast, once both are here. */
export function useStanding(id: string): Loadable<Standing> {
  const { t } = useTranslation();
  const figures = useReadInView(dashboardApi.read, { id });
  const schedule = useReadInView(dashboardApi.schedule, { id });
  const isClosed = useWorkspace().projects.some(
    project => project.id === id && project.status === 'closed',
  );
  const both = figures.data &&
    schedule.data && { ...figures.data, ...schedule.data };
  const health =
    both && healthOf(both, isClosed || both.outlook === 'complete');
  return {
    data: health && {
      ...both,
      health: { label: t(`dashboard.health.${health}`), tone: TONES[health] },
    },
    problem: figures.problem ?? schedule.problem,
    isRefreshing: figures.isRefreshing || schedule.isRefreshing,
    refresh() {
      figures.refresh();
      schedule.refresh();
    },
  };
}

import { dashboardApi } from '../../../core/contracts/dashboard';
import { trendApi } from '../../../core/contracts/trends';
import type { Period } from '../../../core/domain/calendar';
import { periodOf, type Range } from '../../../core/domain/periods';
import type { MemberContext } from '../../shared/context';
import { handle, type Route } from '../../shared/http/route';
import { findProject, todayOn, type ProjectRow } from '../projects';
import { readCashTrend } from './cashTrend';
import { readChangeTrend } from './changeTrend';
import { readProductivity, readTurnover } from './manpowerTrends';
import { readProduction, readProgressCurve } from './progressTrends';
import { readConcerns } from './readConcerns';
import { readDashboard } from './readDashboard';
import { readFirstDay } from './readFirstDay';
import { readFirstSteps } from './readFirstSteps';
import { readSchedule } from './readSchedule';
import { readWorkValues } from './workValues';

const overRange =
  <Trend>(
    read: (
      context: MemberContext,
      project: ProjectRow,
      period: Period,
    ) => Promise<Trend>,
  ) =>
  async (
    context: MemberContext,
    { id, range }: { id: string; range: Range },
  ): Promise<Trend> => {
    const project = await findProject(context, id);
    return read(
      context,
      project,
      periodOf(
        range,
        await readFirstDay(context, project),
        todayOn(context, project),
      ),
    );
  };

export const routes: Route[] = [
  handle(dashboardApi.read, async (context, { id }) =>
    readDashboard(context, await findProject(context, id)),
  ),
  handle(dashboardApi.schedule, async (context, { id }) =>
    readSchedule(
      context,
      await findProject(context, id),
      await readWorkValues(context, id),
    ),
  ),
  handle(dashboardApi.concerns, async (context, { id }) => ({
    items: await readConcerns(context, await findProject(context, id)),
  })),
  handle(dashboardApi.firstSteps, readFirstSteps),
  handle(trendApi.production, overRange(readProduction)),
  handle(trendApi.progress, overRange(readProgressCurve)),
  handle(trendApi.cashFlow, overRange(readCashTrend)),
  handle(trendApi.productivity, overRange(readProductivity)),
  handle(trendApi.turnover, overRange(readTurnover)),
  handle(trendApi.changes, overRange(readChangeTrend)),
];

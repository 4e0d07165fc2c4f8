import Big from 'big.js';
import type { Schedule } from '../../../core/contracts/dashboard';
import { daysBetween } from '../../../core/domain/calendar';
import {
  FEWEST_ENTRIES_FOR_ESTIMATE,
  type WorkValues,
} from '../../../core/domain/completion';
import { forecastFinish, halfwayDay } from '../../../core/domain/forecast';
import {
  asPercent,
  plannedShareOn,
  shareDoneOf,
} from '../../../core/domain/progressCurve';
import type { CompanyContext } from '../../shared/context';
import { todayOn, type ProjectRow } from '../projects';
import { countFirstEntries, readWorkValuesOn } from './workValues';

export async function readSchedule(
  context: CompanyContext,
  project: ProjectRow,
  values: WorkValues,
): Promise<Schedule> {
  const { id, startDate, plannedEnd } = project;
  const today = todayOn(context, project);
  const plannedPercent = asPercent(plannedShareOn(today, project));
  const isUnderWay =
    project.status === 'active' &&
    Big(values.remaining).gt(0) &&
    (await countFirstEntries(context, id)) >= FEWEST_ENTRIES_FOR_ESTIMATE;
  if (!isUnderWay) {
    return { plannedPercent, forecast: null, daysLate: null };
  }
  const forecast = forecastFinish({
    startDate,
    plannedEnd,
    today,
    shareDone: shareDoneOf(values),
    shareDoneHalfway: shareDoneOf(
      await readWorkValuesOn(context, id, halfwayDay(startDate, today)),
    ),
  });
  return {
    plannedPercent,
    forecast,
    daysLate: daysBetween(plannedEnd, forecast.likely),
  };
}

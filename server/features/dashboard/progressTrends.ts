import Big from 'big.js';
import type { OutputOf } from '../../../core/contracts/operation';
import type { trendApi } from '../../../core/contracts/trends';
import { addDays, type Day, type Period } from '../../../core/domain/calendar';
import { percentComplete } from '../../../core/domain/completion';
import { sum, type Decimal } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import {
  earlierOf,
  holds,
  laterOf,
  lengthOf,
  splitPeriod,
  stepFor,
} from '../../../core/domain/periods';
import {
  asPercent,
  curveDays,
  forecastShareOn,
  plannedShareOn,
  shareDoneOf,
} from '../../../core/domain/progressCurve';
import type { CompanyContext } from '../../shared/context';
import { readValueBy } from '../progress';
import type { ProjectRow } from '../projects';
import { readSchedule } from './readSchedule';
import { readWorkValues } from './workValues';

export async function readProduction(
  context: CompanyContext,
  project: ProjectRow,
  period: Period,
): Promise<OutputOf<typeof trendApi.production>> {
  const days = await readValueBy(context, project.id, 'date', period);
  const rateIn = (part: Period): Decimal =>
    toMoney(
      sum(days.filter(day => holds(part, day.key)).map(day => day.value)).div(
        lengthOf(part),
      ),
      context.currency,
    );
  const step = stepFor(period);
  return {
    period,
    step,
    rate: rateIn(period),
    steps: splitPeriod(period, step).map(part => ({
      ...part,
      rate: rateIn(part),
    })),
  };
}

/** A period from the project's start looks ahead to its end; a shorter one, as far as it looks back. */
export async function readProgressCurve(
  context: CompanyContext,
  project: ProjectRow,
  period: Period,
): Promise<OutputOf<typeof trendApi.progress>> {
  const today = period.to;
  const values = await readWorkValues(context, project.id);
  if (Big(values.planned).eq(0)) {
    return { period, points: [] };
  }
  const { forecast } = await readSchedule(context, project, values);
  const days = await readValueBy(context, project.id, 'date', { to: today });
  const end = laterOf(forecast?.likely ?? today, project.plannedEnd);
  const to =
    period.from <= project.startDate
      ? end
      : earlierOf(end, addDays(today, lengthOf(period)));
  const shareDone = shareDoneOf(values);
  const shareAbovePlan =
    Big(values.installed).div(values.planned).toNumber() - shareDone;
  const actualOn = (date: Day): Decimal | null =>
    percentComplete({
      ...values,
      installed: sum(days.filter(day => day.key <= date).map(day => day.value)),
    });
  return {
    period,
    points: curveDays({ ...period, to }, today).map(date => ({
      date,
      planned: asPercent(plannedShareOn(date, project)),
      actual: date <= today ? actualOn(date) : null,
      forecast:
        forecast && date >= today
          ? asPercent(
              shareAbovePlan +
                forecastShareOn(date, {
                  today,
                  shareDone,
                  likely: forecast.likely,
                }),
            )
          : null,
    })),
  };
}

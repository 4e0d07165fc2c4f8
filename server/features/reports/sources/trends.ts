import type { Fact, TableChart } from '../../../../core/contracts/table';
import type { Period } from '../../../../core/domain/calendar';
import type { Productivity } from '../../../../core/domain/manpower';
import { earlierOf, laterOf } from '../../../../core/domain/periods';
import type {
  ReportRow,
  ValueKey,
} from '../../../../core/domain/reportColumns';
import type { Context } from '../../../shared/context';
import { amongIds, owned } from '../../../shared/database/records';
import { readCashFlow } from '../../budget';
import { readProductivity, readTurnover } from '../../dashboard';
import { todayOn } from '../../projects';
import { workers } from '../../workers';
import { shownKindOf } from '../wording';
import { allAtOnce, type Scope, type Source } from './source';

/** Days still to come would thin out every average. */
const soFar = (context: Context, { project, from, to }: Scope): Period => ({
  from,
  to: laterOf(from, earlierOf(to, todayOn(context, project))),
});

/** Leaves out the steps before anything happened. */
function fromFirstActivity(steps: ReportRow[]): ReportRow[] {
  const first = steps.findIndex(step => Object.values(step).some(Number));
  return first < 0 ? [] : steps.slice(first);
}

const factsOf = ({ t }: Context, row: ReportRow, keys: ValueKey[]): Fact[] =>
  keys.map(key => ({
    label: t(`reports.columns.${key}`),
    value: row[key] ?? null,
    kind: shownKindOf(key),
  }));

const chartOf = (
  { t }: Context,
  label: string,
  { steps, step }: { steps: ReportRow[]; step: string },
  keys: [ValueKey, ...ValueKey[]],
): TableChart => ({
  label,
  categoryKind: step === 'month' ? 'month' : 'day',
  categories: steps.map(each => each.from ?? ''),
  valueKind: shownKindOf(keys[0]),
  series: keys.map(key => ({
    label: t(`reports.columns.${key}`),
    values: steps.map(each => each[key] ?? null),
  })),
});

export const readCash: Source = async (context, scope) => {
  const { t } = context;
  const months = await readCashFlow(
    context,
    scope.project,
    soFar(context, scope),
  );
  const steps = fromFirstActivity(
    months.map(({ received, net, ...month }) => ({
      ...month,
      month: month.from,
      cashIn: received,
      netCash: net,
    })),
  );
  return {
    chart: chartOf(
      context,
      t('reports.hints.cashFlow'),
      { steps, step: 'month' },
      ['cashIn', 'paid'],
    ),
    readMore: allAtOnce(steps),
  };
};

const outputOf = ({
  value,
  workerDays,
  valuePerDay,
}: Productivity): ReportRow => ({
  valuePerDay,
  valueInPeriod: value,
  daysWorked: workerDays,
});

export const readOutput: Source = async (context, scope) => {
  const { t } = context;
  const trend = await readProductivity(
    context,
    scope.project,
    soFar(context, scope),
  );
  const roll = await context.tx
    .select({ id: workers.id, partyId: workers.partyId })
    .from(workers)
    .where(
      owned(
        context,
        workers,
        amongIds(
          workers.id,
          trend.workers.map(({ id }) => id),
        ),
      ),
    );
  const partyOf = new Map(roll.map(({ id, partyId }) => [id, partyId]));
  const steps = fromFirstActivity(
    trend.steps.map(step => ({ ...outputOf(step), from: step.from })),
  );
  return {
    note: t('reports.notes.productivity'),
    facts: factsOf(context, outputOf(trend.overall), [
      'valueInPeriod',
      'daysWorked',
      'valuePerDay',
    ]),
    chart: chartOf(
      context,
      t('reports.titles.productivity'),
      { ...trend, steps },
      ['valuePerDay'],
    ),
    readMore: allAtOnce([
      ...trend.contractors.map(crew => ({
        ...outputOf(crew),
        party: crew.partyId,
        crew: crew.partyId ? 'contractors' : 'own',
      })),
      ...trend.workers.map(worker => ({
        ...outputOf(worker),
        party: partyOf.get(worker.id),
        crew: 'pieceWorkers',
      })),
    ]),
  };
};

export const readLeavers: Source = async (context, scope) => {
  const { t } = context;
  const trend = await readTurnover(
    context,
    scope.project,
    soFar(context, scope),
  );
  const rowOf = ({
    joined,
    left,
    ...step
  }: typeof trend.overall): ReportRow => ({
    ...step,
    joined: String(joined),
    left: String(left),
  });
  const steps = fromFirstActivity(trend.steps.map(rowOf));
  return {
    note: t('reports.notes.turnover'),
    facts: factsOf(context, rowOf(trend.overall), [
      'averageHeadcount',
      'turnoverPct',
    ]),
    chart: chartOf(context, t('reports.hints.turnover'), { ...trend, steps }, [
      'joined',
      'left',
    ]),
    readMore: allAtOnce(steps),
  };
};

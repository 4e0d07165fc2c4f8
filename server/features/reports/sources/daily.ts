import type { Day } from '../../../../core/domain/calendar';
import { chunksOf } from '../../../../core/domain/chunks';
import { groupBy } from '../../../../core/domain/groupBy';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import type { CompanyContext } from '../../../shared/context';
import { acrossCores } from '../../../shared/database/acrossCores';
import { attendanceSums, hasMarks } from '../../attendance';
import { progressEntries } from '../../progress';
import { stockTransactions } from '../../stock';
import { notes, PARTS } from './dailyParts';
import {
  allAtOnce,
  datedIn,
  partByPart,
  type Scope,
  type Source,
} from './source';

const DAYS_TO_A_BATCH = 3;

async function daysWithRecords(
  context: CompanyContext,
  scope: Scope,
): Promise<Day[]> {
  const dated = [
    await notes.read(context, scope, context.t),
    await context.tx
      .select({ date: attendanceSums.date })
      .from(attendanceSums)
      .where(datedIn(context, attendanceSums, scope))
      .groupBy(attendanceSums.date)
      .having(hasMarks),
  ];
  for (const table of [progressEntries, stockTransactions]) {
    dated.push(
      await context.tx
        .selectDistinct({ date: table.date })
        .from(table)
        .where(datedIn(context, table, scope)),
    );
  }
  return [...new Set(dated.flat().flatMap(row => row.date ?? []))].sort();
}

export const readDaily: Source = async (context, scope) => {
  const days = await daysWithRecords(context, scope);

  async function readDays(
    within: CompanyContext,
    batch: Day[],
  ): Promise<ReportRow[]> {
    const period = { from: batch[0]!, to: batch.at(-1)! };
    const parts: ReportRow[][] = [];
    for (const part of PARTS) {
      parts.push(await part.read(within, { ...scope, ...period }, context.t));
    }
    const rowsOf = groupBy(parts.flat(), row => row.date);
    return batch.flatMap(day => rowsOf.get(day) ?? []);
  }

  if (!scope.rowsShown) {
    return { readMore: partByPart(chunksOf(days, DAYS_TO_A_BATCH), readDays) };
  }
  let rows: ReportRow[] = [];
  for (
    let size = 1;
    days.length > 0 && rows.length < scope.rowsShown;
    size *= 2
  ) {
    rows = rows.concat(await readDays(context, days.splice(0, size)));
  }
  let rowsSaved = 0;
  for (const part of days[0] ? PARTS : []) {
    rowsSaved += await acrossCores(context, () =>
      part.count(context, { ...scope, from: days[0]! }),
    );
  }
  return { readMore: allAtOnce(rows), rowsSaved };
};

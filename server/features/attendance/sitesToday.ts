import { eq, gte, isNull, or } from 'drizzle-orm';
import type {
  attendanceApi,
  SiteToday,
} from '../../../core/contracts/attendance';
import type { OutputOf } from '../../../core/contracts/operation';
import { sum, toQuantity, type Decimal } from '../../../core/domain/decimal';
import { toMoney, totalOf } from '../../../core/domain/money';
import { isOnRoll } from '../../../core/domain/stints';
import {
  priceDays,
  tallyOf,
  type OvertimeSettings,
} from '../../../core/domain/wages';
import type { MemberContext } from '../../shared/context';
import { lookUp, owned } from '../../shared/database/records';
import { advances } from '../advances';
import { readCompany } from '../companies';
import { parties } from '../parties';
import { projects, todayOn, type ProjectRow } from '../projects';
import { payTerms, termsFor, workers } from '../workers';
import { attendance } from './tables';

async function readSite(
  context: MemberContext,
  project: ProjectRow,
  settings: OvertimeSettings,
): Promise<SiteToday> {
  const { tx, currency } = context;
  const date = todayOn(context, project);
  const { id, joinedAt, leftAt, pastStints } = workers;
  const notGone = await tx
    .select({ id, joinedAt, leftAt, pastStints })
    .from(workers)
    .where(
      owned(
        context,
        workers,
        eq(workers.projectId, project.id),
        or(isNull(leftAt), gte(leftAt, date)),
      ),
    );
  const { workerId, status, otHours } = attendance;
  const { kind, rate, paidBy } = payTerms;
  const marked = await tx
    .select({ workerId, status, otHours, kind, rate, paidBy })
    .from(attendance)
    .innerJoin(payTerms, termsFor(attendance))
    .where(
      owned(
        context,
        attendance,
        eq(attendance.projectId, project.id),
        eq(attendance.date, date),
      ),
    );
  const given = await tx
    .select({ amount: advances.amount })
    .from(advances)
    .where(
      owned(
        context,
        advances,
        eq(advances.projectId, project.id),
        eq(advances.date, date),
        eq(advances.isOffset, false),
        eq(lookUp(parties.type, advances.partyId), 'worker'),
      ),
    );

  const roll = new Set(
    notGone.flatMap(worker => (isOnRoll(worker, date) ? worker.id : [])),
  );
  const marks = marked.filter(mark => roll.has(mark.workerId));
  const tally = tallyOf(marks);
  const wages = marks.map(mark =>
    toMoney(priceDays(tallyOf([mark]), mark, settings).total, currency),
  );
  return {
    ...tally,
    projectId: project.id,
    projectName: project.name,
    date,
    onRoll: roll.size,
    headcount: tally.present + tally.half,
    unmarked: roll.size - marks.length,
    wageCost: totalOf(wages, currency),
    advances: totalOf(
      given.map(advance => advance.amount),
      currency,
    ),
  };
}

/** Each site's "today" is its own. */
export async function readSitesToday(
  context: MemberContext,
): Promise<OutputOf<typeof attendanceApi.today>> {
  const settings = await readCompany(context);
  const active = await context.tx
    .select()
    .from(projects)
    .where(owned(context, projects, eq(projects.status, 'active')))
    .orderBy(projects.id);
  const sites: SiteToday[] = [];
  for (const project of active) {
    sites.push(await readSite(context, project, settings));
  }
  const added = (figure: keyof SiteToday): Decimal =>
    toQuantity(sum(sites.map(site => String(site[figure]))));
  return {
    asOf: context.now,
    sites,
    total: {
      onRoll: Number(added('onRoll')),
      headcount: Number(added('headcount')),
      otHours: added('otHours'),
      wageCost: toMoney(added('wageCost'), context.currency),
      advances: toMoney(added('advances'), context.currency),
    },
  };
}

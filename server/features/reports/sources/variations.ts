import { and, eq, isNull, or } from 'drizzle-orm';
import { dayIn } from '../../../../core/domain/calendar';
import { effectOfChanges } from '../../../../core/domain/changeOrders';
import { eqIfGiven, owned } from '../../../shared/database/records';
import { changeOrders } from '../../changeOrders';
import { allAtOnce, timedIn, type Source } from './source';

export const readVariations: Source = async (context, scope) => {
  const { tx, t, currency, role } = context;
  const { projectId, partyId, approvedAt, createdAt, number } = changeOrders;
  const isWaiting = and(isNull(approvedAt), timedIn(createdAt, scope));
  const changes = await tx
    .select()
    .from(changeOrders)
    .where(
      owned(
        context,
        changeOrders,
        eq(projectId, scope.project.id),
        eqIfGiven(partyId, scope.partyId),
        or(
          timedIn(approvedAt, scope),
          role === 'contractor' ? undefined : isWaiting,
        ),
      ),
    )
    .orderBy(number);
  const { waiting } = effectOfChanges(changes, currency);
  return {
    note: t('reports.notes.variations'),
    facts:
      waiting.count === 0
        ? []
        : [
            {
              label: t('reports.facts.amountWaiting'),
              value: waiting.amount,
              kind: 'money',
            },
            {
              label: t('reports.facts.daysWaiting'),
              value: String(waiting.extraDays),
              kind: 'quantity',
            },
          ],
    readMore: allAtOnce(
      changes.map(change => {
        const { approved } = effectOfChanges([change], currency);
        return {
          date: dayIn(
            scope.project.timeZone,
            change.approvedAt ?? change.createdAt,
          ),
          number: String(change.number),
          party: change.partyId,
          changeSort: change.sort,
          reason: change.reason,
          changeState: change.state,
          amount: change.amount,
          extraDays: String(change.extraDays),
          approvedAmount: approved.amount,
          approvedDays: String(approved.extraDays),
        };
      }),
    ),
  };
};

import { eq } from 'drizzle-orm';
import { dayIn } from '../../../../core/domain/calendar';
import {
  NOTE_STATES,
  standingCharge,
} from '../../../../core/domain/fieldNotes';
import { toMoney } from '../../../../core/domain/money';
import type { CompanyContext } from '../../../shared/context';
import { eqIfGiven, owned } from '../../../shared/database/records';
import { fieldNotes } from '../../fieldNotes';
import { allAtOnce, timedIn, type Scope, type Source } from './source';

const GPS_DECIMALS = 5;

export const readNotes = (
  context: CompanyContext,
  scope: Scope,
): Promise<(typeof fieldNotes.$inferSelect)[]> =>
  context.tx
    .select()
    .from(fieldNotes)
    .where(
      owned(
        context,
        fieldNotes,
        eq(fieldNotes.projectId, scope.project.id),
        eqIfGiven(fieldNotes.partyId, scope.partyId),
        timedIn(fieldNotes.capturedAt, scope),
      ),
    )
    .orderBy(fieldNotes.capturedAt, fieldNotes.id);

export const readQuality: Source = async (context, scope) => {
  const { t, currency } = context;
  const notes = await readNotes(context, scope);
  return {
    note: t('reports.notes.quality'),
    facts: NOTE_STATES.map(state => ({
      label: t(`fieldNotes.states.${state}`),
      value: String(notes.filter(note => note.state === state).length),
      kind: 'quantity',
    })),
    readMore: allAtOnce(
      notes.map(({ lat, lng, ...note }) => ({
        date: dayIn(scope.project.timeZone, note.capturedAt),
        noteType: note.type,
        description: note.text,
        party: note.partyId,
        place:
          lat === null || lng === null
            ? t('reports.noLocation')
            : `${Math.abs(lat).toFixed(GPS_DECIMALS)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lng).toFixed(GPS_DECIMALS)}°${lng < 0 ? 'W' : 'E'}`,
        dueDate: note.dueDate,
        noteState: note.state,
        outcome: note.outcome ?? (note.ledgerEntryId && 'charged'),
        penalty: note.penalty,
        charged: note.ledgerEntryId && toMoney(standingCharge(note), currency),
        photos: note.photos,
      })),
    ),
  };
};

import { dayIn, daysBetween } from '../../../../core/domain/calendar';
import {
  isOverdue,
  standingCharge,
  UNRESOLVED_STATES,
} from '../../../../core/domain/fieldNotes';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import type { PillProps } from '../../../shared/ui';
import { usePendingPill } from '../../../shared/ui/basics/PendingPill';
import type { MapPin } from '../../map';
import { STATE_TONES, type ShownNote } from '../application/shownNote';

interface NoteTexts {
  day(note: ShownNote): string;
  state(note: ShownNote): PillProps;
  /** What needs a second look: a contractor's claim, or a missing location. */
  badges(note: ShownNote): PillProps[];
  due(note: ShownNote): PillProps | null;
  money(note: ShownNote): string | null;
  pins(notes: readonly ShownNote[]): MapPin[];
}

export function useNoteTexts(): NoteTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const { today } = useWorkspace();
  const { timeZone } = useProject();
  const pendingPill = usePendingPill();

  return {
    day: note => formats.shortDay(dayIn(timeZone, note.capturedAt)),

    state: ({ state, isPending }) =>
      isPending
        ? pendingPill
        : { label: t(`fieldNotes.states.${state}`), tone: STATE_TONES[state] },

    badges({ claim, lat }) {
      const badges: PillProps[] = [];
      if (claim) {
        badges.push({
          label: t(`fieldNotes.events.${claim}`),
          tone: claim === 'disputed' ? 'problem' : 'done',
        });
      }
      if (lat === null) {
        badges.push({ label: t('fieldNotes.noLocation'), tone: 'waiting' });
      }
      return badges;
    },

    due(note) {
      if (!note.dueDate || !UNRESOLVED_STATES.includes(note.state)) {
        return null;
      }
      return isOverdue(note, today)
        ? {
            tone: 'problem',
            label: t('fieldNotes.overdue', {
              count: daysBetween(note.dueDate, today),
            }),
          }
        : {
            tone: 'neutral',
            label: t('fieldNotes.due', { day: formats.shortDay(note.dueDate) }),
          };
    },

    money(note) {
      const standing = standingCharge(note);
      if (standing.gt(0)) {
        return t('fieldNotes.chargedAmount', {
          amount: formats.money(standing.toFixed()),
        });
      }
      if (note.ledgerEntryId) {
        return t('fieldNotes.chargeGivenBack');
      }
      if (note.state === 'closed') {
        return note.outcome && t(`fieldNotes.outcomes.${note.outcome}`);
      }
      return (
        note.penalty &&
        t('fieldNotes.proposedAmount', { amount: formats.money(note.penalty) })
      );
    },

    pins: notes =>
      notes.flatMap(note => {
        const { id, lat, lng, text } = note;
        const state = isOverdue(note, today) ? 'overdue' : note.state;
        return lat === null || lng === null
          ? []
          : [
              {
                id,
                lat,
                lng,
                tone: STATE_TONES[state],
                label: `${t(`fieldNotes.states.${state}`)}: ${text}`,
              },
            ];
      }),
  };
}

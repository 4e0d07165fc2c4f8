import type { ReactElement } from 'react';
import type {
  FieldNote,
  NoteEvent,
} from '../../../../core/contracts/fieldNotes';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoStrip } from '../../../shared/photos';
import {
  Timeline,
  type StatusTone,
  type TimelineEvent,
} from '../../../shared/ui';

const EVENT_TONES: Record<NoteEvent['kind'], StatusTone> = {
  edited: 'neutral',
  assigned: 'moving',
  resolved: 'done',
  reopened: 'waiting',
  closed: 'neutral',
  charged: 'problem',
  offset: 'moving',
  replied: 'neutral',
  disputed: 'problem',
  fixReported: 'done',
};

interface Props {
  note: FieldNote;
  events: readonly NoteEvent[];
}

export function NoteTimeline({ note, events }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();

  function linesOf({
    kind,
    text,
    amount,
    partyName,
    changedFields,
  }: NoteEvent): (string | null)[] {
    switch (kind) {
      case 'edited':
        return [
          t('fieldNotes.eventLines.edited', {
            fields: changedFields
              .map(field => t(`fieldNotes.fields.${field}`))
              .join(', '),
          }),
          text && t('fieldNotes.earlierText', { text }),
        ];
      case 'assigned':
      case 'charged':
      case 'offset':
        return [
          t(`fieldNotes.eventLines.${kind}`, {
            party: partyName,
            amount: amount && formats.money(amount),
          }),
          text,
        ];
      case 'closed':
        return [note.outcome && t(`fieldNotes.outcomes.${note.outcome}`), text];
      default:
        return [text];
    }
  }

  const written: TimelineEvent = {
    id: note.id,
    pill: { label: t('fieldNotes.events.written'), tone: 'waiting' },
    time: formats.dayAndTime(note.capturedAt),
    author: note.createdByName ?? t('common.deletedUser'),
    text: note.isClockAhead ? t('fieldNotes.clockAhead') : null,
  };
  const later = events.map((event): TimelineEvent => ({
    id: event.id,
    pill: {
      label: t(`fieldNotes.events.${event.kind}`),
      tone: EVENT_TONES[event.kind],
    },
    time: formats.dayAndTime(event.createdAt),
    author: event.createdByName ?? t('common.deletedUser'),
    text: linesOf(event).filter(Boolean).join('\n'),
    children: <PhotoStrip ids={event.photos} />,
  }));
  return <Timeline events={[written, ...later]} />;
}

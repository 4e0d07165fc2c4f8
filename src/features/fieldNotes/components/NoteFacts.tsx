import Big from 'big.js';
import type { ReactElement } from 'react';
import { standingCharge } from '../../../../core/domain/fieldNotes';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard } from '../../../shared/ui';
import type { ShownNote } from '../application/shownNote';

interface Props {
  note: ShownNote;
  onOpenCharge?(): void;
}

export function NoteFacts({ note, onOpenCharge }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const hasOffset = Big(note.offsetAmount).gt(0);
  const written = formats.dayAndTime(note.capturedAt);
  const received = formats.dayAndTime(note.receivedAt);
  return (
    <DetailCard
      title={t('fieldNotes.details')}
      rows={[
        {
          label: t('fieldNotes.fields.partyId'),
          value: note.partyName ?? t('fieldNotes.nobody'),
        },
        note.dueDate && {
          label: t('fieldNotes.fields.dueDate'),
          value: formats.day(note.dueDate),
        },
        note.penalty && {
          label: t(
            note.ledgerEntryId
              ? 'fieldNotes.penaltyCharged'
              : 'fieldNotes.proposedPenalty',
          ),
          value: formats.money(note.penalty),
          onPress: onOpenCharge,
        },
        hasOffset && {
          label: t('fieldNotes.events.offset'),
          value: formats.money(`-${note.offsetAmount}`),
        },
        hasOffset && {
          label: t('fieldNotes.standing'),
          value: formats.money(standingCharge(note).toFixed()),
          isStrong: true,
        },
        note.outcome && {
          label: t('fieldNotes.outcome'),
          value: t(`fieldNotes.outcomes.${note.outcome}`),
        },
        {
          label: t('fieldNotes.events.written'),
          value: written,
        },
        received !== written && {
          label: t('fieldNotes.received'),
          value: received,
        },
        note.lat !== null && {
          label: t('fieldNotes.location'),
          value: `${note.lat.toFixed(5)}, ${note.lng?.toFixed(5)}`,
        },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { FIRM_TYPES } from '../../../../core/contracts/parties';
import { NOTE_TYPES } from '../../../../core/domain/fieldNotes';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { PhotoField } from '../../../shared/photos';
import {
  ChoiceField,
  DateField,
  DecimalField,
  Notice,
  TextField,
} from '../../../shared/ui';
import { PartyField } from '../../parties';

/** A vendor answers for a delivery that fails its check. */
export const NotePartyField = ({
  isOptional,
}: {
  isOptional?: boolean;
}): ReactElement => (
  <PartyField name="partyId" types={FIRM_TYPES} isOptional={isOptional} />
);

export function NoteFields({
  isCharged,
}: {
  isCharged?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  return (
    <>
      <ChoiceField
        name="type"
        label={t('fieldNotes.fields.type')}
        options={NOTE_TYPES.map(value => ({
          value,
          label: t(`fieldNotes.types.${value}`),
        }))}
      />
      {isCharged ? (
        <Notice tone="neutral" text={t('problems.noteCharged')} />
      ) : (
        <>
          <TextField
            name="text"
            kind="multiline"
            label={t('fieldNotes.fields.text')}
            placeholder={t('fieldNotes.textPrompt')}
          />
          <PhotoField name="photoIds" />
          <NotePartyField isOptional />
          <DecimalField
            name="penalty"
            label={t('fieldNotes.fields.penalty')}
            hint={t('fieldNotes.penaltyHint')}
            unit={currency}
            isOptional
          />
        </>
      )}
      <DateField
        name="dueDate"
        label={t('fieldNotes.fields.dueDate')}
        isOptional
      />
    </>
  );
}

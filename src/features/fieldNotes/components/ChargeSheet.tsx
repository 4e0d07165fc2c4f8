import type { ReactElement } from 'react';
import { fieldNoteApi } from '../../../../core/contracts/fieldNotes';
import { aboveZero, id } from '../../../../core/contracts/fields';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  DecimalField,
  DetailRow,
  FormSheet,
  Panel,
  Text,
} from '../../../shared/ui';
import { useChargePreview } from '../hooks/useChargePreview';
import { useNoteWrite } from '../hooks/useNoteWrite';
import { NotePartyField } from './NoteFields';
import type { NoteSheetProps } from './sheetProps';

// An emptied field must not fall back on the note's own value unseen.
const confirmedCharge = fieldNoteApi.charge.input.extend({
  partyId: id,
  penalty: aboveZero,
});

function ChargePreview({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { penalty, balance } = useChargePreview(projectId);
  return (
    <Panel>
      {balance && (
        <DetailRow
          label={t('fieldNotes.balanceNow')}
          value={money(balance.before)}
        />
      )}
      <DetailRow
        label={t('fieldNotes.balanceFalls')}
        value={money(penalty)}
        isStrong={!balance}
      />
      {balance && (
        <DetailRow
          isStrong
          label={t('fieldNotes.balanceAfter')}
          value={money(balance.after)}
        />
      )}
    </Panel>
  );
}

export function ChargeSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  return (
    <FormSheet
      isDanger
      title={t('fieldNotes.actions.charge')}
      submitLabel={t('fieldNotes.confirmCharge')}
      schema={confirmedCharge}
      initialValues={note}
      onSubmit={useNoteWrite('charge')}
      onClose={onClose}
    >
      <NotePartyField />
      <DecimalField
        isLarge
        name="penalty"
        label={t('fieldNotes.fields.penalty')}
        unit={currency}
      />
      <ChargePreview projectId={note.projectId} />
      <Text tone="muted">{t('fieldNotes.chargeWarning')}</Text>
    </FormSheet>
  );
}

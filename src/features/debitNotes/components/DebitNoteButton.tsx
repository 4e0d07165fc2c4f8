import FileMinus from 'lucide-react-native/icons/file-minus';
import type { ReactElement } from 'react';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { PartyAction } from '../../ledger';
import { DebitNoteSheet } from './DebitNoteSheet';

export function DebitNoteButton({ party }: Slots['partyLedger']): ReactElement {
  const { t } = useTranslation();
  return (
    <PartyAction
      icon={FileMinus}
      label={t('debitNotes.one')}
      renderSheet={onClose => (
        <DebitNoteSheet partyId={party.id} onClose={onClose} />
      )}
    />
  );
}

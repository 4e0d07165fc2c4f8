import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { PartyAction } from '../../ledger';
import { GiveAdvanceSheet } from './GiveAdvanceSheet';

export function GiveAdvanceButton({
  party,
}: Slots['partyLedger']): ReactElement {
  const { t } = useTranslation();
  return (
    <PartyAction
      icon={HandCoins}
      label={t('advances.give')}
      renderSheet={onClose => (
        <GiveAdvanceSheet partyId={party.id} onClose={onClose} />
      )}
    />
  );
}

import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { PartyAction } from '../../ledger';
import { useRelease } from '../hooks/useRelease';
import { ReleaseSheet } from './ReleaseSheet';

export function ReleaseButton({ party }: Slots['partyLedger']): ReactNode {
  const { t } = useTranslation();
  const { held } = useRelease(party.id);
  return (
    held && (
      <PartyAction
        icon={LockOpen}
        label={t('retention.release')}
        renderSheet={onClose => (
          <ReleaseSheet partyId={party.id} held={held} onClose={onClose} />
        )}
      />
    )
  );
}

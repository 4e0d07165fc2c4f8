import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { PartyAction } from '../../ledger';
import { StatementSheet } from './StatementSheet';

export function StatementButton({ party }: Slots['partyLedger']): ReactElement {
  const { t } = useTranslation();
  return (
    <PartyAction
      icon={FileCheck}
      label={t('statements.open')}
      renderSheet={onClose => (
        <StatementSheet partyId={party.id} onClose={onClose} />
      )}
    />
  );
}

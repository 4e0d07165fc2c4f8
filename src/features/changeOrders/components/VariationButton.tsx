import FileDiff from 'lucide-react-native/icons/file-diff';
import type { ReactElement } from 'react';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { PartyAction } from '../../ledger';
import { ChangeSheet } from './ChangeSheet';

export function VariationButton({ order }: Slots['workOrder']): ReactElement {
  const { t } = useTranslation();
  return (
    <PartyAction
      icon={FileDiff}
      label={t('changeOrders.raise')}
      renderSheet={onClose => <ChangeSheet order={order} onClose={onClose} />}
    />
  );
}

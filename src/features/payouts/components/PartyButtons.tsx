import Landmark from 'lucide-react-native/icons/landmark';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { PartyAction } from '../../ledger';
import { BeneficiarySheet } from './BankAccountSheet';
import { PayoutSheet } from './PayoutSheet';

export function PartyButtons({ party }: Slots['partyLedger']): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PartyAction
        isMain
        icon={Send}
        label={t('payouts.pay')}
        renderSheet={onClose => (
          <PayoutSheet partyId={party.id} onClose={onClose} />
        )}
      />
      <PartyAction
        icon={Landmark}
        label={t('beneficiaries.title')}
        renderSheet={onClose => (
          <BeneficiarySheet partyId={party.id} onClose={onClose} />
        )}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailRow,
  Notice,
  Panel,
  TextField,
  useDisclosure,
} from '../../../shared/ui';
import { useDraftFigures } from '../hooks/useDraftFigures';
import { AccountRows } from './AccountRows';
import { BeneficiarySheet } from './BankAccountSheet';
import { CostRows } from './CostRows';
import { FeeReminder } from './FeeSheet';

export function DraftSummary(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const vm = useDraftFigures();
  const adding = useDisclosure();
  return (
    <>
      {vm.method === 'bank' ? (
        <FeeReminder />
      ) : (
        <TextField
          name="providerRef"
          kind="reference"
          label={t(`payouts.references.${vm.method}`)}
        />
      )}
      {vm.isBeneficiaryMissing && (
        <Notice
          tone="waiting"
          text={t('beneficiaries.none')}
          action={{ label: t('beneficiaries.add'), onPress: adding.open }}
        />
      )}
      <Panel>
        {vm.beneficiary && <AccountRows account={vm.beneficiary} />}
        {!!vm.inFlight && (
          <DetailRow label={t('payouts.inFlight')} value={money(vm.inFlight)} />
        )}
        <DetailRow
          label={t('payouts.available')}
          value={vm.payable ? money(vm.payable) : '–'}
          onPress={vm.payable ? vm.payAll : undefined}
        />
        <CostRows fee={vm.fee} total={vm.total} />
      </Panel>
      {adding.isOpen && !!vm.partyId && (
        <BeneficiarySheet partyId={vm.partyId} onClose={adding.close} />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import type { Bill } from '../../../../core/contracts/bills';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  ReasonSheet,
  useDisclosure,
} from '../../../shared/ui';
import type { BillViewModel } from '../hooks/useBill';
import { CertifySheet } from './FigureSheets';

interface BillActionsProps {
  bill: Bill;
  vm: BillViewModel;
}

export function BillActions({ bill, vm }: BillActionsProps): ReactElement {
  const { t } = useTranslation();
  const certifying = useDisclosure();
  const cancelling = useDisclosure();
  const actions = [
    ['certify', vm.isCertifiable && bill.basis === 'amount' && certifying.open],
    ['refresh', vm.takeAllWork],
    ['remove', vm.remove],
    ['cancel', vm.cancel && cancelling.open],
  ] as const;
  return (
    <>
      <ButtonRow>
        {actions.map(
          ([verb, onPress]) =>
            onPress && (
              <Button
                key={verb}
                variant="secondary"
                label={t(`bills.${verb}`)}
                onPress={onPress}
              />
            ),
        )}
      </ButtonRow>
      {certifying.isOpen && (
        <CertifySheet bill={bill} onClose={certifying.close} />
      )}
      {cancelling.isOpen && vm.cancel && (
        <ReasonSheet
          title={t('bills.cancel')}
          hint={t('bills.cancelHint')}
          onSubmit={vm.cancel}
          onClose={cancelling.close}
        />
      )}
    </>
  );
}

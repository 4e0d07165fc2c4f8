import type { ReactElement } from 'react';
import { payoutApi } from '../../../../core/contracts/payouts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailHeader,
  HeroBanner,
  Loaded,
  Screen,
  ScrollBody,
  useDisclosure,
} from '../../../shared/ui';
import { DocumentButton } from '../../documents';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { OutcomeFields } from '../components/OutcomeFields';
import { PayoutFacts } from '../components/PayoutFacts';
import { PayoutHistory } from '../components/PayoutHistory';
import { PayoutNotice } from '../components/PayoutNotice';
import { usePayout } from '../hooks/usePayout';
import { usePayoutPill } from '../hooks/usePayoutPill';

export function PayoutScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const pillOf = usePayoutPill();
  const vm = usePayout();
  const settling = useDisclosure();
  return (
    <Screen
      header={
        <DetailHeader title={t('payouts.one')}>
          {vm.payout.data && (
            <DocumentButton kind="payout" id={vm.payout.data.id} />
          )}
        </DetailHeader>
      }
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.payout}>
          {payout => (
            <>
              <HeroBanner
                eyebrow={pillOf(payout).label}
                figure={money(payout.amount)}
                caption={payout.partyName}
              />
              <PayoutNotice payout={payout} onBatch={vm.openNewBatch} />
              {vm.steps.length > 0 && (
                <ButtonRow>
                  <Button
                    variant={payout.batchId ? 'primary' : 'secondary'}
                    label={t('payouts.settle')}
                    onPress={settling.open}
                  />
                  {vm.steps.includes('cancel') && (
                    <Button
                      variant="secondary"
                      label={t('payouts.cancel')}
                      isBusy={vm.isCancelling}
                      onPress={vm.cancel}
                    />
                  )}
                </ButtonRow>
              )}
              <PayoutFacts payout={payout} />
              <PayoutHistory payout={payout} />
              {settling.isOpen && (
                <ConfirmSheet
                  title={t('payouts.settle')}
                  submitLabel={t('common.save')}
                  schema={payoutApi.settle.input}
                  given={{ id: payout.id }}
                  onSubmit={vm.settle}
                  onClose={settling.close}
                >
                  <OutcomeFields />
                </ConfirmSheet>
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}

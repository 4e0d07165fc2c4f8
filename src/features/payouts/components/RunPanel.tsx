import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { Button, ButtonRow, Notice, useDisclosure } from '../../../shared/ui';
import { useRunPanel } from '../hooks/useRunPanel';
import { RunPaymentSheet } from './RunPaymentSheet';

export function RunPanel({ run }: Slots['payrollRun']): ReactElement {
  const { t } = useTranslation();
  const vm = useRunPanel(run);
  const paying = useDisclosure();
  return (
    <>
      {vm.inFlightCount > 0 && (
        <Notice
          tone={vm.isWaitingForBatch ? 'waiting' : 'moving'}
          text={t('payouts.wages.inFlight', { count: vm.inFlightCount })}
          action={
            vm.isWaitingForBatch
              ? { label: t('payoutBatches.add'), onPress: vm.openNewBatch }
              : undefined
          }
        />
      )}
      {(vm.isPayable || vm.hasPayouts) && (
        <View className="lg:self-start">
          <ButtonRow>
            {vm.isPayable && (
              <Button
                icon={Send}
                label={t('payouts.wages.pay')}
                onPress={paying.open}
              />
            )}
            {vm.hasPayouts && (
              <Button
                variant="secondary"
                label={t('payouts.wages.see')}
                onPress={vm.openPayouts}
              />
            )}
          </ButtonRow>
        </View>
      )}
      {paying.isOpen && <RunPaymentSheet id={run.id} onClose={paying.close} />}
    </>
  );
}

import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { Button, ButtonRow } from '../../../shared/ui';
import { useBillable } from '../hooks/useBillable';

export function DraftButtons({ order }: Slots['workOrder']): ReactNode {
  const { t } = useTranslation();
  const vm = useBillable(order.projectId);
  const billable = vm.all.find(each => each.workOrderId === order.id);
  return (
    billable && (
      <View className="max-w-full grow">
        <ButtonRow>
          {billable.count > 0 && (
            <Button
              icon={ReceiptText}
              label={vm.draftLabel}
              isBusy={vm.isBusy}
              onPress={() => vm.draft(billable)}
            />
          )}
          <Button
            variant="secondary"
            label={t('bills.draftFinal')}
            isDisabled={vm.isBusy}
            onPress={() => vm.draft(billable, { isFinal: true })}
          />
        </ButtonRow>
      </View>
    )
  );
}

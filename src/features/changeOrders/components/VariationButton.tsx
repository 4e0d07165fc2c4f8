import FileDiff from 'lucide-react-native/icons/file-diff';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { Button, useDisclosure } from '../../../shared/ui';
import { ChangeSheet } from './ChangeSheet';

export function VariationButton({ order }: Slots['workOrder']): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <View className="max-w-full grow">
      <Button
        variant="secondary"
        icon={FileDiff}
        label={t('changeOrders.raise')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ChangeSheet order={order} onClose={sheet.close} />}
    </View>
  );
}

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import { Button, IconButton, Sheet, Text } from '../../../shared/ui';
import { useLayoutFields } from '../hooks/useLayoutFields';

export function ColumnOrderSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { shown, moveUp } = useLayoutFields();
  return (
    <Sheet
      title={t('reportTemplates.order')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {shown.map(({ value, label: column }, place) => (
        <View key={value} className="flex-row items-center gap-2">
          <Text variant="rowTitle" className="flex-1">
            {column}
          </Text>
          <IconButton
            icon={ArrowUp}
            label={t('reportTemplates.moveUp', { column })}
            isDisabled={place === 0}
            onPress={() => moveUp(place)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('reportTemplates.moveDown', { column })}
            isDisabled={place === shown.length - 1}
            onPress={() => moveUp(place + 1)}
          />
        </View>
      ))}
    </Sheet>
  );
}

import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Alert } from '../../../../core/contracts/alerts';
import { useTranslation } from '../../../shared/application/translation';
import { Button } from '../../../shared/ui';
import { useReorder } from '../hooks/useReorder';

export function ReorderFromAlert({
  alert,
}: {
  alert: Alert;
}): ReactElement | null {
  const { t } = useTranslation();
  const reorder = useReorder(alert.refId, alert.id);
  return alert.kind === 'lowStock' && !alert.isRead ? (
    <View className="lg:items-start">
      <Button
        variant="secondary"
        icon={ClipboardList}
        label={t('indents.reorder')}
        {...reorder}
      />
    </View>
  ) : null;
}

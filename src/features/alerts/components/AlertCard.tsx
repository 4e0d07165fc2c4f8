import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Alert } from '../../../../core/contracts/alerts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import { IconTile, Pill, Text, Touchable } from '../../../shared/ui';
import { PressArea } from '../../../shared/ui/basics/PressArea';

const ICONS = {
  stock: PackageMinus,
  approvals: Stamp,
  notes: ClipboardList,
  payments: Banknote,
  security: ShieldAlert,
};

interface Props {
  alert: Alert;
  onPress(): void;
}

export function AlertCard({ alert, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { group } = alert;
  return (
    <PressArea
      onPress={onPress}
      className="gap-3 rounded-xl border border-line bg-card p-[16px] web:hover:border-input lg:flex-row lg:items-start"
    >
      <Touchable
        onPress={onPress}
        className="flex-row gap-3 rounded-md lg:flex-1"
      >
        <IconTile icon={ICONS[group]} isDanger={group === 'security'} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-start gap-3">
            <Text
              variant="rowTitle"
              tone={alert.isRead ? 'muted' : 'default'}
              className="flex-1"
            >
              {alert.title}
            </Text>
            {!alert.isRead && <Pill label={t('alerts.isNew')} tone="moving" />}
          </View>
          <Text tone={alert.isRead ? 'muted' : 'default'}>{alert.text}</Text>
          <Text variant="caption" tone="muted">
            {[alert.projectName, formats.dayAndTime(alert.createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </Touchable>
      <Slot name="alert" props={{ alert }} />
    </PressArea>
  );
}

import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailHeader,
  ListFrame,
  RowCard,
  Screen,
} from '../../../shared/ui';
import { useDevices } from '../hooks/useDevices';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useDevices();
  const title = t('accounts.devices.title');
  return (
    <Screen header={<DetailHeader title={title} />}>
      <ListFrame
        source={vm.devices}
        empty={{ title, hint: t('accounts.devices.emptyHint') }}
        renderRow={device => (
          <RowCard
            icon={MonitorSmartphone}
            title={vm.nameOf(device)}
            subtitle={t('accounts.devices.lastSeen', {
              time: formats.dayAndTime(device.lastSeenAt),
            })}
            pill={
              device.isCurrent
                ? { label: t('accounts.devices.current'), tone: 'done' }
                : undefined
            }
          >
            {!device.isCurrent && (
              <View className="lg:self-start">
                <Button
                  variant="secondary"
                  label={t('accounts.signOut')}
                  onPress={() => vm.signOut(device)}
                />
              </View>
            )}
          </RowCard>
        )}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { PageColumn, Text } from '../../../shared/ui';
import { useSiteDataTime } from '../hooks/useSiteReads';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Says under the tab's header that the app is cut off, and how old its data is. */
export function SyncStrip(): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { connection, waitingCount } = useSyncStatus();
  const dataTime = useSiteDataTime();
  if (connection === 'online') {
    return null;
  }
  const facts = [
    t(`sync.${connection}`),
    waitingCount > 0 &&
      t('sync.waitingCount', { number: formats.quantity(`${waitingCount}`) }),
    dataTime && t('sync.dataFrom', { time: formats.dayAndTime(dataTime) }),
  ];
  return (
    <View className="mt-1 bg-waiting py-1.5">
      <PageColumn>
        <Text variant="caption" tone="waiting">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </PageColumn>
    </View>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  Chips,
  DetailHeader,
  IconButton,
  ListFrame,
  Screen,
} from '../../../shared/ui';
import { AlertCard } from '../components/AlertCard';
import { PermissionNotice } from '../components/PermissionNotice';
import { useInbox } from '../hooks/useInbox';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useInbox();
  return (
    <Screen
      header={
        <DetailHeader title={t('alerts.title')}>
          <IconButton
            icon={SlidersHorizontal}
            label={t('alerts.choices.title')}
            onPress={vm.openChoices}
          />
        </DetailHeader>
      }
    >
      <ListFrame
        source={vm.alerts}
        header={
          <>
            <PermissionNotice isOfferOnly />
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <View>
                <Chips {...vm.filter} label={t('alerts.title')} />
              </View>
              {vm.markAllRead && <Button variant="plain" {...vm.markAllRead} />}
            </View>
          </>
        }
        empty={{
          icon: Bell,
          title: t('alerts.emptyTitle'),
          hint: t('alerts.emptyHint'),
        }}
        renderRow={alert => (
          <AlertCard alert={alert} onPress={() => vm.open(alert)} />
        )}
      />
    </Screen>
  );
}

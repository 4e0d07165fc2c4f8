import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { MendingContext } from '../../../shared/application/queuedKinds';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailCard,
  DetailHeader,
  ListFrame,
  Screen,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { InProject } from '../components/InProject';
import { SyncCard } from '../components/SyncCard';
import { useSyncScreen, type SyncRow } from '../hooks/useSyncScreen';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useSyncScreen();
  const { value: mended, ...mending } = useDisclosure<SyncRow>();

  return (
    <Screen header={<DetailHeader title={t('sync.title')} />}>
      <ListFrame
        source={vm.rows}
        groupOf={({ item }) =>
          t(item.verdict ? 'sync.needsYou' : 'sync.waiting')
        }
        header={
          <>
            <DetailCard
              rows={[
                {
                  label: t('sync.connection'),
                  value: t(`sync.${vm.connection}`),
                },
                {
                  label: t('sync.waiting'),
                  value: formats.quantity(`${vm.waitingCount}`),
                },
                {
                  label: t('sync.siteData'),
                  value: vm.dataTime
                    ? formats.dayAndTime(vm.dataTime)
                    : t('sync.notFetched'),
                },
              ]}
            />
            {vm.actions.length > 0 && <Toolbar actions={vm.actions} />}
          </>
        }
        empty={{
          icon: CloudCheck,
          title: t('sync.emptyTitle'),
          hint: t('sync.emptyHint'),
        }}
        renderRow={row => (
          <InProject id={row.item.projectId}>
            <SyncCard
              row={row}
              onMend={() => mending.open(row)}
              onSendAgain={() => vm.sendAgain(row)}
              onDiscard={() => vm.discard(row)}
            />
          </InProject>
        )}
      />
      {mended?.look?.MendSheet && (
        <InProject id={mended.item.projectId}>
          <MendingContext value={mended.id}>
            <mended.look.MendSheet
              input={mended.item.op.payload}
              onClose={mending.close}
            />
          </MendingContext>
        </InProject>
      )}
    </Screen>
  );
}

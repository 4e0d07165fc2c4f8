import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { ListFrame, useDisclosure } from '../../../shared/ui';
import { WorkerSheet } from '../../workers';
import { MarkSheet } from '../components/MarkSheet';
import { MusterFooter } from '../components/MusterFooter';
import { MusterHeader } from '../components/MusterHeader';
import { useRowLooks } from '../components/useRowLooks';
import { useMuster } from '../hooks/useMuster';
import type { MusterRow } from '../hooks/useMusterRows';

export function MusterScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useMuster();
  const adding = useDisclosure();
  const opened = useDisclosure<MusterRow>();
  const { isAllowed, save } = vm.marking;
  const looks = useRowLooks(vm.date, {
    onStatus: isAllowed ? vm.setStatus : undefined,
    onOpen: opened.open,
  });
  const ownGang = t('workers.ownGang');

  return (
    <>
      <ListFrame
        source={vm.rows}
        header={<MusterHeader vm={vm} />}
        empty={{
          icon: ClipboardCheck,
          title: t(
            vm.hasWorkers ? 'attendance.nobodyOnRoll' : 'workers.emptyTitle',
          ),
          hint: t('attendance.emptyHint'),
          action: isAllowed
            ? { label: t('workers.add'), icon: Plus, onPress: adding.open }
            : undefined,
        }}
        rowsInSight={4}
        keyOf={row => row.worker.id}
        groupOf={row => row.worker.contractorName ?? ownGang}
        {...looks}
        onRowPress={opened.open}
      />
      {!!vm.rows.data?.length && <MusterFooter vm={vm} />}
      {adding.isOpen && (
        <WorkerSheet joinedAt={vm.date} onClose={adding.close} />
      )}
      {opened.value && (
        <MarkSheet
          {...opened.value}
          date={vm.date}
          onSave={isAllowed ? save : undefined}
          onClose={opened.close}
        />
      )}
    </>
  );
}
